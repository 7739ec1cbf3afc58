import { decode, encode } from '@googlemaps/polyline-codec';

import type { Point } from '@/types/geo';

const POLYLINE_PRECISION = 6;

export function decodeGeometry(geometry: string): Point[] {
  return decode(geometry, POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}

export function encodeGeometry(points: readonly Point[]): string {
  return encode(
    points.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}
