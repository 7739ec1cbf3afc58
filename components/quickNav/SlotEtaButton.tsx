import type { ReactElement } from 'react';

import { useCachedRoute } from '@/hooks/directions/useCachedRoute';
import { useDefaultMode } from '@/hooks/useDefaultMode';
import { useNow } from '@/hooks/useNow';
import { buildQuickNavReadout } from '@/lib/quickNav/readout';
import { MINUTE_MS } from '@/lib/time';
import type { Destination } from '@/types/destination';
import type { QuickNavSlot } from '@/types/quickNav';
import type { TravelMode } from '@/types/travel';

import { QuickNavButton } from './QuickNavButton';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

type Props = {
  slot: QuickNavSlot;
  destination: Destination;
  onGo: (destination: Destination, mode: TravelMode) => void;
};

/** Its route is in the cache that Directions reads, so Directions opens with nothing to load. */
export function SlotEtaButton({ slot, destination, onGo }: Props): ReactElement {
  const [mode] = useDefaultMode();
  const result = useCachedRoute({ destination, mode }, { refreshIntervalMs: REFRESH_INTERVAL_MS });
  const readout = buildQuickNavReadout(result, useNow(MINUTE_MS));
  return <QuickNavButton slot={slot} readout={readout} onPress={() => onGo(destination, mode)} />;
}
