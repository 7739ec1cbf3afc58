import { clearTraffic, openDirections } from '../e2e/support/directions';
import { expect, test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

/** From here, routes run from west to east, so that the sample region fills the map. */
const WEST_FIX = { lat: 60.1697, lon: 24.9375 };
const CAR_NAME = 'Car – Fabianinkatu';

defineScene('directions-walk', { pins: 'sample' }, async (phone) => {
  await openDirections(phone, CAR_NAME, 'Walk');
  await phone.app.getByRole('group', { name: 'Steps' }).waitFor();
});

test.describe('traffic', () => {
  test.afterEach(({ request }) => clearTraffic(request));

  test('directions-drive', async ({ openPhone }) => {
    const phone = await openPhone({
      fix: { lat: 60.16585, lon: 24.9381 },
      pins: [{ name: 'Studio', type: 'office', lat: 60.1686, lon: 24.9511 }],
    });
    const { app } = phone;
    await openDirections(phone, 'Studio', 'Drive');
    await app.getByRole('group', { name: 'Steps' }).waitFor();
    await captureScene(phone, 'directions-drive');

    await phone.selectOption('Shown route', 'congested');
    await app.getByText(/min faster/).waitFor();
    await captureScene(phone, 'directions-detour');

    await phone.selectOption('Shown route', 'closed');
    await app.getByText('Road closed ahead').waitFor();
    await captureScene(phone, 'directions-closed');
  });
});

test('directions-transit', async ({ openPhone }) => {
  const phone = await openPhone({
    fix: WEST_FIX,
    pins: [{ name: 'Market Square', lat: 60.1677, lon: 24.9516 }],
  });
  const { app } = phone;
  const stopButtons = app.getByRole('group', { name: 'Itinerary' }).getByRole('button');
  await openDirections(phone, 'Market Square', 'Transit');
  await stopButtons.first().waitFor();
  await captureScene(phone, 'directions-transit');

  await app.getByRole('button', { name: /^Departure time/ }).click();
  await captureScene(phone, 'directions-departure-time');

  await app.getByRole('button', { name: 'Close' }).click();
  await stopButtons.first().click();
  await expect(app.getByLabel('Loading departures')).toBeHidden();
  await captureScene(phone, 'departures');

  await app.getByRole('button', { name: 'Close' }).click();
  await phone.selectOption('Routing', 'failure');
  await stopButtons.last().click();
  await app.getByText("Departures couldn't be loaded").waitFor();
  await captureScene(phone, 'departures-failed');
});

defineScene('directions-timeline', { pins: 'sample', routing: 'fixed' }, async (phone) => {
  await openDirections(phone, 'Gym', 'Transit');
  await phone.app.getByRole('button', { name: 'Route details' }).click();
  await phone.app.getByRole('button', { name: /^2 stops/ }).click();
});

defineScene('directions-loading', { pins: 'sample', routing: 'pending' }, (phone) =>
  openDirections(phone, CAR_NAME, 'Walk'),
);
