import type { GeoJSONSourceSpecification, LayerSpecification } from 'maplibre-gl';

/** The bounds of the dev server's sample region. */
const [WEST, SOUTH, EAST, NORTH] = [24.9352, 60.1642, 24.9534, 60.1791];
const LABEL_OFFSET_DEGREES = 0.003;

function buildRing(west: number, south: number, east: number, north: number): number[][] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Everything outside the sample region, and a label position on each side of it. */
export const OUTSIDE_SOURCE: GeoJSONSourceSpecification = {
  type: 'geojson',
  data: {
    type: 'GeometryCollection',
    geometries: [
      {
        type: 'Polygon',
        coordinates: [buildRing(-180, -85, 180, 85), buildRing(WEST, SOUTH, EAST, NORTH)],
      },
      {
        type: 'MultiPoint',
        coordinates: [
          [WEST - LABEL_OFFSET_DEGREES, (SOUTH + NORTH) / 2],
          [EAST + LABEL_OFFSET_DEGREES, (SOUTH + NORTH) / 2],
        ],
      },
    ],
  },
};

/** Fades the streets out where the sample data ends, and labels that edge. */
export function buildEdgeLayers(colors: { land: string; label: string }): LayerSpecification[] {
  return [
    {
      id: 'edge-fade',
      type: 'line',
      source: 'outside',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'line-color': colors.land, 'line-width': 64, 'line-blur': 30 },
    },
    { id: 'outside', type: 'fill', source: 'outside', paint: { 'fill-color': colors.land } },
    {
      id: 'edge-labels',
      type: 'symbol',
      source: 'outside',
      minzoom: 10,
      filter: ['==', ['geometry-type'], 'Point'],
      layout: {
        'text-field': 'EDGE OF SAMPLE MAP',
        'text-font': ['Barlow_700Bold'],
        'text-size': 9,
        'text-letter-spacing': 0.1,
        'text-max-width': 20,
        'text-rotate': -90,
      },
      paint: { 'text-color': colors.label, 'text-opacity': 0.6 },
    },
  ];
}
