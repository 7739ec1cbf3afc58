import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDuration } from '../format/duration';
import { MINUTE_MS, SECOND_MS, toTimestamp } from '../time';

// A transit timestamp carries the stop's UTC offset, so its own digits are the stop's local time.

function getUtcOffsetMs(timestamp: string): number {
  return Date.parse(timestamp.replace(/[+-]\d\d:\d\d$/, 'Z')) - Date.parse(timestamp);
}

function parseCalendarDay(timestamp: string): Date {
  return parseISO(timestamp.slice(0, 10));
}

export function formatStopClockTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

/** "tomorrow" or "11 Jan"; null when it is today at the stop. */
export function formatStopDay(timestamp: string, nowMs: number): string | null {
  const day = parseCalendarDay(timestamp);
  const today = parseCalendarDay(toTimestamp(nowMs + getUtcOffsetMs(timestamp)));
  const dayCount = differenceInCalendarDays(day, today);
  if (dayCount === 0) return null;
  return dayCount === 1 ? 'tomorrow' : format(day, 'd MMM');
}

/** "09:45", or "tomorrow 00:35". */
export function formatStopTime(timestamp: string, nowMs: number): string {
  const day = formatStopDay(timestamp, nowMs);
  const clockTime = formatStopClockTime(timestamp);
  return day ? `${day} ${clockTime}` : clockTime;
}

/** How far the stop's clock is ahead of the phone's at `timestamp`. */
export function getTimeZoneDifferenceMs(timestamp: string): number {
  const phoneOffsetMs = -new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
  return getUtcOffsetMs(timestamp) - phoneOffsetMs;
}

/** Null when the stop and the phone have the same UTC offset. */
export function describeTimeZoneDifference(differenceMs: number): string | null {
  if (differenceMs === 0) return null;
  const duration = formatDuration(Math.abs(differenceMs) / SECOND_MS);
  return `Local times, ${duration} ${differenceMs > 0 ? 'ahead of' : 'behind'} your phone`;
}
