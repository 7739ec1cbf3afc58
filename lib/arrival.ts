import type { Point, PositionFix } from '@/types/geo';
import type { TravelMode } from '@/types/travel';
import type { Trip } from '@/types/trip';

import { isFixAccurate } from './fixQuality';
import { getDistanceMeters } from './geo';
import { decodeGeometry } from './routes/geometry';

/** A car stops at the kerb or in a car park, so its radius is the largest. */
const ARRIVAL_RADIUS_METERS = { compass: 15, walk: 30, transit: 30, drive: 75 };

/** An inaccurate fix never counts as an arrival. */
export function hasArrived(
  fix: PositionFix,
  destination: Point,
  guidance: TravelMode | 'compass',
): boolean {
  return (
    isFixAccurate(fix) && getDistanceMeters(fix, destination) <= ARRIVAL_RADIUS_METERS[guidance]
  );
}

/** A drive also ends where its route does, because the destination may be far from any road. */
export function hasFinishedTrip(
  fix: PositionFix,
  { destination, mode, option, startedAtMs }: Trip,
): boolean {
  // The system may first deliver a cached fix, taken at the destination before the trip.
  if (fix.timestampMs < startedAtMs) return false;
  if (hasArrived(fix, destination, mode)) return true;
  const routeEnd = mode === 'drive' && option ? decodeGeometry(option.geometry).at(-1) : undefined;
  return routeEnd !== undefined && hasArrived(fix, routeEnd, mode);
}
