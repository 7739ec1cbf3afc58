import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { describeDirection, getTurnDegrees, isAtDestination } from '@/lib/compass';
import { getInitialBearing } from '@/lib/geo';
import { HOUR_MS } from '@/lib/time';

import { buildFix, buildPointNorth, NOW_MS } from '../support/builders';

it("agrees with GeographicLib's WGS 84 azimuth across the antimeridian", () => {
  const lat = fc.integer({ min: -8000, max: 8000 }).map((value) => value / 100);
  const lon = fc.integer({ min: 160_000, max: 179_999 }).map((value) => value / 1000);

  fc.assert(
    fc.property(
      lat,
      lon,
      lat,
      lon,
      fc.constantFrom(1, -1),
      (fromLat, fromLon, toLat, toLon, sign) => {
        const from = { lat: fromLat, lon: sign * fromLon };
        const to = { lat: toLat, lon: -sign * toLon };
        const expectedDegrees = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon).azi1;

        // The app uses a sphere, which differs from the ellipsoid by a fraction of a degree.
        expect(Math.abs(getTurnDegrees(expectedDegrees, getInitialBearing(from, to)))).toBeLessThan(
          0.25,
        );
      },
    ),
    { numRuns: 2000 },
  );
});

it.each([
  [359, 1, 2],
  [1, 359, -2],
  [725, 0, -5],
  [-350, 20, 10],
])('turns from %i to %i degrees by %i', (fromDegrees, toDegrees, expected) => {
  expect(getTurnDegrees(fromDegrees, toDegrees)).toBe(expected);
});

it.each([
  [5, 355, 'Straight ahead'],
  [20, 350, 'Ahead, slightly right'],
  [270, 0, 'To your left'],
  [140, 0, 'Behind you, to the right'],
  [0, 180, 'Behind you'],
  [45, null, 'Northeast'],
])('describes the bearing %i at heading %s as "%s"', (targetDegrees, headingDegrees, expected) => {
  expect(describeDirection(targetDegrees, headingDegrees)).toBe(expected);
});

describe('arrival', () => {
  it.each([
    [10, false, true],
    [20, false, false],
    [20, true, true],
    [40, true, false],
  ])(
    'at %i m with a previous arrival of %s is %s',
    (distanceMeters, wasAtDestination, expected) => {
      expect(
        isAtDestination(buildFix(), buildPointNorth(distanceMeters), wasAtDestination, NOW_MS),
      ).toBe(expected);
    },
  );

  it('ignores a stale fix', () => {
    const fix = buildFix({ timestampMs: NOW_MS - HOUR_MS });

    expect(isAtDestination(fix, fix, false, NOW_MS)).toBe(false);
  });
});
