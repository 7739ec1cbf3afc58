import { findLivePin } from '@/lib/pins/records';
import { selectDefaultMode, selectSlotSettings, toSlotDestination } from '@/lib/quickNav/slots';
import type { Destination } from '@/types/destination';
import type { QuickNavSlot } from '@/types/quickNav';
import type { TravelMode } from '@/types/travel';

import type { Stores } from '../createStores';

type SlotQuery = { slot: QuickNavSlot; destination: Destination; mode: TravelMode };

/** The route queries of the Home and Work slots that are set. */
export function selectSlotQueries({
  pins,
  quickNav,
}: Pick<Stores, 'pins' | 'quickNav'>): SlotQuery[] {
  return selectSlotSettings(quickNav.getState()).map((setting) => ({
    slot: setting.slot,
    destination: toSlotDestination(setting, findLivePin(pins.getState().records, setting.pinId)),
    mode: selectDefaultMode(quickNav.getState(), setting.defaultMode),
  }));
}
