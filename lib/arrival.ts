import type { Point, PositionFix } from '@/types/geo';
import type { TravelMode } from '@/types/travel';

import { getDistanceMeters } from './geo';

const MAX_ACCURACY_METERS = 50;

/** A car stops at the kerb or in a car park, so its radius is the largest. */
const ARRIVAL_RADIUS_METERS = { compass: 15, walk: 30, transit: 30, drive: 75 };

/** A fix whose accuracy is unknown or worse than 50 m never counts as an arrival. */
export function hasArrived(
  fix: PositionFix,
  destination: Point,
  guidance: TravelMode | 'compass',
): boolean {
  if (fix.accuracyMeters === null || fix.accuracyMeters > MAX_ACCURACY_METERS) return false;
  return getDistanceMeters(fix, destination) <= ARRIVAL_RADIUS_METERS[guidance];
}
