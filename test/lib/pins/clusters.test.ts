import { sumBy } from 'es-toolkit';

import { groupVisiblePins, MAX_MARKER_COUNT, resolveGroupTarget } from '@/lib/pins/clusters';

import { buildPin, buildPointNorth } from '../../support/builders';

const VIEWPORT = { west: 24, south: 60, east: 26, north: 61, zoom: 14 };

function getMarkerIds(pins, viewport = VIEWPORT) {
  return groupVisiblePins(pins, viewport).map(({ marker }) => marker.id);
}

it('omits pins outside the viewport', () => {
  const visiblePin = buildPin();

  expect(getMarkerIds([visiblePin, buildPin({ lat: 48 }), buildPin({ lon: 11 })])).toEqual([
    visiblePin.id,
  ]);
});

it.each([
  [179, -179],
  [179, 181],
  [-181, -179],
  [-200, 200],
])('includes pins on both sides of the antimeridian from %i to %i', (west, east) => {
  const pins = [buildPin({ lon: 179.5 }), buildPin({ lon: -179.5 })];

  expect(getMarkerIds(pins, { ...VIEWPORT, west, east })).toHaveLength(2);
});

it('represents 10,000 visible pins with at most 150 markers', () => {
  const pins = Array.from({ length: 10_000 }, (_, index) =>
    buildPin({ lat: 60.1 + (index % 100) / 200, lon: 24.5 + Math.floor(index / 100) / 100 }),
  );

  const groups = groupVisiblePins(pins, VIEWPORT);

  expect(groups.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  expect(sumBy(groups, ({ marker }) => marker.pinCount ?? 1)).toBe(10_000);
});

it('keeps the id of a cluster when a pan hides another pin', () => {
  const pins = [buildPin({ lon: 24.1 }), buildPin(), buildPin()];

  const [clusterId] = getMarkerIds(pins, { ...VIEWPORT, west: 24.5 });

  expect(getMarkerIds(pins)).toContain(clusterId);
});

it.each([7, 50, 180])(
  'zooms far enough to split a cluster of pins %d m apart',
  (distanceMeters) => {
    const pins = [buildPin(), buildPin(buildPointNorth(distanceMeters))];
    const [group] = groupVisiblePins(pins, VIEWPORT);

    const { zoom } = resolveGroupTarget(group, VIEWPORT.zoom).camera;

    expect(getMarkerIds(pins, { ...VIEWPORT, zoom })).toHaveLength(2);
  },
);

it.each([0, 3])('lists the pins of a cluster whose pins are %d m apart', (distanceMeters) => {
  const pins = [buildPin(), buildPin(buildPointNorth(distanceMeters))];
  const [group] = groupVisiblePins(pins, VIEWPORT);

  expect(resolveGroupTarget(group, VIEWPORT.zoom)).toEqual({ kind: 'overlappingPins', pins });
});
