import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

test('settings-pages', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample' });
  const { app } = phone;
  await app.getByRole('tab', { name: 'Settings' }).click();
  await captureScene(phone, 'settings');

  for (const name of ['Home', 'Battery', 'Privacy', 'About']) {
    await app.getByRole('button', { name }).click();
    await captureScene(phone, `settings-${name.toLowerCase()}`);
    await app.getByRole('button', { name: 'Back', exact: true }).click();
  }
  await app.getByText('No account. No ads.').scrollIntoViewIfNeeded();
  await captureScene(phone, 'settings-preferences');
});

defineScene('settings-home-no-pins', {}, ({ app }) =>
  app.getByRole('button', { name: 'Set Home' }).click(),
);
