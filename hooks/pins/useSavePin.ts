import { createPin } from '@/lib/pins/records';
import type { Pin, PinEdit } from '@/types/pin';

import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** The function resolves after the write, and never waits for the address lookup. */
export function useSavePin(): (edit: PinEdit, address: string | null) => Promise<Pin> {
  const { device, haptics } = useServices();
  const { addresses, pins, toasts } = useStores();
  return async (edit, address) => {
    const pin = createPin(device.createUuid(), edit, address, Date.now());
    await pins.addPins([pin]);
    haptics.playHaptic('success');
    addresses.completeNewPin(pin).catch(toasts.showWriteError);
    return pin;
  };
}
