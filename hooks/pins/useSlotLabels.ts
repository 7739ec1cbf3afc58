import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { QUICK_NAV_LABELS } from '@/constants/labels';
import { selectSlotSettings } from '@/lib/quickNav/slots';

import { useStores } from '../useStores';

/** "Home" and "Work", for the slots that refer to the pin. */
export function useSlotLabels(pinId: string): string[] {
  return useStore(
    useStores().quickNav,
    useShallow((records) =>
      selectSlotSettings(records)
        .filter((setting) => setting.pinId === pinId)
        .map(({ slot }) => QUICK_NAV_LABELS[slot]),
    ),
  );
}
