import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

async function openCompass({ app }) {
  await app.getByRole('button', { name: /^Parked car/ }).click();
  await app.getByRole('button', { name: 'Compass' }).click();
}

test('compass', async ({ openPhone }) => {
  const phone = await openPhone({ pins: 'sample', isOnline: false });
  await openCompass(phone);
  await phone.panel.getByLabel('Heading').fill('45');
  await captureScene(phone, 'compass');

  await phone.selectOption('Magnetometer', 'uncalibrated');
  await captureScene(phone, 'compass-uncalibrated');
});

defineScene('compass-no-heading', { pins: 'sample' }, async (phone) => {
  await phone.selectOption('Magnetometer', 'missing');
  await openCompass(phone);
  await phone.app.getByText(/can't tell which way/).waitFor();
});

defineScene(
  'compass-arrived',
  { pins: 'sample', fix: { lat: 60.1685, lon: 24.9496 } },
  openCompass,
);
defineScene('compass-locating', { pins: 'sample', fix: null }, openCompass);
defineScene('compass-denied', { pins: 'sample', access: 'denied' }, openCompass);
defineScene('compass-large-text', { pins: 'sample', textSize: '200%' }, openCompass);
