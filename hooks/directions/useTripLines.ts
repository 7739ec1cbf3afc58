import { useMemo } from 'react';
import { useStore } from 'zustand';

import { buildRouteLines } from '@/lib/routes/mapLines';
import { buildFixedSelection } from '@/lib/routes/selection';
import type { MapLine } from '@/types/map';

import { useStores } from '../useStores';
import { useTheme } from '../useTheme';

/** The active trip's route; empty without one. */
export function useTripLines(): MapLine[] {
  const { colors } = useTheme();
  const option = useStore(useStores().trip, ({ trip }) => trip?.option);
  return useMemo(
    () => (option ? buildRouteLines(buildFixedSelection(option), colors) : []),
    [colors, option],
  );
}
