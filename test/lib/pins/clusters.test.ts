import { sumBy } from 'es-toolkit';

import {
  buildClusterIndex,
  MAX_MARKER_COUNT,
  resolveMarkerTarget,
  selectVisibleMarkers,
} from '@/lib/pins/clusters';

import { buildPin, buildPointNorth } from '../../support/builders';

const VIEWPORT = { west: 24, south: 60, east: 26, north: 61, zoom: 14 };

it('omits pins outside the viewport', () => {
  const visiblePin = buildPin();
  const index = buildClusterIndex([visiblePin, buildPin({ lat: 48, lon: 11 })]);

  expect(selectVisibleMarkers(index, VIEWPORT).map(({ id }) => id)).toEqual([visiblePin.id]);
});

it('includes pins on both sides of the antimeridian', () => {
  const index = buildClusterIndex([buildPin({ lon: 179.5 }), buildPin({ lon: -179.5 })]);

  expect(selectVisibleMarkers(index, { ...VIEWPORT, west: 179, east: -179 })).toHaveLength(2);
});

it('represents 10,000 visible pins with at most 150 markers', () => {
  const pins = Array.from({ length: 10_000 }, (_, index) =>
    buildPin({ lat: 60.1 + (index % 100) / 200, lon: 24.5 + Math.floor(index / 100) / 100 }),
  );

  const markers = selectVisibleMarkers(buildClusterIndex(pins), VIEWPORT);

  expect(markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  expect(sumBy(markers, (marker) => (marker.kind === 'cluster' ? marker.pinCount : 1))).toBe(
    10_000,
  );
});

it.each([
  [50, 'camera'],
  [0, 'overlappingPins'],
])('resolves a cluster of pins %d m apart to %s', (distanceMeters, expectedKind) => {
  const index = buildClusterIndex([buildPin(), buildPin(buildPointNorth(distanceMeters))]);
  const [marker] = selectVisibleMarkers(index, VIEWPORT);

  expect(resolveMarkerTarget(index, marker).kind).toBe(expectedKind);
});
