import { screen } from '@testing-library/react-native';

import { toDestination } from '@/lib/pins/records';
import { MINUTE_MS, toTimestamp } from '@/lib/time';

import { buildPin, buildPointNorth, NOW_MS } from '../support/builders';
import { pressControl, readPins, renderApp, restartApp } from '../support/renderApp';

const CAR = buildPin({
  ...buildPointNorth(210),
  type: 'car',
  name: 'Garage',
  createdAt: toTimestamp(NOW_MS - 42 * MINUTE_MS),
  lastTravelMode: 'drive',
});

async function saveCarPin() {
  await pressControl('Pin here');
  await pressControl('Car', 'radio');
  await pressControl('Save');
}

it('shows the distance and the age of the parked car', async () => {
  await renderApp({ pins: [CAR] });

  expect(screen.getByText('210 m · parked 42 min ago')).toBeVisible();
});

it('opens walking directions in one touch', async () => {
  await renderApp({ pins: [CAR] });

  await pressControl('Go to your car on foot');

  expect(screen.getByRole('radio', { name: /^Walk/ })).toBeChecked();
});

it('hides the card during a trip', async () => {
  const trip = { destination: toDestination(CAR), mode: 'walk', option: null };

  await renderApp({
    pins: [CAR],
    arrange: (_services, stores) => stores.trip.startTrip(trip, false),
  });

  expect(screen.queryByText(/parked 42 min ago/)).toBeNull();
});

it('keeps a dismissed card hidden after a restart', async () => {
  const services = await renderApp({ pins: [CAR] });

  await pressControl('Hide parked car');
  await restartApp(services);

  expect(screen.queryByText(/parked 42 min ago/)).toBeNull();
});

it('keeps the previous Car pin while the offer is unanswered', async () => {
  const services = await renderApp({ pins: [CAR] });

  await saveCarPin();

  expect(await readPins(services)).toHaveLength(2);
});

it('removes the previous Car pin when the offer is accepted', async () => {
  const services = await renderApp({ pins: [CAR] });
  await saveCarPin();

  await pressControl('Remove');

  expect(await readPins(services)).toMatchObject([{ name: 'Car – Fabianinkatu' }]);
});
