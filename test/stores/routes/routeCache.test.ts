import { range } from 'es-toolkit';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import { START_POINT } from '@/dev/fakes/createFakeLocationService';
import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import { ApiError } from '@/services/api/ApiError';
import type { Stores } from '@/stores/createStores';
import type { RouteQuery } from '@/types/route';

import { buildPointNorth, NOW_MS } from '../../support/builders';
import { launchStores } from '../../support/launchStores';
import {
  buildItinerary,
  buildOption,
  buildResponse,
  DESTINATION,
} from '../../support/routeBuilders';

const QUERY: RouteQuery = { destination: DESTINATION, mode: 'transit' };

let services: FakeServices;
let stores: Stores;

async function restartWithoutServer() {
  services.routing.getRoute = () => Promise.reject(new ApiError('network'));
  // Lets the pending route writes finish.
  await jest.advanceTimersByTimeAsync(0);
  stores = await launchStores(services);
}

/** Returns, for each of `count` destinations, whether it has a route. */
async function fetchRoutes(count: number) {
  const results = [];
  for (const index of range(count)) {
    results.push(
      await stores.routes.fetchRoute({ destination: buildPointNorth(index), mode: 'walk' }),
    );
  }
  return results.map(({ route }) => route !== null);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  services = createFakeServices();
  stores = await launchStores(services);
});

it('reuses a recent route', async () => {
  await stores.routes.fetchRoute(QUERY);
  await stores.routes.fetchRoute(QUERY);

  expect(services.routing.routeRequests).toHaveLength(1);
});

it.each<Partial<RouteQuery>>([
  { destination: START_POINT },
  { mode: 'walk' },
  { departAt: '2027-01-10T08:00:00Z' },
])('requests again for %j', async (changes) => {
  await stores.routes.fetchRoute(QUERY);
  await stores.routes.fetchRoute({ ...QUERY, ...changes });

  expect(services.routing.routeRequests).toHaveLength(2);
});

it('does not reuse a route from a distant origin', async () => {
  await stores.routes.fetchRoute(QUERY);

  const { route } = await stores.routes.fetchRoute(QUERY, buildPointNorth(600));

  expect(route?.origin).toEqual(buildPointNorth(600));
});

it.each([
  ['timeout', new ApiError('timeout')],
  ['unavailable', new ApiError('network')],
  ['unavailable', new SyntaxError('Invalid body')],
  ['refused', new ApiError('http', 429, 'rate_limited')],
  ['no_transit_data', new ApiError('http', 404, 'no_transit_data')],
])('reports %s for %s', async (failure, error) => {
  services.routing.getRoute = () => Promise.reject(error);

  expect(await stores.routes.fetchRoute(QUERY)).toMatchObject({ route: null, failure });
});

it('reports a walk-only itinerary as no transit route', async () => {
  services.routing.getRoute = async () => ({
    ...buildItinerary(),
    legs: buildItinerary().legs.slice(0, 1),
  });

  expect((await stores.routes.fetchRoute(QUERY)).failure).toBe('no_transit_route');
});

it('does not route from a position that is an hour old', async () => {
  services.location.setFix({ ...START_POINT, timestampMs: NOW_MS - HOUR_MS });

  const result = stores.routes.fetchRoute(QUERY);
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

  expect((await result).failure).toBe('no_location');
});

it('keeps the 24 most recent routes through a restart', async () => {
  await fetchRoutes(25);

  await restartWithoutServer();

  expect(await fetchRoutes(25)).toEqual([false, ...Array(24).fill(true)]);
});

it('reads a stored route after a restart without a request', async () => {
  const { route } = await stores.routes.fetchRoute(QUERY);

  await restartWithoutServer();

  expect(stores.routes.readRoute(QUERY)).toEqual({ route, failure: null, isStale: false });
});

it('keeps fewer routes when they are long', async () => {
  services.routing.getRoute = async () =>
    buildResponse([buildOption({ geometry: '?'.repeat(200_000) })]);
  await fetchRoutes(3);

  await restartWithoutServer();

  expect(await fetchRoutes(3)).toEqual([false, true, true]);
});

it('drops a stored route that fails validation', async () => {
  await fetchRoutes(1);
  await jest.advanceTimersByTimeAsync(0);
  const { items } = services.storage;
  items.set(
    STORAGE_KEYS.routeCache,
    items.get(STORAGE_KEYS.routeCache)!.replace('"steps"', '"stops"'),
  );

  await restartWithoutServer();

  expect(await fetchRoutes(1)).toEqual([false]);
});

it('returns a route when storage is full', async () => {
  services.storage.setFailure('write');

  expect((await stores.routes.fetchRoute(QUERY)).failure).toBeNull();
});
