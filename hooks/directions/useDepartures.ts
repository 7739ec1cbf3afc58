import { useQuery } from '@tanstack/react-query';

import { SECOND_MS } from '@/lib/time';
import { selectUpcomingDepartures } from '@/lib/transit/departures';
import type { Departure } from '@/types/route';

import { useIsOnline, useIsScreenVisible } from '../useEnvironment';
import { useNow } from '../useNow';
import { useServices } from '../useServices';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const MAX_LIVE_AGE_MS = 3 * REFRESH_INTERVAL_MS;
const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

type DeparturesState = {
  /** Null until the first response. */
  departures: Departure[] | null;
  failure: 'offline' | 'failed' | null;
  isStale: boolean;
  fetchedAtMs: number;
  nowMs: number;
  refresh: () => void;
};

/** The upcoming departures of a stop, refreshed while the screen is visible. */
export function useDepartures(stopId: string): DeparturesState {
  const { routing } = useServices();
  const isOnline = useIsOnline();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const { data, dataUpdatedAt, isError, refetch } = useQuery({
    queryKey: ['departures', stopId],
    queryFn: () => routing.getDepartures(stopId),
    enabled: useIsScreenVisible(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const requestFailure = isError ? 'failed' : null;
  const failure = isOnline ? requestFailure : 'offline';

  return {
    departures: data ? selectUpcomingDepartures(data.departures, nowMs) : null,
    failure,
    isStale: failure !== null || nowMs - dataUpdatedAt > MAX_LIVE_AGE_MS,
    fetchedAtMs: dataUpdatedAt,
    nowMs,
    refresh: () => void refetch(),
  };
}
