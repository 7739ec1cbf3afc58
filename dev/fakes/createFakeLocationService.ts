import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationService } from '@/services/location/LocationService';
import type { LocationAccess, Point, PositionFix } from '@/types/geo';

export const START_POINT: Point = { lat: 60.1668, lon: 24.9403 };

const UPDATE_INTERVAL_MS = 5000;

/** Without `timestampMs` the fix is live: it repeats with the current time, as on a phone. */
type SimulatedFix = Point & { accuracyMeters?: number | null; timestampMs?: number };

type FakeLocationState = {
  access: LocationAccess;
  /** What the user answers to the permission prompt. */
  promptAnswer: LocationAccess;
  promptCount: number;
  fix: SimulatedFix | null;
  watcherCount: number;
};

export type FakeLocationService = LocationService & {
  state: StoreApi<FakeLocationState>;
  /** The app notices at its next foreground, as it does after a visit to the system settings. */
  setAccess(access: LocationAccess): void;
  setFix(fix: SimulatedFix | null): void;
};

export function createFakeLocationService(): FakeLocationService {
  const state = createStore<FakeLocationState>(() => ({
    access: 'precise',
    promptAnswer: 'precise',
    promptCount: 0,
    fix: START_POINT,
    watcherCount: 0,
  }));

  function getFix(): PositionFix | null {
    const { fix } = state.getState();
    return fix && { accuracyMeters: 6, timestampMs: Date.now(), ...fix };
  }

  return {
    state,
    setAccess: (access) => state.setState({ access }),
    setFix: (fix) => state.setState({ fix }),
    getAccess: async () => state.getState().access,
    getLastKnownFix: async () => getFix(),

    async requestAccess() {
      const { access, promptAnswer, promptCount } = state.getState();
      if (access === 'undetermined') {
        state.setState({ access: promptAnswer, promptCount: promptCount + 1 });
      }
      return state.getState().access;
    },

    async watchPosition(listener) {
      function emitFix(): void {
        const fix = getFix();
        if (fix) listener(fix);
      }
      const timer = setInterval(emitFix, UPDATE_INTERVAL_MS);
      const unsubscribe = state.subscribe(emitFix);
      state.setState(({ watcherCount }) => ({ watcherCount: watcherCount + 1 }));
      return () => {
        clearInterval(timer);
        unsubscribe();
        state.setState(({ watcherCount }) => ({ watcherCount: watcherCount - 1 }));
      };
    },
  };
}
