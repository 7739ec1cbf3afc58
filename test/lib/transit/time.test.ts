import { shiftDepartureTime } from '@/lib/transit/departureTime';
import { describeItinerary } from '@/lib/transit/itinerary';
import {
  describeTimeZoneDifference,
  formatStopTime,
  getTimeZoneDifferenceMs,
} from '@/lib/transit/time';

import { NOW_MS } from '../../support/builders';
import { buildItinerary } from '../../support/routeBuilders';

it.each([
  ['2027-01-09T00:35:00+02:00', '2027-01-08T22:20Z', '00:35'],
  ['2027-01-09T00:35:00+02:00', '2027-01-08T21:50Z', 'tomorrow 00:35'],
  ['2027-03-28T14:20:00+03:00', '2027-03-28T08:00Z', '14:20'],
  ['2027-01-08T17:05:00-08:00', '2027-01-09T01:00Z', '17:05'],
  ['2027-01-11T06:00:00Z', '2027-01-09T23:30Z', '11 Jan 06:00'],
])("formats %s at %s as %s, in the stop's time zone", (timestamp, now, expectedText) => {
  expect(formatStopTime(timestamp, Date.parse(now))).toBe(expectedText);
});

it('names the day of an arrival after midnight', () => {
  expect(describeItinerary(buildItinerary('2027-01-09T23:40:00+02:00'), NOW_MS)).toBe(
    'Leave 23:42 · arrive tomorrow 00:14 · 1 change',
  );
});

it('keeps the clock time when the departure day moves across a clock change', () => {
  const saturdayMs = Date.parse('2027-03-27T14:20:00+02:00');

  expect(shiftDepartureTime(saturdayMs, 'days', 1, NOW_MS)).toBe(Date.parse('2027-03-28T11:20Z'));
});

it('does not move the departure time into the past', () => {
  const departAtMs = Date.parse('2027-01-09T10:00:00+02:00');

  expect(shiftDepartureTime(departAtMs, 'hours', -1, NOW_MS)).toBe(
    Date.parse('2027-01-09T09:45:00+02:00'),
  );
});

it.each([
  ['2027-01-09T12:00:00+05:30', /^Local times, 3\sh\s30\smin ahead of your phone$/],
  ['2027-01-09T12:00:00Z', /^Local times, 2\sh behind your phone$/],
])("says how the time zone of %s differs from the phone's", (timestamp, expectedText) => {
  expect(describeTimeZoneDifference(getTimeZoneDifferenceMs(timestamp))).toMatch(expectedText);
});

it("reports no difference in the phone's time zone after a clock change", () => {
  const differenceMs = getTimeZoneDifferenceMs('2027-03-28T14:20:00+03:00');

  expect(describeTimeZoneDifference(differenceMs)).toBeNull();
});
