import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { HOUR_MS } from '@/lib/time';
import { createTripStore, type TripStore } from '@/stores/trip/createTripStore';
import type { TripPlan } from '@/types/trip';

import { buildFix, buildPointNorth, NOW_MS } from '../../support/builders';
import { buildOption, DESTINATION } from '../../support/routeBuilders';

const PLAN: TripPlan = { destination: DESTINATION, mode: 'drive', option: buildOption() };

let services: FakeServices;
let store: TripStore;

const isTracking = () => services.backgroundLocation.state.getState().isRunning;

async function launchStore() {
  store = createTripStore(services);
  await store.load();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  services = createFakeServices();
  await launchStore();
  await store.startTrip(PLAN, true);
});

it('ends the trip and background location on arrival', async () => {
  await services.backgroundLocation.emitFix(DESTINATION);

  expect(store.getState()).toMatchObject({ trip: null, arrival: { mode: 'drive' } });
  expect(isTracking()).toBe(false);
});

it.each([{ accuracyMeters: 200 }, { timestampMs: NOW_MS - 1 }])(
  'ignores a fix at the destination with %j',
  async (overrides) => {
    await store.checkTrip([buildFix({ ...DESTINATION, ...overrides })]);

    expect(store.getState().trip).not.toBeNull();
  },
);

it.each([
  ['drive', false],
  ['walk', true],
] as const)(
  'at the end of a %s route 200 m short of the pin, tracking is %s',
  async (mode, isExpected) => {
    const destination = { ...DESTINATION, ...buildPointNorth(1000) };
    await store.startTrip({ ...PLAN, destination, mode }, true);

    await services.backgroundLocation.emitFix(buildPointNorth(800));

    expect(isTracking()).toBe(isExpected);
  },
);

it('starts a trip when background location is refused', async () => {
  services.backgroundLocation.startUpdates = () => Promise.reject(new Error('Not allowed'));

  await store.startTrip({ ...PLAN, mode: 'walk' }, true);

  expect(store.getState().trip?.mode).toBe('walk');
});

it('outlasts a long route that loads after Start', async () => {
  await store.startTrip({ ...PLAN, option: null }, true);
  store.setOption(buildOption({ etaSeconds: 5 * 3600 }));
  jest.setSystemTime(NOW_MS + 5 * HOUR_MS);

  await services.backgroundLocation.emitFix(buildPointNorth(100));

  expect(isTracking()).toBe(true);
});

it('stops when storage is full', async () => {
  services.storage.setFailure('write');

  await store.stopTrip();

  expect(store.getState().trip).toBeNull();
  expect(isTracking()).toBe(false);
});

it('leaves background location off when Stop overlaps Start', async () => {
  await Promise.all([store.startTrip(PLAN, true), store.stopTrip()]);

  expect(isTracking()).toBe(false);
});

describe('after the app was killed', () => {
  it('restores the trip at launch', async () => {
    await launchStore();

    expect(store.getState().trip).toMatchObject(PLAN);
  });

  it('records an arrival without the app being opened', async () => {
    createTripStore(services).watchBackgroundFixes();

    await services.backgroundLocation.emitFix(DESTINATION);
    expect(isTracking()).toBe(false);

    await launchStore();
    expect(store.getState().arrival?.destination).toEqual(DESTINATION);
  });

  it('stops at the timeout without the app being opened', async () => {
    createTripStore(services).watchBackgroundFixes();
    jest.setSystemTime(NOW_MS + HOUR_MS);

    await services.backgroundLocation.emitFix(buildPointNorth(100));

    expect(isTracking()).toBe(false);
  });

  it('stops background location when the stored trip cannot be read', async () => {
    services.storage.setFailure('read');

    await launchStore();

    expect(isTracking()).toBe(false);
  });
});
