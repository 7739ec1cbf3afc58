import type { Point } from '@/types/geo';
import type { MapCamera } from '@/types/map';

import { toPoint } from './geo';

export const NEIGHBORHOOD_ZOOM = 16;
export const STREET_ZOOM = 17;

/** In dp, margin included. */
const MAP_TOOLS_WIDTH = 60;

export const TILE_SIZE_DP = 256;

/** Degrees of longitude. */
export function getDegreesPerDp(zoom: number): number {
  return 360 / (TILE_SIZE_DP * 2 ** zoom);
}

export function buildCenterCamera(center: Point, zoom: number): MapCamera {
  return { kind: 'center', center: toPoint(center), zoom };
}

/** Shows all `points`, or the world when there are none. */
export function buildOverviewCamera(points: readonly Point[]): MapCamera {
  return points.length > 0
    ? { kind: 'fit', points, sideInset: MAP_TOOLS_WIDTH }
    : buildCenterCamera({ lat: 30, lon: 0 }, 2);
}
