import type { Point, PositionFix } from '@/types/geo';
import type { TravelMode } from '@/types/travel';

import { isFixAccurate } from './fixQuality';
import { getDistanceMeters } from './geo';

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
