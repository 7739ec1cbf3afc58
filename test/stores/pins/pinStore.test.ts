import { createFakeStorageService } from '@/dev/fakes/createFakeStorageService';
import { PinLimitError, PinNotFoundError } from '@/lib/pins/errors';
import { createPinStore } from '@/stores/pins/createPinStore';

import { buildPin, buildPointNorth } from '../../support/builders';

async function createStoreWithPin(overrides = {}) {
  const store = createPinStore(createFakeStorageService());
  const pin = buildPin(overrides);
  await store.addPins([pin]);
  return { store, pin };
}

it('keeps an equal pin when its duplicate is deleted', async () => {
  const { store, pin } = await createStoreWithPin();
  const duplicate = buildPin();
  await store.addPins([duplicate]);

  await store.deletePins([duplicate.id]);

  expect(store.getState().pins).toEqual([pin]);
});

it('keeps no name, note or position in a tombstone', async () => {
  const { store, pin } = await createStoreWithPin();

  await store.deletePins([pin.id]);

  expect(Object.keys(store.getState().records.get(pin.id)!)).toEqual([
    'id',
    'updatedAt',
    'deleted',
    'syncState',
  ]);
});

it('restores a deleted pin whole, as an edit newer than its tombstone', async () => {
  const { store, pin } = await createStoreWithPin({ note: 'Room 412' });
  const deletedPins = await store.deletePins([pin.id]);
  const tombstone = store.getState().records.get(pin.id)!;

  await store.restorePins(deletedPins);

  const [restoredPin] = store.getState().pins;
  expect(restoredPin).toEqual({ ...pin, updatedAt: expect.any(String) });
  expect(Date.parse(restoredPin.updatedAt)).toBeGreaterThan(Date.parse(tombstone.updatedAt));
});

it('does not add a deleted pin again', async () => {
  const { store, pin } = await createStoreWithPin();
  await store.deletePins([pin.id]);

  await store.addPins([pin]);

  expect(store.getState().pins).toEqual([]);
});

it('rejects an edit of a deleted pin', async () => {
  const { store, pin } = await createStoreWithPin();
  await store.deletePins([pin.id]);

  await expect(store.editPin(pin.id, { name: 'Gym' })).rejects.toThrow(PinNotFoundError);
});

it('applies concurrent edits of one pin in order', async () => {
  const { store, pin } = await createStoreWithPin();

  await Promise.all([
    store.editPin(pin.id, { name: 'Gym' }),
    store.editPin(pin.id, { note: 'B2' }),
  ]);

  expect(store.getState().pins).toMatchObject([{ name: 'Gym', note: 'B2' }]);
});

it('ignores an address for the position that a pin has left', async () => {
  const { store, pin } = await createStoreWithPin({ address: null });
  await store.editPin(pin.id, buildPointNorth(500));

  await store.fillAddress(pin.id, pin, 'Kaivokatu 3');

  expect(store.getState().pins).toMatchObject([{ address: null }]);
});

it('refuses the 10,001st pin', async () => {
  const { store } = await createStoreWithPin();
  await store.addPins(Array.from({ length: 9999 }, () => buildPin()));

  await expect(store.addPins([buildPin()])).rejects.toThrow(PinLimitError);
});
