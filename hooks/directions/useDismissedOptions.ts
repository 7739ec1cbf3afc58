import { union } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { RouteOption } from '@/types/route';
import type { Trip } from '@/types/trip';

import { useStores } from '../useStores';

/** The declined detours and a function that adds to them. `trip` keeps them past an unmount. */
export function useDismissedOptions(
  trip: Trip | null,
): [readonly RouteOption[], (options: readonly RouteOption[]) => void] {
  const { trip: tripStore } = useStores();
  const [dismissedOptions, setDismissedOptions] = useState(trip?.dismissedOptions ?? []);
  const hasTrip = trip !== null;

  useEffect(() => {
    if (hasTrip) tripStore.setDismissedOptions(dismissedOptions);
  }, [dismissedOptions, hasTrip, tripStore]);

  return [dismissedOptions, (options) => setDismissedOptions(union(dismissedOptions, options))];
}
