import { formatCompassPoint } from '@/lib/format/bearing';
import { formatDegrees } from '@/lib/format/coordinates';
import { formatAge, formatAsOf } from '@/lib/format/date';
import { formatDistance } from '@/lib/format/distance';
import { formatDuration } from '@/lib/format/duration';
import { expandUnits } from '@/lib/format/quantity';

import { NOW_MS } from '../support/builders';

it.each([
  [0, 'metric', '0 m'],
  [999.4, 'metric', '999 m'],
  [999.6, 'metric', '1.0 km'],
  [6240, 'metric', '6.2 km'],
  [100, 'imperial', '328 ft'],
  [1609.344, 'imperial', '1.0 mi'],
] as const)('formats %d m in %s units as %s', (meters, unitSystem, expected) => {
  expect(formatDistance(meters, unitSystem)).toBe(expected);
});

it.each([
  [0, '1 min'],
  [1080, '18 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats %d s as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  ['1 min', '1 minute'],
  ['1 h 5 min', '1 hour 5 minutes'],
  ['210 m · 1.4 km', '210 metres · 1.4 kilometres'],
])('expands %s to %s for screen readers', (text, expected) => {
  expect(expandUnits(text)).toBe(expected);
});

it('formats a coordinate that rounds to zero without a sign', () => {
  expect(formatDegrees(-0.000001)).toBe('0.00000');
});

it.each([
  [45, 'northeast'],
  [359, 'north'],
])('names a bearing of %d degrees %s', (degrees, expected) => {
  expect(formatCompassPoint(degrees)).toBe(expected);
});

it.each([
  ['2027-01-09T09:24+02:00', 'as of 09:24'],
  ['2027-01-08T23:50+02:00', 'as of 8 Jan 23:50'],
])('formats a fetch at %s as "%s"', (timestamp, expected) => {
  expect(formatAsOf(Date.parse(timestamp), NOW_MS)).toBe(expected);
});

it.each([
  ['2027-01-09T09:50+02:00', 'just now'],
  ['2027-01-09T08:59+02:00', '42 min ago'],
  ['2027-01-08T23:00+02:00', '10 h ago'],
  ['2027-01-08T12:00+02:00', 'yesterday'],
  ['2027-01-03T12:00+02:00', '3 Jan'],
  ['2026-12-12T12:00+02:00', '12 Dec 2026'],
])('formats the age of %s as "%s"', (timestamp, expected) => {
  expect(formatAge(Date.parse(timestamp), NOW_MS)).toBe(expected);
});
