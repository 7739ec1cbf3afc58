import type { Point } from '@/types/geo';
import type { UnitSystem } from '@/types/preferences';
import type { RouteOption } from '@/types/route';

import { formatCompassPoint } from '../format/bearing';
import { formatClockTime } from '../format/date';
import { formatDistance } from '../format/distance';
import { getDistanceMeters, getInitialBearing } from '../geo';
import { SECOND_MS } from '../time';

/** "2.1 km · arrive 09:55"; only the distance when `departAtMs` is null. */
export function describeStreetRoute(
  { distanceMeters, etaSeconds }: RouteOption,
  unitSystem: UnitSystem,
  departAtMs: number | null,
): string {
  const distance = formatDistance(distanceMeters, unitSystem);
  if (departAtMs === null) return distance;
  return `${distance} · arrive ${formatClockTime(departAtMs + etaSeconds * SECOND_MS)}`;
}

/** "480 m northeast", in a straight line. */
export function describeOffset(from: Point, to: Point, unitSystem: UnitSystem): string {
  const distance = formatDistance(getDistanceMeters(from, to), unitSystem);
  return `${distance} ${formatCompassPoint(getInitialBearing(from, to))}`;
}
