import type { Point } from '@/types/geo';
import type { UnitSystem } from '@/types/preferences';
import type { RouteOption } from '@/types/route';

import { formatCompassPoint } from '../format/bearing';
import { formatClockTime } from '../format/date';
import { formatDistance } from '../format/distance';
import { getDistanceMeters, getInitialBearing } from '../geo';
import { SECOND_MS } from '../time';
import { getItineraryTimes } from '../transit/itinerary';
import { formatStopTime } from '../transit/time';

/** A timetable fixes the arrival; a drive or a walk ends `remainingSeconds` from now. */
export function formatArrivalTime(
  option: RouteOption,
  nowMs: number,
  remainingSeconds = option.etaSeconds,
): string {
  const times = getItineraryTimes(option);
  return times
    ? formatStopTime(times.arriveAt, nowMs)
    : formatClockTime(nowMs + remainingSeconds * SECOND_MS);
}

/** "2.1 km · arrive 09:55"; only the distance when `departAtMs` is null. */
export function describeStreetRoute(
  option: RouteOption,
  unitSystem: UnitSystem,
  departAtMs: number | null,
): string {
  const distance = formatDistance(option.distanceMeters, unitSystem);
  if (departAtMs === null) return distance;
  return `${distance} · arrive ${formatArrivalTime(option, departAtMs)}`;
}

/** "480 m northeast", in a straight line. */
export function describeOffset(from: Point, to: Point, unitSystem: UnitSystem): string {
  const distance = formatDistance(getDistanceMeters(from, to), unitSystem);
  return `${distance} ${formatCompassPoint(getInitialBearing(from, to))}`;
}
