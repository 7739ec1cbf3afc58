import type { Point } from '@/types/geo';
import type { CachedRoute, RouteFailure, RouteResult } from '@/types/route';

import { getDistanceMeters } from '../geo';
import { MINUTE_MS } from '../time';
import { selectRides } from '../transit/itinerary';
import { isDefinitiveFailure } from './failures';

export const MAX_ROUTE_AGE_MS = 10 * MINUTE_MS;
const MAX_MOVEMENT_METERS = 500;

export function isRouteExpired(route: CachedRoute, position: Point | null, nowMs: number): boolean {
  const [firstRide] = selectRides(route.response);
  return (
    nowMs - route.fetchedAtMs > MAX_ROUTE_AGE_MS ||
    (position !== null && getDistanceMeters(route.origin, position) > MAX_MOVEMENT_METERS) ||
    (firstRide !== undefined && Date.parse(firstRide.departAt) < nowMs)
  );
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
