import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { isFixFresh } from '@/lib/fixQuality';
import { isDefinitiveFailure } from '@/lib/routes/failures';
import { buildRouteResult, isRouteExpired } from '@/lib/routes/staleness';
import { SECOND_MS } from '@/lib/time';
import { toRouteFailure } from '@/stores/routes/routeErrors';
import type { RouteQuery, RouteResult } from '@/types/route';

import { useCoarsePosition } from '../location/useLocation';
import { useIsForeground, useIsOnline } from '../useEnvironment';
import { useNow } from '../useNow';
import { useStores } from '../useStores';

const STALENESS_CHECK_INTERVAL_MS = 15 * SECOND_MS;
const POSITION_THRESHOLD_METERS = 25;

type Options = {
  refreshIntervalMs?: number;
  /** False reads the cache and makes no request. */
  isEnabled?: boolean;
  followedGeometry?: string;
};

/** The route is loading while both `route` and `failure` are null. */
export type RouteState = RouteResult & {
  /** Stale for a reason other than a failed refresh. */
  isExpired: boolean;
  isFetching: boolean;
  refresh: () => void;
};

/**
 * Returns a cached route on the first render. While the screen is visible, it requests the route
 * on foreground, on reconnect, when it expires and every `refreshIntervalMs`.
 */
export function useCachedRoute(
  query: RouteQuery,
  { refreshIntervalMs, isEnabled = true, followedGeometry }: Options = {},
): RouteState {
  const { location, routes } = useStores();
  const isActive = useIsFocused() && isEnabled;
  const isPolling = useIsForeground() && isActive;
  const isOnline = useIsOnline();
  const position = useCoarsePosition(POSITION_THRESHOLD_METERS);
  const nowMs = useNow(STALENESS_CHECK_INTERVAL_MS);
  const hasFreshFix = useStore(location, ({ fix }) => fix !== null && isFixFresh(fix, nowMs));

  const {
    data: route = null,
    error,
    isFetching,
    refetch,
  } = useQuery({
    ...routes.buildQueryOptions(query, { followedGeometry }),
    enabled: isActive,
    refetchInterval: isPolling && refreshIntervalMs,
    refetchOnReconnect: isPolling && 'always',
    refetchOnWindowFocus: 'always',
  });

  const latestFailure = toRouteFailure(error, isOnline);
  // The server's answer that no route exists stays on screen until it gives another.
  const isLoading = isFetching && !route && !isDefinitiveFailure(latestFailure);
  const failure = isLoading ? null : latestFailure;
  const isExpired = route !== null && isRouteExpired(route, position, nowMs);
  const needsRequest = isPolling && (failure === 'no_location' ? hasFreshFix : isExpired);

  useEffect(() => {
    if (needsRequest) void refetch({ cancelRefetch: false });
  }, [needsRequest, refetch]);

  return {
    ...buildRouteResult(route, failure, position, nowMs),
    isExpired,
    isFetching,
    refresh: () => void refetch(),
  };
}
