import {
  describeDepartureStatus,
  getCountdownMinutes,
  selectUpcomingDepartures,
} from '@/lib/transit/departures';

import { buildDeparture } from '../../support/routeBuilders';

const buildTimestamp = (clockTime: string) => `2027-01-09T${clockTime}:00+02:00`;
const parseClockTime = (clockTime: string) => Date.parse(buildTimestamp(clockTime));

it.each([
  ['00:35', 15],
  ['01:19', 59],
  ['01:20', null],
])('counts down to %s at 00:20 as %s minutes', (clockTime, expectedMinutes) => {
  const departure = buildDeparture({ scheduledAt: buildTimestamp(clockTime) });

  expect(getCountdownMinutes(departure, parseClockTime('00:20'))).toBe(expectedMinutes);
});

it('lists 08:12 first at 08:05 and drops 08:02', () => {
  const departed = buildDeparture({ scheduledAt: buildTimestamp('08:02') });
  const upcoming = buildDeparture({ scheduledAt: buildTimestamp('08:12') });

  expect(selectUpcomingDepartures([departed, upcoming], parseClockTime('08:05'))).toEqual([
    upcoming,
  ]);
});

it('orders a late departure by its expected time', () => {
  const late = buildDeparture({
    scheduledAt: buildTimestamp('08:02'),
    expectedAt: buildTimestamp('08:15'),
  });
  const onTime = buildDeparture({ scheduledAt: buildTimestamp('08:12') });

  expect(selectUpcomingDepartures([late, onTime], parseClockTime('08:05'))).toEqual([onTime, late]);
});

it.each([
  [{}, 'Scheduled'],
  [{ isCancelled: true }, 'Cancelled'],
  [{ expectedAt: buildTimestamp('09:45') }, 'Live · on time'],
  [{ expectedAt: buildTimestamp('09:47') }, 'Live · 2 min late'],
  [{ expectedAt: buildTimestamp('09:44') }, 'Live · 1 min early'],
])('describes the 09:45 departure with %j as "%s"', (overrides, expectedText) => {
  expect(describeDepartureStatus(buildDeparture(overrides), false).text).toBe(expectedText);
});
