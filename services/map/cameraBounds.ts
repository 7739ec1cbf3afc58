import { MARKER_IMAGE_SIZE } from '@/constants/mapMarkers';
import { getDegreesPerDp } from '@/lib/mapCamera';
import type { Point } from '@/types/geo';
import type { MapCamera, MapInsets } from '@/types/map';

export type MapSize = { width: number; height: number };

/** `west` is always less than `east`; either may lie beyond ±180° at the antimeridian. */
export type MapBounds = { west: number; south: number; east: number; north: number };

const MAX_FIT_ZOOM = 17;
const MAX_LATITUDE = 85;
/** Google Maps wraps a span of 360° to 0°, and MapKit throws on a larger one. */
const MAX_LONGITUDE_SPAN = 359;
/** Google Maps throws when the padding leaves no room for the bounds. */
const MIN_VISIBLE_HEIGHT = 120;
/** In dp. A pin's image stands above its position. */
const FIT_MARGIN = { top: MARKER_IMAGE_SIZE + 8, bottom: 32, side: 36 };

/** Web Mercator y, scaled so that one unit is as long on screen as one degree of longitude. */
export function projectLatitude(latitude: number): number {
  const clampedLatitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude));
  return (Math.asinh(Math.tan((clampedLatitude * Math.PI) / 180)) * 180) / Math.PI;
}

export function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((y * Math.PI) / 180)) * 180) / Math.PI;
}

export function getZoom(longitudeSpan: number, width: number): number {
  return Math.log2((getDegreesPerDp(0) * width) / longitudeSpan);
}

type Range = { min: number; max: number; span: number };

function getRange(values: readonly number[]): Range {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { min, max, span: max - min };
}

function getLongitudeRange(points: readonly Point[]): Range {
  const range = getRange(points.map(({ lon }) => lon));
  if (range.span <= 180) return range;
  const antimeridianRange = getRange(points.map(({ lon }) => (lon < 0 ? lon + 360 : lon)));
  return antimeridianRange.span < range.span ? antimeridianRange : range;
}

function createBounds(centerLon: number, span: number, minY: number, maxY: number): MapBounds {
  const halfSpan = Math.min(span, MAX_LONGITUDE_SPAN) / 2;
  return {
    west: centerLon - halfSpan,
    south: unprojectLatitude(minY),
    east: centerLon + halfSpan,
    north: unprojectLatitude(maxY),
  };
}

/** A strip 2 dp high, so that the width alone decides the zoom. */
function getCenteredBounds(center: Point, zoom: number, width: number): MapBounds {
  const degreesPerDp = getDegreesPerDp(zoom);
  const y = projectLatitude(center.lat);
  return createBounds(center.lon, width * degreesPerDp, y - degreesPerDp, y + degreesPerDp);
}

/** Fits `points` into an area of `width` by `height` in the middle of the map. */
function getFittedBounds(
  points: readonly Point[],
  { width, height }: MapSize,
  mapWidth: number,
): MapBounds {
  const x = getLongitudeRange(points);
  const y = getRange(points.map(({ lat }) => projectLatitude(lat)));
  const degreesPerDp = Math.max(
    x.span / (width - 2 * FIT_MARGIN.side),
    y.span / (height - FIT_MARGIN.top - FIT_MARGIN.bottom),
    getDegreesPerDp(MAX_FIT_ZOOM),
  );
  return createBounds(
    (x.min + x.max) / 2,
    mapWidth * degreesPerDp,
    y.min - FIT_MARGIN.bottom * degreesPerDp,
    y.max + FIT_MARGIN.top * degreesPerDp,
  );
}

/** Reduces insets that cover nearly the whole map. `bottom` positions the legal label, so it is last. */
export function limitInsets({ top, bottom }: MapInsets, height: number): MapInsets {
  const availableHeight = Math.max(0, height - MIN_VISIBLE_HEIGHT);
  const limitedBottom = Math.min(bottom, availableHeight);
  return { top: Math.min(top, availableHeight - limitedBottom), bottom: limitedBottom };
}

/** The bounds that realize `camera` when they are fitted into the area between the insets. */
export function getCameraBounds(camera: MapCamera, size: MapSize, insets: MapInsets): MapBounds {
  if (camera.kind === 'center') return getCenteredBounds(camera.center, camera.zoom, size.width);
  if (camera.points.length === 0) return getCenteredBounds({ lat: 0, lon: 0 }, 0, size.width);
  const height = Math.max(MIN_VISIBLE_HEIGHT, size.height - insets.top - insets.bottom);
  const width = size.width - 2 * (camera.sideInset ?? 0);
  return getFittedBounds(camera.points, { width, height }, size.width);
}
