import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import { hasFinishedTrip } from '@/lib/arrival';
import { getTripTimeoutMs } from '@/lib/trip/timeout';
import type { Services } from '@/services/Services';
import type { PositionFix } from '@/types/geo';
import type { RouteOption } from '@/types/route';
import type { Arrival, Trip, TripPlan } from '@/types/trip';

import { createPersistedStore } from '../persistence/createPersistedStore';
import type { ReadableStore } from '../ReadableStore';
import { tripStateSchema } from './tripSchema';

type TripState = { trip: Trip | null; arrival: Arrival | null };

/** No method rejects: a trip starts and ends even when storage or background location fails. */
export type TripStore = ReadableStore<TripState> & {
  /** Restores a stored trip, and stops background location if there is none or it has expired. */
  load(): Promise<void>;
  /** Makes this store the receiver of background fixes. `load` includes it. */
  watchBackgroundFixes(): void;
  /** Replaces any active trip. */
  startTrip(plan: TripPlan, usesBackgroundLocation: boolean): Promise<void>;
  stopTrip(): Promise<void>;
  /** The first route of a trip that started without one also sets its timeout. */
  setOption(option: RouteOption): void;
  setDismissedOptions(dismissedOptions: readonly RouteOption[]): void;
  /** Ends the trip when it has timed out or one of `fixes` is an arrival. */
  checkTrip(fixes: readonly PositionFix[]): Promise<void>;
  dismissArrival(): void;
};

const IDLE_STATE: TripState = { trip: null, arrival: null };

export function createTripStore({
  backgroundLocation,
  haptics,
  storage,
}: Pick<Services, 'backgroundLocation' | 'haptics' | 'storage'>): TripStore {
  const store = createStore<TripState>(() => IDLE_STATE);
  const persistedStore = createPersistedStore<TripState>({
    storage,
    key: STORAGE_KEYS.trip,
    schema: tripStateSchema,
    initialState: IDLE_STATE,
  });
  const backgroundMutex = new Mutex();
  let restorePromise: Promise<void> | null = null;

  // After a failed read there is no trip, which also stops background location.
  function restoreState(): Promise<void> {
    restorePromise ??= persistedStore
      .load()
      .then(() => store.setState(persistedStore.getState()), noop);
    return restorePromise;
  }

  // After a failed write the state still holds until the process ends.
  function saveState(state: TripState): Promise<void> {
    store.setState(state);
    return persistedStore.update(() => state).catch(noop);
  }

  function saveTrip(trip: Trip): Promise<void> {
    return saveState({ trip, arrival: null });
  }

  // A failed start leaves the foreground fixes. A failed stop is repeated by the next fix.
  function setBackgroundUpdates(isEnabled: boolean): Promise<void> {
    const { startUpdates, stopUpdates } = backgroundLocation;
    return backgroundMutex.runExclusive(isEnabled ? startUpdates : stopUpdates).catch(noop);
  }

  async function endTrip(arrival: Arrival | null): Promise<void> {
    await saveState({ trip: null, arrival });
    await setBackgroundUpdates(false);
  }

  async function checkTrip(fixes: readonly PositionFix[]): Promise<void> {
    await restoreState();
    const { trip } = store.getState();
    if (!trip) return setBackgroundUpdates(false);
    if (Date.now() >= trip.expiresAtMs) return endTrip(null);

    if (fixes.some((fix) => hasFinishedTrip(fix, trip))) {
      const { destination, mode } = trip;
      haptics.playHaptic('success');
      await endTrip({ destination, mode, arrivedAtMs: Date.now() });
    }
  }

  function watchBackgroundFixes(): void {
    backgroundLocation.setFixHandler(checkTrip);
  }

  return {
    ...store,
    checkTrip,
    watchBackgroundFixes,
    stopTrip: () => endTrip(null),
    dismissArrival: () => void saveState({ ...store.getState(), arrival: null }),

    load() {
      watchBackgroundFixes();
      return checkTrip([]);
    },

    async startTrip(plan, usesBackgroundLocation) {
      const startedAtMs = Date.now();
      const expiresAtMs = startedAtMs + getTripTimeoutMs(plan.option);
      await saveTrip({ ...plan, startedAtMs, expiresAtMs, dismissedOptions: [] });
      await setBackgroundUpdates(usesBackgroundLocation);
    },

    setOption(option) {
      const { trip } = store.getState();
      if (!trip || trip.option === option) return;
      const expiresAtMs = trip.option ? trip.expiresAtMs : Date.now() + getTripTimeoutMs(option);
      void saveTrip({ ...trip, option, expiresAtMs });
    },
    setDismissedOptions(dismissedOptions) {
      const { trip } = store.getState();
      if (trip && trip.dismissedOptions !== dismissedOptions) {
        void saveTrip({ ...trip, dismissedOptions });
      }
    },
  };
}
