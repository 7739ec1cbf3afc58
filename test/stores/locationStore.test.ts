import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { createEnvironmentStore } from '@/stores/createEnvironmentStore';
import { createLocationStore } from '@/stores/createLocationStore';

import { buildFix, buildPointNorth, NOW_MS } from '../support/builders';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

async function createStore() {
  const services = createFakeServices();
  const environment = createEnvironmentStore(services);
  environment.startWatching();
  const store = createLocationStore(services.location, environment);
  await store.refreshAccess();

  async function getWatcherCount() {
    await jest.advanceTimersByTimeAsync(0);
    return services.location.state.getState().watcherCount;
  }

  return { ...services, store, getWatcherCount };
}

it('shares one subscription between its users', async () => {
  const { store, getWatcherCount } = await createStore();

  store.retainUpdates();
  store.retainUpdates();

  expect(await getWatcherCount()).toBe(1);
});

it('ends the subscription with the last release', async () => {
  const { store, getWatcherCount } = await createStore();
  const releaseUpdates = store.retainUpdates();
  await getWatcherCount();

  releaseUpdates();

  expect(await getWatcherCount()).toBe(0);
});

it('ends the subscription in the background', async () => {
  const { store, lifecycle, getWatcherCount } = await createStore();
  store.retainUpdates();
  await getWatcherCount();

  lifecycle.setForeground(false);

  expect(await getWatcherCount()).toBe(0);
});

it('drops the fix when the permission was revoked in the background', async () => {
  const { store, lifecycle, location } = await createStore();
  await store.acquireFix();
  lifecycle.setForeground(false);
  location.setAccess('denied');

  lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState()).toEqual({ access: 'denied', fix: null });
});

it('keeps the access when the permission check fails', async () => {
  const { store, location } = await createStore();
  jest.spyOn(location, 'getAccess').mockRejectedValue(new Error('No activity'));

  await store.refreshAccess();

  expect(store.getState().access).toBe('precise');
});

describe('acquireFix', () => {
  it("prefers the system's last known fix to an older one of its own", async () => {
    const { store, location } = await createStore();
    await store.acquireFix();
    await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
    const systemFix = buildFix({
      ...buildPointNorth(9000),
      timestampMs: Date.now() - 2 * MINUTE_MS,
    });
    jest.spyOn(location, 'getLastKnownFix').mockResolvedValue(systemFix);
    location.setFix(null);

    const pendingFix = store.acquireFix();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await pendingFix).toEqual(systemFix);
  });

  it('waits for an accurate fix', async () => {
    const { store, location } = await createStore();
    location.setFix(buildFix({ accuracyMeters: 400 }));
    const pendingFix = store.acquireFix();
    await jest.advanceTimersByTimeAsync(3000);

    location.setFix(buildFix({ accuracyMeters: 8 }));

    expect(await pendingFix).toMatchObject({ accuracyMeters: 8 });
  });

  it('resolves with the last known fix after 10 s', async () => {
    const { store, location } = await createStore();
    const staleFix = buildFix({ timestampMs: NOW_MS - 600_000 });
    location.setFix(staleFix);

    const pendingFix = store.acquireFix();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await pendingFix).toEqual(staleFix);
  });

  it('resolves with null at once without permission', async () => {
    const { store, location } = await createStore();
    location.setAccess('denied');
    await store.refreshAccess();

    expect(await store.acquireFix()).toBeNull();
  });
});
