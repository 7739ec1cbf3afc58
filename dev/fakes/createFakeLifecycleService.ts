import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LifecycleService } from '@/services/lifecycle/LifecycleService';

export type FakeLifecycleService = LifecycleService & {
  state: StoreApi<{ isForeground: boolean; isSplashVisible: boolean }>;
  setForeground(isForeground: boolean): void;
};

export function createFakeLifecycleService(): FakeLifecycleService {
  const state = createStore(() => ({ isForeground: true, isSplashVisible: true }));
  return {
    state,
    setForeground: (isForeground) => state.setState({ isForeground }),
    hideSplashScreen: () => state.setState({ isSplashVisible: false }),
    watchForeground(listener) {
      listener(state.getState().isForeground);
      return state.subscribe(({ isForeground }) => listener(isForeground));
    },
  };
}
