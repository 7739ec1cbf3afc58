import { useEffect, useRef, useState } from 'react';

import { isAtDestination } from '@/lib/compass';
import type { Point, PositionFix } from '@/types/geo';

import { useServices } from '../useServices';

/** Whether the user is at `destination`. Plays a haptic for the first arrival only. */
export function useCompassArrival(
  fix: PositionFix | null,
  destination: Point,
  nowMs: number,
): boolean {
  const { haptics } = useServices();
  const hasPlayedHaptic = useRef(false);
  const [wasAtDestination, setWasAtDestination] = useState(false);
  const hasArrived = isAtDestination(fix, destination, wasAtDestination, nowMs);
  if (hasArrived !== wasAtDestination) setWasAtDestination(hasArrived);

  useEffect(() => {
    if (!hasArrived || hasPlayedHaptic.current) return;
    hasPlayedHaptic.current = true;
    haptics.playHaptic('success');
  }, [haptics, hasArrived]);

  return hasArrived;
}
