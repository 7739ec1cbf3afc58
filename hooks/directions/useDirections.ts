import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { findDetour, selectFasterOptions } from '@/lib/routes/detour';
import { SECOND_MS, toTimestamp } from '@/lib/time';
import type { Destination } from '@/types/destination';
import type { Detour, RouteOption } from '@/types/route';
import type { TravelMode } from '@/types/travel';

import { useIsScreenVisible } from '../useEnvironment';
import { useNow } from '../useNow';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useDismissedOptions } from './useDismissedOptions';
import { type FollowedRoute, useFollowedRoute } from './useFollowedRoute';
import { useTimeZoneDifference } from './useTimeZoneDifference';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

export type Directions = Omit<FollowedRoute, 'followOption'> & {
  destination: Destination;
  mode: TravelMode;
  nowMs: number;
  /** The chosen transit departure time; null for now, which it becomes once the time has passed. */
  departAtMs: number | null;
  setDepartAtMs: (departAtMs: number | null) => void;
  /** How far the stops' clock is ahead of the phone's. Null until an itinerary has loaded. */
  timeZoneDifferenceMs: number | null;
  selectOption: (option: RouteOption) => void;
  detour: Detour | null;
  dismissDetour: () => void;
};

/** A short trip ends before its route expires, which would leave its whole ETA on the screen. */
function useRefreshOnArrival(refresh: () => void): void {
  const { trip } = useStores();
  const isVisible = useIsScreenVisible();
  const refreshRoute = useEffectEvent(refresh);
  useEffect(() => {
    if (!isVisible) return;
    return trip.subscribe(({ arrival }) => arrival && refreshRoute());
  }, [isVisible, trip]);
}

export function useDirections(destination: Destination, mode: TravelMode): Directions {
  const { haptics } = useServices();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const [chosenMs, setDepartAtMs] = useState<number | null>(null);

  const departAtMs = mode === 'transit' && chosenMs !== null && chosenMs > nowMs ? chosenMs : null;
  const query = useMemo(
    () => ({ destination, mode, departAt: departAtMs ? toTimestamp(departAtMs) : undefined }),
    [departAtMs, destination, mode],
  );
  const { followOption, ...followedRoute } = useFollowedRoute(query);
  const { selection, isStale, refresh, trip } = followedRoute;
  const [dismissedOptions, dismissOptions] = useDismissedOptions(trip);
  const timeZoneDifferenceMs = useTimeZoneDifference(selection);
  useRefreshOnArrival(refresh);

  function dismissOptionsFasterThan(option: RouteOption): void {
    if (mode !== 'drive' || !selection) return;
    dismissOptions(selectFasterOptions(selection.options, option));
  }

  return {
    ...followedRoute,
    destination,
    mode,
    nowMs,
    departAtMs,
    setDepartAtMs,
    timeZoneDifferenceMs,
    detour:
      mode === 'drive' && selection && !isStale ? findDetour(selection, dismissedOptions) : null,

    dismissDetour() {
      if (selection) dismissOptionsFasterThan(selection.selected);
    },

    selectOption(option) {
      haptics.playHaptic('selection');
      // Choosing a slower route declines the faster ones, which must not return as a detour.
      dismissOptionsFasterThan(option);
      followOption(option);
    },
  };
}
