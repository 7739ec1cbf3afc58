import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { HOUR_MS, MINUTE_MS } from '../time';

/** "09:41" in the device's time zone. */
export function formatClockTime(epochMs: number): string {
  return format(epochMs, 'HH:mm');
}

export function formatDate(epochMs: number): string {
  return format(epochMs, 'd MMM yyyy');
}

/** "as of 09:24", with the date when it is not today. */
export function formatAsOf(epochMs: number, nowMs: number): string {
  return `as of ${format(epochMs, isSameDay(epochMs, nowMs) ? 'HH:mm' : 'd MMM HH:mm')}`;
}

/** "just now", "42 min ago", "2 h ago", "yesterday", "3 Jan" or "12 Dec 2026". */
export function formatAge(epochMs: number, nowMs: number): string {
  const ageMs = nowMs - epochMs;
  const dayCount = differenceInCalendarDays(nowMs, epochMs);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (dayCount === 0 || ageMs < 12 * HOUR_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  if (dayCount === 1) return 'yesterday';
  return isSameYear(epochMs, nowMs) ? format(epochMs, 'd MMM') : formatDate(epochMs);
}
