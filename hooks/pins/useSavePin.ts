import { createPin } from '@/lib/pins/records';
import type { Pin, PinEdit } from '@/types/pin';

import { useServices } from '../useServices';
import { useStores } from '../useStores';

type SavePin = (edit: PinEdit, address: string | null, pinId?: string) => Promise<Pin>;

/** The function resolves after the write, and never waits for the address lookup. */
export function useSavePin(): SavePin {
  const { device, haptics } = useServices();
  const { addresses, pins } = useStores();
  return async (edit, address, pinId = device.createUuid()) => {
    const pin = createPin(pinId, edit, address, Date.now());
    await pins.addPins([pin]);
    haptics.playHaptic('success');
    if (address === null) void addresses.fillPinAddress(pin);
    return pin;
  };
}
