import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBufferedEmitter } from '@/lib/createBufferedEmitter';
import type { LifecycleService } from '@/services/lifecycle/LifecycleService';

export type FakeLifecycleService = LifecycleService & {
  state: StoreApi<{ isForeground: boolean; isSplashVisible: boolean }>;
  setForeground(isForeground: boolean): void;
  focusWindow(): void;
};

export function createFakeLifecycleService(): FakeLifecycleService {
  const state = createStore(() => ({ isForeground: true, isSplashVisible: true }));
  const focusEvents = createBufferedEmitter<void>();
  return {
    state,
    setForeground: (isForeground) => state.setState({ isForeground }),
    focusWindow: focusEvents.emit,
    watchWindowFocus: focusEvents.subscribe,
    hideSplashScreen: () => state.setState({ isSplashVisible: false }),
    watchForeground(listener) {
      listener(state.getState().isForeground);
      return state.subscribe(({ isForeground }) => listener(isForeground));
    },
  };
}
