import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';

import type { Point } from '@/types/geo';

/** Great-circle (haversine) distance. */
export function getDistanceMeters(from: Point, to: Point): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Initial great-circle bearing in [0, 360), clockwise from true north. */
export function getInitialBearing(from: Point, to: Point): number {
  return (bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

/** Drops every other field, so that a pin or a fix can be sent as coordinates alone. */
export function toPoint({ lat, lon }: Point): Point {
  return { lat, lon };
}
