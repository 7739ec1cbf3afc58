import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

test('quicknav-eta', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample', routing: 'fixed' });
  await captureScene(phone, 'quicknav-eta');

  await phone.selectOption('Connection', 'offline');
  await phone.selectOption('App state', 'background');
  await phone.selectOption('App state', 'foreground');
  await captureScene(phone, 'quicknav-stale');
});

defineScene('quicknav-unset', {});
defineScene('quicknav-offline', { pins: [{ name: 'Our flat', slot: 'home' }], isOnline: false });
defineScene('quicknav-large-text', {
  pins: [{ name: 'Our flat', slot: 'home' }],
  routing: 'fixed',
  textSize: '200%',
});
defineScene('quicknav-loading', { pins: 'sample', fix: null });
