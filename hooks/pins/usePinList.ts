import { useMemo, useState } from 'react';

import { filterPins, type PinFilter } from '@/lib/pins/search';
import { sortPins } from '@/lib/pins/sort';
import type { Pin } from '@/types/pin';

import { useCoarsePosition } from '../location/useLocation';
import { usePreference } from '../usePreference';
import { usePins } from './usePins';
import { useSearchKeyPrecomputation } from './useSearchKeyPrecomputation';

// Rows would otherwise swap under the user's thumb with every jitter of the fix.
const RESORT_DISTANCE_METERS = 25;

type PinList = {
  allPins: readonly Pin[];
  visiblePins: readonly Pin[];
  filter: PinFilter;
  setFilter: (filter: PinFilter) => void;
};

export function usePinList(): PinList {
  const allPins = usePins();
  const origin = useCoarsePosition(RESORT_DISTANCE_METERS);
  const [sortOrder] = usePreference('pinSortOrder');
  const [filter, setFilter] = useState<PinFilter>({ query: '', types: [] });
  const sortOrigin = sortOrder === 'distance' ? origin : null;
  const sortedPins = useMemo(
    () => sortPins(allPins, sortOrder, sortOrigin),
    [allPins, sortOrder, sortOrigin],
  );
  const visiblePins = useMemo(() => filterPins(sortedPins, filter), [sortedPins, filter]);
  useSearchKeyPrecomputation(allPins);
  return { allPins, visiblePins, filter, setFilter };
}
