import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectivityService } from '@/services/connectivity/ConnectivityService';

export type FakeConnectivityService = ConnectivityService & {
  state: StoreApi<{ isOnline: boolean }>;
  setOnline(isOnline: boolean): void;
};

export function createFakeConnectivityService(): FakeConnectivityService {
  const state = createStore(() => ({ isOnline: true }));
  return {
    state,
    setOnline: (isOnline) => state.setState({ isOnline }),
    watchOnline(listener) {
      listener(state.getState().isOnline);
      return state.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}
