import { toDestination } from '@/lib/pins/records';
import { HOUR_MS } from '@/lib/time';
import { watchTrip } from '@/stores/trip/watchTrip';

import { buildPin, buildPointNorth, NOW_MS } from '../../support/builders';
import { launchStores } from '../../support/launchStores';
import { buildOption } from '../../support/routeBuilders';

const PIN = buildPin(buildPointNorth(800));

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

async function startTrip() {
  const stores = await launchStores();
  await stores.pins.addPins([PIN]);
  watchTrip(stores.trip, stores.location);
  await stores.trip.startTrip(
    { destination: toDestination(PIN), mode: 'walk', option: buildOption() },
    true,
  );
  return stores;
}

it.each([
  [HOUR_MS - 1, true],
  [HOUR_MS, false],
])('after %d ms without a fix, background location runs: %s', async (elapsedMs, isExpected) => {
  const { services } = await startTrip();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(services.backgroundLocation.state.getState().isRunning).toBe(isExpected);
});

it.each([
  ['moved', (pins) => pins.editPin(PIN.id, buildPointNorth(5000))],
  ['deleted', (pins) => pins.deletePins([PIN.id])],
])("arrives at the maps app's destination after the pin was %s", async (_change, changePin) => {
  const { location, pins, services, trip } = await startTrip();
  await changePin(pins);
  services.location.setFix(buildPointNorth(800));

  await location.acquireFix();

  expect(trip.getState()).toMatchObject({ trip: null, arrival: { mode: 'walk' } });
});
