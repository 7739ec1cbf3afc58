import { useCallback } from 'react';

import type { Pin } from '@/types/pin';

import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** The function deletes a pin and offers Undo. It resolves with whether the write succeeded. */
export function useDeletePin(): (pin: Pin) => Promise<boolean> {
  const { haptics } = useServices();
  const { pins, toasts } = useStores();
  return useCallback(
    async (pin) => {
      try {
        const deletedPins = await pins.deletePins([pin.id]);
        // A repeated gesture, or a sync, has already deleted the pin.
        if (deletedPins.length === 0) return true;
        const undoDelete = (): void => {
          pins.restorePins(deletedPins).catch(toasts.showWriteError);
        };
        haptics.playHaptic('delete');
        toasts.showToast({
          message: `Deleted ${pin.name}`,
          actions: [{ label: 'Undo', onPress: undoDelete }],
        });
        return true;
      } catch (error) {
        toasts.showWriteError(error);
        return false;
      }
    },
    [haptics, pins, toasts],
  );
}
