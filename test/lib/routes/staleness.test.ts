import { buildRouteResult, isRouteExpired } from '@/lib/routes/staleness';
import { MINUTE_MS } from '@/lib/time';

import { buildPointNorth, NOW_MS } from '../../support/builders';
import { buildCachedRoute, buildItinerary } from '../../support/routeBuilders';

it('expires a route after 10 minutes', () => {
  expect(isRouteExpired(buildCachedRoute(), null, NOW_MS + 10 * MINUTE_MS)).toBe(false);
  expect(isRouteExpired(buildCachedRoute(), null, NOW_MS + 10 * MINUTE_MS + 1)).toBe(true);
});

it('expires a route after 500 m of movement', () => {
  expect(isRouteExpired(buildCachedRoute(), buildPointNorth(499), NOW_MS)).toBe(false);
  expect(isRouteExpired(buildCachedRoute(), buildPointNorth(501), NOW_MS)).toBe(true);
});

it('expires an itinerary once its first ride has left', () => {
  const route = buildCachedRoute({ response: buildItinerary() });

  expect(isRouteExpired(route, null, NOW_MS + 4 * MINUTE_MS)).toBe(false);
  expect(isRouteExpired(route, null, NOW_MS + 4 * MINUTE_MS + 1)).toBe(true);
});

it('keeps a route as stale after a failed refresh', () => {
  const route = buildCachedRoute();

  expect(buildRouteResult(route, 'refused', null, NOW_MS)).toEqual({
    route,
    failure: 'refused',
    isStale: true,
  });
});

it('drops a cached route when the server answers that none exists', () => {
  expect(buildRouteResult(buildCachedRoute(), 'no_route', null, NOW_MS).route).toBeNull();
});
