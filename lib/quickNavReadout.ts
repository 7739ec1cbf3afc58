import type { CachedRoute, RouteFailure, RouteResult } from '@/types/route';
import type { TravelMode } from '@/types/travel';

import { formatAsOf, formatClockTime } from './format/date';
import { formatTrafficDelay } from './routes/traffic';
import { SECOND_MS } from './time';

/** Each fits half the width of a small phone. Directions gives the full explanation. */
const FAILURE_SUMMARIES: Record<RouteFailure, string> = {
  offline: "You're offline",
  timeout: 'Slow connection',
  unavailable: 'Server unavailable',
  refused: "Couldn't load",
  outside_coverage: 'No routes here',
  no_route: 'No route found',
  no_transit_data: 'No timetable here',
  no_transit_route: 'No transit route',
  no_location: 'Needs location',
};

export type QuickNavReadout = {
  etaSeconds: number | null;
  isStale: boolean;
  /** Such as "+4 min traffic". It precedes `detail`. */
  delayText: string | null;
  detail: string;
};

function formatArrivalTime(route: CachedRoute, mode: TravelMode, nowMs: number): string {
  // A timetable fixes the arrival; a drive or a walk starts whenever the user does.
  const departAtMs = mode === 'transit' ? route.fetchedAtMs : nowMs;
  return formatClockTime(departAtMs + route.response.etaSeconds * SECOND_MS);
}

export function buildFailureReadout(failure: RouteFailure): QuickNavReadout {
  return { etaSeconds: null, isStale: false, delayText: null, detail: FAILURE_SUMMARIES[failure] };
}

/** Null while the first route is loading. */
export function buildQuickNavReadout(
  { route, failure, isStale }: RouteResult,
  mode: TravelMode,
  nowMs: number,
): QuickNavReadout | null {
  if (!route) return failure && buildFailureReadout(failure);
  const { etaSeconds } = route.response;
  if (isStale) {
    return { etaSeconds, isStale, delayText: null, detail: formatAsOf(route.fetchedAtMs, nowMs) };
  }
  const delayText = formatTrafficDelay(route.response);
  const arrival = formatArrivalTime(route, mode, nowMs);
  return { etaSeconds, isStale, delayText, detail: delayText ? arrival : `Arrive ${arrival}` };
}
