import { hasArrived } from '@/lib/arrival';

import { buildFix, buildPointNorth } from '../support/builders';

it.each([
  ['compass', 15],
  ['walk', 30],
  ['transit', 30],
  ['drive', 75],
] as const)('counts %s as arrived within %d m', (guidance, radiusMeters) => {
  expect(hasArrived(buildFix(), buildPointNorth(radiusMeters - 1), guidance)).toBe(true);
  expect(hasArrived(buildFix(), buildPointNorth(radiusMeters + 1), guidance)).toBe(false);
});

it.each([51, null])('ignores a fix with an accuracy of %s m', (accuracyMeters) => {
  expect(hasArrived(buildFix({ accuracyMeters }), buildPointNorth(0), 'drive')).toBe(false);
});
