import { clamp } from 'es-toolkit';

import type { RouteOption } from '@/types/route';
import type { Arrival } from '@/types/trip';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

const MIN_TIMEOUT_MS = HOUR_MS;
const MAX_TIMEOUT_MS = 12 * HOUR_MS;
const TIMEOUT_WITHOUT_ROUTE_MS = 3 * HOUR_MS;
const MARGIN_MS = 30 * MINUTE_MS;
const MAX_ARRIVAL_AGE_MS = 15 * MINUTE_MS;

/** After this long a trip ends by itself, so that a forgotten one cannot drain the battery. */
export function getTripTimeoutMs(option: RouteOption | null): number {
  if (!option) return TIMEOUT_WITHOUT_ROUTE_MS;
  return clamp(2 * option.etaSeconds * SECOND_MS + MARGIN_MS, MIN_TIMEOUT_MS, MAX_TIMEOUT_MS);
}

/** "Save where you parked" saves the current position, so it is offered only soon after arrival. */
export function isArrivalRecent({ arrivedAtMs }: Arrival, nowMs: number): boolean {
  return nowMs - arrivedAtMs <= MAX_ARRIVAL_AGE_MS;
}
