import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  BackgroundFixHandler,
  BackgroundLocationService,
} from '@/services/backgroundLocation/BackgroundLocationService';
import type { Point } from '@/types/geo';

export type FakeBackgroundLocationService = BackgroundLocationService & {
  state: StoreApi<{ isRunning: boolean }>;
  /** Delivers a fix only while updates are running. */
  emitFix(point: Point, accuracyMeters?: number): Promise<void>;
};

export function createFakeBackgroundLocationService(): FakeBackgroundLocationService {
  const state = createStore(() => ({ isRunning: false }));
  let handleFixes: BackgroundFixHandler | null = null;

  return {
    state,
    startUpdates: async () => state.setState({ isRunning: true }),
    stopUpdates: async () => state.setState({ isRunning: false }),

    setFixHandler(handler) {
      handleFixes = handler;
    },

    async emitFix({ lat, lon }, accuracyMeters = 6) {
      if (!state.getState().isRunning) return;
      await handleFixes?.([{ lat, lon, accuracyMeters, timestampMs: Date.now() }]);
    },
  };
}
