import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HeadingService } from '@/services/heading/HeadingService';

export const FAKE_SENSOR_STATUSES = ['calibrated', 'uncalibrated', 'missing'] as const;

type FakeHeadingState = { degrees: number; sensorStatus: (typeof FAKE_SENSOR_STATUSES)[number] };

export type FakeHeadingService = HeadingService & {
  state: StoreApi<FakeHeadingState>;
  getWatcherCount(): number;
};

export function createFakeHeadingService(): FakeHeadingService {
  const state = createStore<FakeHeadingState>(() => ({ degrees: 0, sensorStatus: 'calibrated' }));
  let watcherCount = 0;

  return {
    state,
    getWatcherCount: () => watcherCount,
    watchHeading(listener) {
      function emitHeading({ degrees, sensorStatus }: FakeHeadingState): void {
        if (sensorStatus === 'missing') return;
        listener({ degrees, needsCalibration: sensorStatus === 'uncalibrated' });
      }
      const unsubscribe = state.subscribe(emitHeading);
      emitHeading(state.getState());
      watcherCount += 1;
      return () => {
        unsubscribe();
        watcherCount -= 1;
      };
    },
  };
}
