import { useStore } from 'zustand';

import { formatCoordinates } from '@/lib/format/coordinates';
import { selectSlotSetting } from '@/lib/quickNav/slots';
import type { Pin } from '@/types/pin';
import type { QuickNavSetting, QuickNavSlot } from '@/types/quickNav';

import { useAddress } from '../pins/useAddresses';
import { usePin } from '../pins/usePins';
import { useStores } from '../useStores';

/** `pin` is null for a slot that was set from the current location, or whose pin is deleted. */
type SlotState = { setting: QuickNavSetting | null; pin: Pin | null };

export function useQuickNavSlot(slot: QuickNavSlot): SlotState {
  const setting = useStore(useStores().quickNav, (records) => selectSlotSetting(records, slot));
  return { setting, pin: usePin(setting?.pinId ?? null) };
}

/** The pin's name, else the address, else the coordinates. Null for an unset slot. */
export function useSlotDescription(slot: QuickNavSlot): string | null {
  const { setting, pin } = useQuickNavSlot(slot);
  const { address } = useAddress(pin ? null : setting);
  return setting && (pin?.name ?? address ?? formatCoordinates(setting));
}
