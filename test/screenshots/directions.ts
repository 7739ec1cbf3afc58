import { clearTraffic, openDirections } from '../e2e/support/directions';
import { expect, test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

defineScene('directions-walk', { pins: 'sample' }, async (phone) => {
  await openDirections(phone, 'Harbour Inn', 'Walk');
  await expect(phone.app.getByRole('group', { name: 'Steps' })).toBeVisible();
});

test.describe('traffic', () => {
  test.afterEach(({ request }) => clearTraffic(request));

  defineScene('directions-closed', { pins: 'sample' }, async (phone) => {
    const { app } = phone;
    await openDirections(phone, 'Our flat', 'Drive');
    await expect(app.getByRole('group', { name: 'Steps' })).toBeVisible();
    await captureScene(phone, 'directions-drive');
    await phone.selectOption('Shown route', 'congested');
    await expect(app.getByText(/min faster/)).toBeVisible();
    await captureScene(phone, 'directions-detour');
    await phone.selectOption('Shown route', 'closed');
    await expect(app.getByText('Road closed ahead')).toBeVisible();
  });
});

defineScene('directions-departures', { pins: 'sample' }, async (phone) => {
  const { app } = phone;
  const itinerary = app.getByRole('group', { name: 'Itinerary' });
  await openDirections(phone, 'Gym', 'Transit');
  await expect(itinerary).toBeVisible();
  await captureScene(phone, 'directions-transit');
  await app.getByRole('button', { name: /^Departure time/ }).click();
  await captureScene(phone, 'directions-departure-time');
  await app.getByRole('button', { name: 'Close' }).click();
  await itinerary.getByRole('button').first().click();
  await expect(app.getByLabel('Loading departures')).toBeHidden();
});

defineScene('directions-timeline', { pins: 'sample', routing: 'fixed' }, async (phone) => {
  await openDirections(phone, 'Gym', 'Transit');
  await phone.app.getByRole('button', { name: 'Route details' }).click();
  await phone.app.getByRole('button', { name: /^2 stops/ }).click();
});

defineScene('directions-offline', { pins: 'sample', isOnline: false }, (phone) =>
  openDirections(phone, 'Harbour Inn', 'Transit'),
);

defineScene('directions-stale', { pins: 'sample', routing: 'empty-transit' }, async (phone) => {
  await openDirections(phone, 'Harbour Inn', 'Transit');
  await captureScene(phone, 'directions-no-transit');
  await phone.app.getByRole('button', { name: 'Drive', exact: true }).click();
  await phone.selectOption('Connection', 'offline');
});

defineScene('directions-large-text', { pins: 'sample', textSize: '200%' }, async (phone) => {
  await openDirections(phone, 'Gym', 'Transit');
  await expect(phone.app.getByRole('group', { name: 'Itinerary' })).toBeAttached();
  await phone.app.getByRole('button', { name: 'Route details' }).click();
});

defineScene(
  'trip-arrival',
  { pins: [{ name: 'Senate Square', lat: 60.1692, lon: 24.9519 }] },
  async (phone) => {
    const { app } = phone;
    await openDirections(phone, 'Senate Square', 'Drive');
    await expect(app.getByRole('group', { name: 'Steps' })).toBeVisible();
    await app.getByRole('button', { name: 'Start' }).click();
    await app.getByRole('button', { name: 'Continue', exact: true }).click();
    await captureScene(phone, 'trip-directions');
    await app.getByRole('button', { name: 'Back' }).click();
    await app.getByRole('tab', { name: 'Map' }).click();
    await captureScene(phone, 'trip-map');
    await phone.selectOption('Position', 'Senate Square');
  },
);

defineScene('trip-large-text', { pins: 'sample', textSize: '200%' }, async (phone) => {
  const { app } = phone;
  await openDirections(phone, 'Car – Fabianinkatu', 'Drive');
  await app.getByRole('button', { name: 'Start' }).click();
  await app.getByRole('button', { name: 'Continue', exact: true }).click();
  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('tab', { name: 'Map' }).click();
});
