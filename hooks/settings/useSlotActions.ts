import { useState } from 'react';

import { QUICK_NAV_LABELS } from '@/constants/labels';
import { toPoint } from '@/lib/geo';
import { selectSlotSetting } from '@/lib/quickNav/slots';
import type { Point } from '@/types/geo';
import type { Pin } from '@/types/pin';
import type { QuickNavSlot } from '@/types/quickNav';

import { useAcquirePosition } from '../location/useAcquirePosition';
import { useDefaultMode } from '../useDefaultMode';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

export type SlotActions = {
  isLocating: boolean;
  assignPin: (pin: Pin) => void;
  assignCurrentLocation: () => void;
  clearSlot: () => void;
};

/** `onAssigned` runs after the write. A failed write is reported in a toast. */
export function useSlotActions(slot: QuickNavSlot, onAssigned: () => void): SlotActions {
  const { haptics } = useServices();
  const { quickNav, toasts } = useStores();
  const [defaultMode] = useDefaultMode();
  const acquirePosition = useAcquirePosition();
  const [isLocating, setIsLocating] = useState(false);
  const label = QUICK_NAV_LABELS[slot];

  async function assignPoint(
    point: Point,
    pin: Pin | null,
    warning?: string | null,
  ): Promise<void> {
    await quickNav.setSlot(slot, { ...toPoint(point), pinId: pin?.id ?? null, defaultMode });
    haptics.playHaptic('success');
    const message = `${label} set to ${pin?.name ?? 'your location'}`;
    toasts.showToast({ message, detail: warning, tone: 'success' });
    onAssigned();
  }

  async function assignCurrentLocation(): Promise<void> {
    const previousRecord = quickNav.getState()[slot];
    setIsLocating(true);
    const position = await acquirePosition();
    setIsLocating(false);
    // The user may have picked a pin while waiting for the fix.
    const isSuperseded = quickNav.getState()[slot]?.updatedAt !== previousRecord?.updatedAt;
    if (position && !isSuperseded) await assignPoint(position.fix, null, position.warning);
  }

  async function clearSlot(): Promise<void> {
    const setting = selectSlotSetting(quickNav.getState(), slot);
    await quickNav.setSlot(slot, null);
    const undoClear = (): void => void quickNav.setSlot(slot, setting).catch(toasts.showWriteError);
    haptics.playHaptic('delete');
    toasts.showToast({
      message: `${label} cleared`,
      actions: [{ label: 'Undo', onPress: undoClear }],
    });
  }

  return {
    isLocating,
    assignPin: (pin) => void assignPoint(pin, pin).catch(toasts.showWriteError),
    assignCurrentLocation: () => void assignCurrentLocation().catch(toasts.showWriteError),
    clearSlot: () => void clearSlot().catch(toasts.showWriteError),
  };
}
