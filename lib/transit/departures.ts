import { sortBy } from 'es-toolkit';

import type { Departure, StatusText } from '@/types/route';

import { formatDuration } from '../format/duration';
import { MINUTE_MS, SECOND_MS } from '../time';

const ON_TIME_TOLERANCE_SECONDS = 60;
const MAX_COUNTDOWN_MINUTES = 59;

export function getDepartureTime({ expectedAt, scheduledAt }: Departure): string {
  return expectedAt ?? scheduledAt;
}

function getDepartureMs(departure: Departure): number {
  return Date.parse(getDepartureTime(departure));
}

/** The departures that have not left, earliest first. */
export function selectUpcomingDepartures(
  departures: readonly Departure[],
  nowMs: number,
): Departure[] {
  const upcoming = departures.filter((departure) => getDepartureMs(departure) >= nowMs);
  return sortBy(upcoming, [getDepartureMs]);
}

/** Rounded down, so that it never overstates the time left. Null from one hour on. */
export function getCountdownMinutes(departure: Departure, nowMs: number): number | null {
  const minutes = Math.floor((getDepartureMs(departure) - nowMs) / MINUTE_MS);
  return minutes <= MAX_COUNTDOWN_MINUTES ? minutes : null;
}

export function describeDelay(delaySeconds: number): StatusText {
  const magnitudeSeconds = Math.abs(delaySeconds);
  if (magnitudeSeconds < ON_TIME_TOLERANCE_SECONDS) return { text: 'on time', color: 'success' };
  const direction = delaySeconds > 0 ? 'late' : 'early';
  return { text: `${formatDuration(magnitudeSeconds)} ${direction}`, color: 'warning' };
}

/** A prediction from a stale response is no longer called live. */
export function describeDepartureStatus(
  { expectedAt, scheduledAt, isCancelled }: Departure,
  isStale: boolean,
): StatusText {
  if (isCancelled) return { text: 'Cancelled', color: 'error' };
  if (!expectedAt) return { text: 'Scheduled', color: 'textSecondary' };
  if (isStale) return { text: 'Estimated', color: 'textSecondary' };
  const { text, color } = describeDelay(
    (Date.parse(expectedAt) - Date.parse(scheduledAt)) / SECOND_MS,
  );
  return { text: `Live · ${text}`, color };
}
