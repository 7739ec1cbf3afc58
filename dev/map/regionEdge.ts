import type { GeoJSONSourceSpecification, LayerSpecification } from 'maplibre-gl';

function buildRing(west: number, south: number, east: number, north: number): number[][] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

const WORLD_RING = buildRing(-180, -85, 180, 85);
const SAMPLE_REGION_RING = buildRing(24.9352, 60.1642, 24.9534, 60.1791);

/** Everything outside the dev server's sample region. */
export const OUTSIDE_SOURCE: GeoJSONSourceSpecification = {
  type: 'geojson',
  // MapLibre fills a tile that lies wholly inside the hole. At this zoom none does.
  maxzoom: 12,
  data: { type: 'Polygon', coordinates: [WORLD_RING, SAMPLE_REGION_RING] },
};

/** Fades the streets into `color` where the sample data ends. */
export function buildEdgeLayers(color: string): LayerSpecification[] {
  return [
    {
      id: 'edge-fade',
      type: 'line',
      source: 'outside',
      paint: { 'line-color': color, 'line-width': 64, 'line-blur': 30 },
    },
    {
      id: 'outside',
      type: 'fill',
      source: 'outside',
      paint: { 'fill-color': color, 'fill-antialias': false },
    },
  ];
}
