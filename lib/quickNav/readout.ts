import type { RouteFailure, RouteResult } from '@/types/route';

import { formatAsOf } from '../format/date';
import { summarizeRouteFailure } from '../routes/failures';
import { formatArrivalTime } from '../routes/summary';
import { formatTrafficDelay } from '../routes/traffic';

export type QuickNavReadout = {
  etaSeconds: number | null;
  isStale: boolean;
  /** Such as "+4 min traffic". It precedes `detail`. */
  delayText: string | null;
  detail: string;
};

export function buildFailureReadout(failure: RouteFailure): QuickNavReadout {
  return {
    etaSeconds: null,
    isStale: false,
    delayText: null,
    detail: summarizeRouteFailure(failure),
  };
}

/** Null while the first route is loading. */
export function buildQuickNavReadout(
  { route, failure, isStale }: RouteResult,

  nowMs: number,
): QuickNavReadout | null {
  if (!route) return failure && buildFailureReadout(failure);
  const { etaSeconds } = route.response;
  if (isStale) {
    return { etaSeconds, isStale, delayText: null, detail: formatAsOf(route.fetchedAtMs, nowMs) };
  }
  const delayText = formatTrafficDelay(route.response);
  const arrival = formatArrivalTime(route.response, nowMs);
  return { etaSeconds, isStale, delayText, detail: delayText ? arrival : `Arrive ${arrival}` };
}
