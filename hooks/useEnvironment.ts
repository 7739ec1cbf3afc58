import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useStores } from './useStores';

export function useIsOnline(): boolean {
  return useStore(useStores().environment, (state) => state.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useStores().environment, (state) => state.isForeground);
}

/** Timers, sensors and polling run only while this is true. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}

export function useIsScreenReaderEnabled(): boolean {
  return useStore(useStores().environment, (state) => state.isScreenReaderEnabled);
}
