import { defineScene } from '../e2e/support/scenes';

defineScene('quicknav-traffic', {}, async (phone) => {
  // The server routes round simulated traffic, so the delay is added to its response.
  await phone.page.route('**/route', async (route) => {
    const response = await route.fetch();
    const traffic = { delaySeconds: 120, ageSeconds: 5, stretches: [] };
    await route.fulfill({ response, json: { ...(await response.json()), traffic } });
  });
  await phone.restartApp({ pins: 'sample' });
  await phone.app.getByText('+2 min traffic').first().waitFor();
});

defineScene('quicknav-stale', { pins: 'sample', routing: 'fixed' }, async (phone) => {
  await phone.app.getByRole('button', { name: /^Work · / }).waitFor();
  await phone.selectOption('Connection', 'offline');
  await phone.selectOption('App state', 'background');
  await phone.selectOption('App state', 'foreground');
});

defineScene('quicknav-offline', { pins: [{ name: 'Our flat', slot: 'home' }], isOnline: false });
