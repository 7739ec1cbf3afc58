import { createFakeStorageService } from '@/dev/fakes/createFakeStorageService';
import { selectDefaultMode } from '@/lib/quickNav';
import { createQuickNavStore } from '@/stores/createQuickNavStore';

async function createStoreWithHome() {
  const store = createQuickNavStore(createFakeStorageService());
  await store.setSlot('home', { pinId: 'flat', lat: 60, lon: 25, defaultMode: 'drive' });
  return store;
}

it('keeps no coordinates in a cleared slot', async () => {
  const store = await createStoreWithHome();

  await store.setSlot('home', null);

  expect(store.getState().home).toEqual({
    slot: 'home',
    updatedAt: expect.any(String),
    syncState: 'local',
    deleted: true,
  });
});

it.each([
  ['flat', 61],
  ['office', 60],
])('has after a move of pin %s the latitude %d', async (pinId, expectedLat) => {
  const store = await createStoreWithHome();

  await store.moveSlotsOfPin(pinId, { lat: 61, lon: 25 });

  expect(store.getState().home).toMatchObject({ lat: expectedLat });
});

it('stores the default mode in the slots', async () => {
  const store = await createStoreWithHome();

  await store.setDefaultMode('transit');

  expect(selectDefaultMode(store.getState(), 'walk')).toBe('transit');
});
