import { selectRecentPins, sortPins } from '@/lib/pins/sort';

import { buildPin, buildPointNorth } from '../../support/builders';

const nearPin = buildPin({ ...buildPointNorth(10), lastUsedAt: '2027-01-08T10:00:00Z' });
const farPin = buildPin({ ...buildPointNorth(900), lastUsedAt: '2027-01-08T10:00:00.500Z' });

it('sorts by distance from the origin', () => {
  expect(sortPins([farPin, nearPin], 'distance', buildPointNorth(0))).toEqual([nearPin, farPin]);
});

it('sorts by recent use when the distance order has no origin', () => {
  expect(sortPins([nearPin, farPin], 'distance', null)).toEqual([farPin, nearPin]);
});

it('sorts names without regard to case, and numbers by value', () => {
  const pins = ['Gate 10', 'gate 9', 'École'].map((name) => buildPin({ name }));

  expect(sortPins(pins, 'name', null).map((pin) => pin.name)).toEqual([
    'École',
    'gate 9',
    'Gate 10',
  ]);
});

it('excludes unused pins from the recent pins', () => {
  expect(selectRecentPins([buildPin(), nearPin], 2)).toEqual([nearPin]);
});

it('limits the recent pins to the latest ones', () => {
  expect(selectRecentPins([nearPin, farPin], 1)).toEqual([farPin]);
});
