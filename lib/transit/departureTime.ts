import { add } from 'date-fns/add';
import { formatISO } from 'date-fns/formatISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { formatStopDay } from './time';

export const MINUTE_STEP = 5;

export type TimeUnit = 'days' | 'hours' | 'minutes';

export function getEarliestDepartureMs(nowMs: number): number {
  return roundToNearestMinutes(nowMs + 1, {
    nearestTo: MINUTE_STEP,
    roundingMethod: 'ceil',
  }).getTime();
}

/** A step of one day keeps the clock time across a clock change. The result is never in the past. */
export function shiftDepartureTime(
  departAtMs: number,
  unit: TimeUnit,
  direction: 1 | -1,
  nowMs: number,
): number {
  const amount = direction * (unit === 'minutes' ? MINUTE_STEP : 1);
  return Math.max(add(departAtMs, { [unit]: amount }).getTime(), getEarliestDepartureMs(nowMs));
}

/** "today", "tomorrow" or "11 Jan", in the device's time zone. */
export function formatDepartureDay(departAtMs: number, nowMs: number): string {
  return formatStopDay(formatISO(departAtMs), nowMs) ?? 'today';
}
