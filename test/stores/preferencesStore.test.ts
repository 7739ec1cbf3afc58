import { STORAGE_KEYS } from '@/constants/storageKeys';
import { createFakeStorageService } from '@/dev/fakes/createFakeStorageService';
import { createPreferencesStore } from '@/stores/createPreferencesStore';

function createStore(storedText: string) {
  const storage = createFakeStorageService();
  storage.items.set(STORAGE_KEYS.preferences, storedText);
  return { storage, store: createPreferencesStore(storage) };
}

it('keeps the valid fields beside an invalid one', async () => {
  const { store } = createStore('{"version":1,"data":{"appearance":"dark","unitSystem":7}}');

  await store.load();

  expect(store.getState()).toMatchObject({ appearance: 'dark', unitSystem: 'metric' });
});

it('reads the stored value before the first update', async () => {
  const { store } = createStore('{"version":1,"data":{"appearance":"dark"}}');

  await store.setFields({ unitSystem: 'imperial' });

  expect(store.getState()).toMatchObject({ appearance: 'dark', unitSystem: 'imperial' });
});

it('keeps its state when a write fails', async () => {
  const { storage, store } = createStore('{"version":1,"data":{}}');
  storage.setFailure('write');

  await expect(store.setFields({ appearance: 'dark' })).rejects.toThrow('write failure');

  expect(store.getState().appearance).toBe('system');
});

it('quarantines a value that is not JSON', async () => {
  const { storage, store } = createStore('damaged');

  await store.load();

  expect([...storage.items]).toContainEqual([expect.stringContaining('.damaged.'), 'damaged']);
});
