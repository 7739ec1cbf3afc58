import { defineScene } from '../e2e/support/scenes';

defineScene('quicknav-traffic', { pins: 'sample', routing: 'fixed' });

defineScene('quicknav-stale', { pins: 'sample', routing: 'fixed' }, async (phone) => {
  await phone.app.getByRole('button', { name: /^Work · / }).waitFor();
  await phone.selectOption('Connection', 'offline');
  await phone.selectOption('App state', 'background');
  await phone.selectOption('App state', 'foreground');
});

defineScene('quicknav-offline', { pins: [{ name: 'Our flat', slot: 'home' }], isOnline: false });
