import { buildMeetingLabel } from '@/lib/meetingLabel';

import { buildFix, buildPin, buildPointNorth } from '../support/builders';

const COORDINATES = '60.16680, 24.94030';

it.each([
  { distanceMeters: 24, expectedLabel: 'Harbour Inn, Kaivokatu 3, Helsinki' },
  { distanceMeters: 26, expectedLabel: COORDINATES },
])('is "$expectedLabel" $distanceMeters m from a hotel', ({ distanceMeters, expectedLabel }) => {
  const pin = buildPin({ ...buildPointNorth(distanceMeters), note: 'Room 412' });

  expect(buildMeetingLabel(buildFix(), [pin], 'metric')).toBe(expectedLabel);
});

it.each([
  { address: 'Museokatu 18', expectedLabel: 'Museokatu 18' },
  { address: null, expectedLabel: COORDINATES },
])('omits the name of a personal pin with address $address', ({ address, expectedLabel }) => {
  const pin = buildPin({ type: 'other', name: 'Our flat', address });

  expect(buildMeetingLabel(buildFix(), [pin], 'metric')).toBe(expectedLabel);
});

it('gives the accuracy and no pin for an inaccurate fix', () => {
  const fix = buildFix({ accuracyMeters: 3219 });

  expect(buildMeetingLabel(fix, [buildPin()], 'imperial')).toBe(`${COORDINATES} (within 2.0 mi)`);
});
