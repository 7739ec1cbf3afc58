import type { FilterSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { MAP_COLORS } from '@/constants/mapColors';
import type { MapLine } from '@/types/map';
import type { ColorSchemeName } from '@/types/preferences';

import { buildEdgeLayers, OUTSIDE_SOURCE } from './regionEdge';

function matchKind(...kinds: string[]): FilterSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function buildAreaLayer(kind: string, color: string): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: 'region',
    filter: matchKind(kind),
    paint: { 'fill-color': color },
  };
}

/** `width` is in pixels at street level. */
function buildWayLayer(kind: string, color: string, width: number): LayerSpecification {
  return {
    id: kind,
    type: 'line',
    source: 'region',
    filter: matchKind(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 11, width / 9, 19, width * 5],
    },
  };
}

function buildRouteLayer({ id, color, width, isDotted }: MapLine): LayerSpecification {
  return {
    id: `line:${id}`,
    type: 'line',
    source: 'lines',
    filter: ['==', ['get', 'lineId'], id],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': width,
      ...(isDotted && { 'line-dasharray': [0, 2] }),
    },
  };
}

export function buildMapStyle(
  regionUrl: string,
  colorScheme: ColorSchemeName,
  lines: readonly MapLine[],
): StyleSpecification {
  const colors = MAP_COLORS[colorScheme];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      region: { type: 'geojson', data: regionUrl },
      outside: OUTSIDE_SOURCE,
      lines: {
        type: 'geojson',
        data: {
          type: 'FeatureCollection',
          features: lines.map(({ id, points }) => ({
            type: 'Feature',
            properties: { lineId: id },
            geometry: { type: 'LineString', coordinates: points.map(({ lat, lon }) => [lon, lat]) },
          })),
        },
      },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      buildAreaLayer('park', colors.park),
      buildAreaLayer('water', colors.water),
      buildWayLayer('path', colors.path, 1.2),
      buildWayLayer('rail', colors.rail, 0.8),
      buildAreaLayer('building', colors.building),
      buildWayLayer('minor_road', colors.minorRoad, 8),
      buildWayLayer('major_road', colors.majorRoad, 12),
      {
        id: 'street-names',
        type: 'symbol',
        source: 'region',
        minzoom: 14.5,
        filter: matchKind('minor_road', 'major_road'),
        // Without `glyphs` in the style, MapLibre draws text with a font that the app has loaded.
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': ['Barlow_500Medium'],
          'text-size': 10.5,
        },
        paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1 },
      },
      ...buildEdgeLayers(colors.land),
      ...lines.map(buildRouteLayer),
    ],
  };
}
