import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import { isFixFresh } from '@/lib/fixQuality';
import { toPoint } from '@/lib/geo';
import { buildRouteResult, MAX_ROUTE_AGE_MS } from '@/lib/routes/staleness';
import { SECOND_MS } from '@/lib/time';
import { selectRides } from '@/lib/transit/itinerary';
import type { Services } from '@/services/Services';
import type { Point } from '@/types/geo';
import type { CachedRoute, RouteQuery, RouteResult } from '@/types/route';

import type { EnvironmentStore } from '../createEnvironmentStore';
import type { LocationStore } from '../createLocationStore';
import { createRouteStorage } from './createRouteStorage';
import { RouteError, toRouteFailure } from './routeErrors';

/** A route of at most this age is reused without a request. */
const REUSE_AGE_MS = 30 * SECOND_MS;

type RequestContext = {
  /** Defaults to the phone's position. */
  origin?: Point;
  /** The drive route whose remaining part the server recalculates. */
  followedGeometry?: string;
};

export type RouteCache = {
  load(): Promise<void>;
  buildQueryOptions(
    query: RouteQuery,
    context?: RequestContext,
  ): UseQueryOptions<CachedRoute | null>;
  /** Makes no request. */
  readRoute(query: RouteQuery, origin?: Point): RouteResult;
  /** Never rejects: a failure is part of the result. */
  fetchRoute(query: RouteQuery, origin?: Point): Promise<RouteResult>;
};

function buildRouteKey({ destination, mode, departAt = 'now' }: RouteQuery): string {
  return [destination.lat, destination.lon, mode, departAt].join(' ');
}

export function createRouteCache(
  { routing, storage }: Pick<Services, 'routing' | 'storage'>,
  queryClient: QueryClient,
  location: LocationStore,
  environment: EnvironmentStore,
): RouteCache {
  const routeStorage = createRouteStorage(storage);

  async function acquireOrigin(): Promise<Point> {
    const latestFix = location.getState().fix;
    const fix =
      latestFix && isFixFresh(latestFix, Date.now()) ? latestFix : await location.acquireFix();
    if (!fix || Date.now() - fix.timestampMs > MAX_ROUTE_AGE_MS) {
      throw new RouteError('no_location');
    }
    return fix;
  }

  async function requestRoute(query: RouteQuery, context: RequestContext): Promise<CachedRoute> {
    if (!environment.getState().isOnline) throw new RouteError('offline');
    const { destination, mode, departAt } = query;
    const origin = toPoint(context.origin ?? (await acquireOrigin()));
    const followedGeometry = mode === 'drive' ? (context.followedGeometry ?? null) : null;
    const response = await routing.getRoute({
      from: origin,
      to: toPoint(destination),
      mode,
      departAt,
      currentRoute: followedGeometry ? { geometry: followedGeometry } : undefined,
    });
    if (mode === 'transit' && selectRides(response).length === 0) {
      throw new RouteError('no_transit_route');
    }
    return { response, origin, followedGeometry, fetchedAtMs: Date.now() };
  }

  function buildQueryOptions(
    query: RouteQuery,
    context: RequestContext = {},
  ): UseQueryOptions<CachedRoute | null> {
    const key = buildRouteKey(query);
    return {
      queryKey: ['route', key],
      queryFn: async () => {
        const route = await requestRoute(query, context);
        void routeStorage.saveRoute(key, route);
        return route;
      },
      // A query whose data is undefined loses its error, such as "no route", during each refresh.
      initialData: () => routeStorage.getRoute(key) ?? null,
      initialDataUpdatedAt: () => routeStorage.getRoute(key)?.fetchedAtMs ?? 0,
      staleTime: REUSE_AGE_MS,
      // The default mode pauses a request while offline, and a caller would wait without an answer.
      networkMode: 'always',
    };
  }

  function readRoute(query: RouteQuery, origin?: Point): RouteResult {
    const state = queryClient.getQueryState<CachedRoute | null>(buildQueryOptions(query).queryKey);
    const route = state?.data ?? routeStorage.getRoute(buildRouteKey(query)) ?? null;
    const failure = toRouteFailure(state?.error ?? null, environment.getState().isOnline);
    return buildRouteResult(route, failure, origin ?? location.getState().fix, Date.now());
  }

  async function fetchRoute(query: RouteQuery, origin?: Point): Promise<RouteResult> {
    const staleTime = readRoute(query, origin).isStale ? 0 : REUSE_AGE_MS;
    // readRoute reports a rejection, together with any earlier route.
    await queryClient.query({ ...buildQueryOptions(query, { origin }), staleTime }).catch(noop);
    return readRoute(query, origin);
  }

  return { load: routeStorage.load, buildQueryOptions, readRoute, fetchRoute };
}
