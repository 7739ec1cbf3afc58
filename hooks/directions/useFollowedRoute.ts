import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { isSamePoint } from '@/lib/geo';
import { buildFixedSelection, resolveSelection } from '@/lib/routes/selection';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { isOffRoute } from '@/lib/trip/progress';
import type { RouteOption, RouteQuery, RouteSelection } from '@/types/route';
import type { Trip } from '@/types/trip';

import { useCoarsePosition } from '../location/useLocation';
import { useStores } from '../useStores';
import { type RouteState, useCachedRoute } from './useCachedRoute';

const REFRESH_INTERVALS_MS = { drive: 2 * MINUTE_MS, transit: MINUTE_MS, walk: 5 * MINUTE_MS };
const OFF_ROUTE_REFRESH_INTERVAL_MS = 10 * SECOND_MS;
const POSITION_THRESHOLD_METERS = 25;

export type FollowedRoute = RouteState & {
  selection: RouteSelection | null;
  /** The active trip, if it has the query's destination and mode. */
  trip: Trip | null;
  followOption: (option: RouteOption) => void;
};

/** A self-refreshing route that stays on the option being followed. `query` must be memoized. */
export function useFollowedRoute(query: RouteQuery): FollowedRoute {
  const { trip: tripStore } = useStores();
  const trip = useStore(tripStore, ({ trip }) =>
    trip?.mode === query.mode && isSamePoint(trip.destination, query.destination) ? trip : null,
  );
  const tripOption = trip?.option ?? null;
  const [choice, setChoice] = useState<{ query: RouteQuery; option: RouteOption } | null>(null);
  const followedOption = tripOption ?? (choice?.query === query ? choice.option : null);

  const position = useCoarsePosition(POSITION_THRESHOLD_METERS);
  const needsReroute = useMemo(
    () => tripOption !== null && position !== null && isOffRoute(tripOption, position),
    [position, tripOption],
  );
  // A new search from inside a vehicle would replace the itinerary that the traveller is riding.
  const startedItinerary = query.mode === 'transit' ? tripOption : null;
  const state = useCachedRoute(query, {
    isEnabled: !startedItinerary,
    followedGeometry: followedOption?.geometry,
    refreshIntervalMs: needsReroute
      ? OFF_ROUTE_REFRESH_INTERVAL_MS
      : REFRESH_INTERVALS_MS[query.mode],
  });

  const selection = useMemo(() => {
    if (startedItinerary) return buildFixedSelection(startedItinerary);
    return state.route && resolveSelection(state.route, followedOption);
  }, [followedOption, startedItinerary, state.route]);

  // An option from an outdated cache entry is shown but not followed: the best may have changed.
  const currentOption =
    selection && !state.isStale && !state.isFetching ? selection.selected : null;
  if (currentOption && (choice?.option !== currentOption || choice.query !== query)) {
    setChoice({ query, option: currentOption });
  }
  const hasTrip = trip !== null;
  useEffect(() => {
    if (hasTrip && currentOption) tripStore.setOption(currentOption);
  }, [currentOption, hasTrip, tripStore]);

  function followOption(option: RouteOption): void {
    setChoice({ query, option });
    if (hasTrip) tripStore.setOption(option);
  }

  return {
    ...state,
    ...(startedItinerary && { failure: null, isStale: false }),
    selection,
    trip,
    followOption,
  };
}
