import { useStore } from 'zustand';

import { isLivePin } from '@/lib/pins/records';
import type { Pin } from '@/types/pin';

import { useStores } from './useStores';

export function usePins(): readonly Pin[] {
  return useStore(useStores().pins, (state) => state.pins);
}

/** Null when the pin does not exist or is deleted. */
export function usePin(pinId: string | null): Pin | null {
  return useStore(useStores().pins, ({ records }) => {
    const record = pinId === null ? undefined : records.get(pinId);
    return isLivePin(record) ? record : null;
  });
}
