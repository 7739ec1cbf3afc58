import { useState } from 'react';

import { getItineraryTimes } from '@/lib/transit/itinerary';
import { getTimeZoneDifferenceMs } from '@/lib/transit/time';
import type { RouteSelection } from '@/types/route';

/** Keeps the latest itinerary's difference while another departure time loads or has no route. */
export function useTimeZoneDifference(selection: RouteSelection | null): number | null {
  const [latestDifferenceMs, setLatestDifferenceMs] = useState<number | null>(null);
  const times = selection && getItineraryTimes(selection.selected);
  const differenceMs = times ? getTimeZoneDifferenceMs(times.departAt) : latestDifferenceMs;
  if (differenceMs !== latestDifferenceMs) setLatestDifferenceMs(differenceMs);
  return differenceMs;
}
