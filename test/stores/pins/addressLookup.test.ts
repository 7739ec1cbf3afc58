import { MAX_BACKFILL_COUNT } from '@/stores/pins/createAddressLookup';
import type { Pin } from '@/types/pin';

import { buildPin, buildPointNorth, NOW_MS } from '../../support/builders';
import { launchStores } from '../../support/launchStores';

const COORDINATE_NAME = 'Hotel – 60.16680, 24.94030';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

async function createLookup(pins: Pin[]) {
  const stores = await launchStores();
  await stores.pins.addPins(pins);
  return { ...stores, routing: stores.services.routing };
}

function buildPinsWithoutAddress(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPin({ ...buildPointNorth(index * 10), address: null }),
  );
}

it('sends only coordinates', async () => {
  const { addresses, routing } = await createLookup(buildPinsWithoutAddress(1));

  await addresses.backfillAddresses();

  expect(routing.geocodeRequests).toEqual([buildPointNorth(0)]);
});

it('fills a late address without changing updatedAt', async () => {
  const [pin] = buildPinsWithoutAddress(1);
  const { addresses, pins } = await createLookup([pin]);

  await addresses.backfillAddresses();

  expect(pins.getState().pins).toEqual([{ ...pin, address: 'Fabianinkatu 27, Helsinki' }]);
});

it('bounds the requests of one backfill', async () => {
  const { addresses, routing } = await createLookup(buildPinsWithoutAddress(100));

  await addresses.backfillAddresses();

  expect(routing.geocodeRequests).toHaveLength(MAX_BACKFILL_COUNT);
});

it('stops a backfill at the first failure', async () => {
  const { addresses, routing } = await createLookup(buildPinsWithoutAddress(5));
  routing.setMode('failure');

  await addresses.backfillAddresses();

  expect(routing.geocodeRequests).toHaveLength(1);
});

it('keeps a name that the user set while the lookup of a new pin was pending', async () => {
  const pin = buildPin({ name: COORDINATE_NAME, address: null });
  const { addresses, pins } = await createLookup([pin]);

  await Promise.all([pins.editPin(pin.id, { name: 'Gym' }), addresses.fillPinAddress(pin)]);

  expect(pins.getState().pins).toMatchObject([{ name: 'Gym' }]);
});

it('names a pin that was saved offline after its street', async () => {
  const { addresses, pins } = await createLookup([
    buildPin({ name: COORDINATE_NAME, address: null }),
  ]);

  await addresses.backfillAddresses();

  expect(pins.getState().pins).toMatchObject([{ name: 'Hotel – Fabianinkatu' }]);
});

it('keeps the name of an imported pin', async () => {
  const pin = buildPin({ name: COORDINATE_NAME, address: null });
  const { addresses, pins } = await createLookup([
    { ...pin, createdAt: '2020-01-01T00:00:00.000Z' },
  ]);

  await addresses.backfillAddresses();

  expect(pins.getState().pins).toMatchObject([{ name: COORDINATE_NAME }]);
});
