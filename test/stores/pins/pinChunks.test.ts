import { sumBy } from 'es-toolkit';

import { createFakeStorageService } from '@/dev/fakes/createFakeStorageService';
import type { StorageService } from '@/services/storage/StorageService';
import { createPinStore } from '@/stores/pins/createPinStore';

import { buildPin } from '../../support/builders';

// The id "a" belongs to chunk 33 and "b" to chunk 34.
const CHUNK_KEY = 'pinward.pins.33';

async function loadStore(storage: StorageService) {
  const store = createPinStore(storage);
  await store.load();
  return store;
}

async function createStorage(pins = [buildPin({ id: 'a' }), buildPin({ id: 'b' })]) {
  const storage = createFakeStorageService();
  await createPinStore(storage).addPins(pins);
  return storage;
}

function buildLongestPins() {
  return Array.from({ length: 9999 }, () =>
    buildPin({ name: '🚗'.repeat(60), note: '🚗'.repeat(280) }),
  );
}

it('reads a version 1 record, with defaults for the optional fields', async () => {
  const storage = createFakeStorageService();
  storage.items.set(
    CHUNK_KEY,
    `{"version":1,"data":[{"id":"a","name":"Gym","type":"other","lat":60,"lon":25,"deleted":false,
      "createdAt":"2027-01-06T10:00:00.000Z","updatedAt":"2027-01-06T10:00:00.000Z"}]}`,
  );

  const { pins } = (await loadStore(storage)).getState();

  expect(pins).toMatchObject([{ name: 'Gym', note: '', lastTravelMode: null, syncState: 'local' }]);
});

it('writes nothing after a failed read', async () => {
  const storage = await createStorage();
  const expectedItems = new Map(storage.items);
  storage.setFailure('read');

  await expect(createPinStore(storage).addPins([buildPin()])).rejects.toThrow('read failure');

  expect(storage.items).toEqual(expectedItems);
});

it('refuses to load data from a newer version', async () => {
  const storage = await createStorage();
  storage.items.set(CHUNK_KEY, '{"version":2,"data":{}}');

  await expect(loadStore(storage)).rejects.toThrow('got 2');
});

it('does not store a pin whose write failed along with a later change', async () => {
  const storage = await createStorage();
  const store = await loadStore(storage);
  storage.setFailure('write');
  await expect(store.editPin('a', { name: 'Gym' })).rejects.toThrow('write failure');
  storage.setFailure(null);

  await store.markUsed('a', 'walk');

  expect((await loadStore(storage)).getState().records.get('a')).toMatchObject({
    name: 'Harbour Inn',
  });
});

it('rolls back a batch that was written in part', async () => {
  const storage = await createStorage([]);
  const { writeItems } = storage;
  jest.spyOn(storage, 'writeItems').mockImplementationOnce(async (entries) => {
    await writeItems(entries.slice(0, 1));
    throw new Error('No space left on device');
  });

  await expect(
    createPinStore(storage).addPins([buildPin({ id: 'a' }), buildPin({ id: 'b' })]),
  ).rejects.toThrow('No space');

  expect((await loadStore(storage)).getState().pins).toEqual([]);
});

describe('with a damaged chunk', () => {
  it('loads the other chunks and reports the damage', async () => {
    const storage = await createStorage();
    storage.items.set(CHUNK_KEY, '{"version":1,"data":[{"id"');

    expect((await loadStore(storage)).getState()).toMatchObject({
      pins: [{ id: 'b' }],
      hasDamagedData: true,
    });
  });

  it('quarantines the damaged text', async () => {
    const storage = await createStorage();
    storage.items.set(CHUNK_KEY, 'damaged');

    await loadStore(storage);

    expect([...storage.items]).toContainEqual([
      expect.stringContaining(`${CHUNK_KEY}.damaged.`),
      'damaged',
    ]);
  });

  it('loads the valid records beside an invalid one', async () => {
    const storage = await createStorage([]);
    const data = [buildPin({ id: 'a' }), buildPin({ lat: 91 })];
    storage.items.set(CHUNK_KEY, JSON.stringify({ version: 1, data }));

    expect((await loadStore(storage)).getState().pins).toMatchObject([{ id: 'a' }]);
  });
});

describe('with 10,000 pins of the longest texts', () => {
  it("keeps every value under a quarter of Android's 2 MB limit", async () => {
    const storage = await createStorage(buildLongestPins());

    const byteCounts = [...storage.items.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
  });

  it('writes at most 5% of the stored data to save one pin', async () => {
    const storage = await createStorage(buildLongestPins());
    const writeItems = jest.spyOn(storage, 'writeItems');

    await createPinStore(storage).addPins([buildPin()]);

    const writtenLength = sumBy(
      writeItems.mock.calls.flatMap(([entries]) => entries),
      ([, value]) => value.length,
    );
    expect(writtenLength / sumBy([...storage.items], ([, value]) => value.length)).toBeLessThan(
      0.05,
    );
  });
});
