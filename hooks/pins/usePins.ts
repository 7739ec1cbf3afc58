import { useStore } from 'zustand';

import { findLivePin } from '@/lib/pins/records';
import type { Pin } from '@/types/pin';

import { useStores } from '../useStores';

export function usePins(): readonly Pin[] {
  return useStore(useStores().pins, (state) => state.pins);
}

/** Null when the pin does not exist or is deleted. */
export function usePin(pinId: string | null): Pin | null {
  return useStore(useStores().pins, ({ records }) => findLivePin(records, pinId));
}
