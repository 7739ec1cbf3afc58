import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import { isFixFresh } from '@/lib/fixQuality';
import { toPoint } from '@/lib/geo';
import { buildRouteResult, isRouteExpired, MAX_ROUTE_AGE_MS } from '@/lib/routes/staleness';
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
  buildQueryOptions(query: RouteQuery, context?: RequestContext): UseQueryOptions<CachedRoute>;
  /** Never rejects: a failure is part of the result. */
  fetchRoute(query: RouteQuery, origin?: Point): Promise<RouteResult>;
};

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
  ): UseQueryOptions<CachedRoute> {
    const { destination, mode, departAt = 'now' } = query;
    const key = [destination.lat, destination.lon, mode, departAt].join(' ');
    return {
      queryKey: ['route', key],
      queryFn: async () => {
        const route = await requestRoute(query, context);
        void routeStorage.saveRoute(key, route);
        return route;
      },
      initialData: () => routeStorage.getRoute(key),
      initialDataUpdatedAt: () => routeStorage.getRoute(key)?.fetchedAtMs,
      staleTime: REUSE_AGE_MS,
      // The default mode pauses a request while offline, and a caller would wait without an answer.
      networkMode: 'always',
    };
  }

  async function fetchRoute(query: RouteQuery, origin?: Point): Promise<RouteResult> {
    const options = buildQueryOptions(query, { origin });
    const getPosition = (): Point | null => origin ?? location.getState().fix;
    // A rejection is read from the query's state below, together with any earlier route.
    await queryClient
      .query({
        ...options,
        staleTime: ({ state }) =>
          state.data && isRouteExpired(state.data, getPosition(), Date.now()) ? 0 : REUSE_AGE_MS,
      })
      .catch(noop);
    const state = queryClient.getQueryState<CachedRoute>(options.queryKey);
    const failure = toRouteFailure(state?.error ?? null, environment.getState().isOnline);
    return buildRouteResult(state?.data ?? null, failure, getPosition(), Date.now());
  }

  return { load: routeStorage.load, buildQueryOptions, fetchRoute };
}
