import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { formatDistance } from '@/lib/format/distance';
import { getDistanceMeters } from '@/lib/geo';
import type { LocationAccess, Point, PositionFix } from '@/types/geo';

import { useIsScreenVisible } from '../useEnvironment';
import { usePreference } from '../usePreference';
import { useStores } from '../useStores';

export function useLocationAccess(): LocationAccess {
  return useStore(useStores().location, (state) => state.access);
}

/** Keeps position updates running while the calling screen is visible. */
export function useLocationUpdates(): void {
  const { location } = useStores();
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? location.retainUpdates() : undefined), [isVisible, location]);
}

/** Re-renders on every fix. */
export function usePositionFix(): PositionFix | null {
  return useStore(useStores().location, (state) => state.fix);
}

/** A position that changes only after the device has moved `thresholdMeters` from it. */
export function useCoarsePosition(thresholdMeters: number): Point | null {
  const { location } = useStores();
  const [position, setPosition] = useState<Point | null>(location.getState().fix);

  useEffect(() => {
    function updatePosition(): void {
      const { fix } = location.getState();
      const hasMoved =
        fix && position ? getDistanceMeters(position, fix) >= thresholdMeters : fix !== position;
      if (hasMoved) setPosition(fix);
    }
    updatePosition();
    return location.subscribe(updatePosition);
  }, [location, position, thresholdMeters]);

  return position;
}

/** The formatted distance to `point`, or null without a fix. Re-renders when the text changes. */
export function useDistanceText(point: Point): string | null {
  const [unitSystem] = usePreference('unitSystem');
  return useStore(
    useStores().location,
    ({ fix }) => fix && formatDistance(getDistanceMeters(fix, point), unitSystem),
  );
}
