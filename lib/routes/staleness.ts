import type { Point } from '@/types/geo';
import type { CachedRoute, RouteFailure, RouteResult } from '@/types/route';

import { getDistanceMeters } from '../geo';
import { MINUTE_MS } from '../time';
import { selectRides } from '../transit/itinerary';
import { isDefinitiveFailure } from './failures';

export const MAX_ROUTE_AGE_MS = 10 * MINUTE_MS;
const MAX_MOVEMENT_METERS = 500;

/** The last moment at which `route` is current for a traveller who has not moved. */
export function getRouteExpiryMs({ response, fetchedAtMs }: CachedRoute): number {
  const [firstRide] = selectRides(response);
  const departureMs = firstRide ? Date.parse(firstRide.departAt) : Infinity;
  return Math.min(fetchedAtMs + MAX_ROUTE_AGE_MS, departureMs);
}

export function isRouteExpired(route: CachedRoute, position: Point | null, nowMs: number): boolean {
  const hasMoved =
    position !== null && getDistanceMeters(route.origin, position) > MAX_MOVEMENT_METERS;
  return hasMoved || nowMs > getRouteExpiryMs(route);
}

export function buildRouteResult(
  route: CachedRoute | null,
  failure: RouteFailure | null,
  position: Point | null,
  nowMs: number,
): RouteResult {
  if (!route || isDefinitiveFailure(failure)) {
    return { route: null, failure, isStale: false };
  }
  return { route, failure, isStale: failure !== null || isRouteExpired(route, position, nowMs) };
}
