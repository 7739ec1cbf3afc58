import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { FIX_TIMEOUT_MS, isFixAccurate } from '@/lib/fixQuality';
import { canLocate } from '@/lib/locationAccess';
import { SECOND_MS } from '@/lib/time';
import type { LocationService } from '@/services/location/LocationService';
import type { LocationAccess, PositionFix } from '@/types/geo';
import type { Unsubscribe } from '@/types/subscription';

import type { EnvironmentStore } from './createEnvironmentStore';
import type { ReadableStore } from './ReadableStore';

// Stricter than the warning threshold: a driver covers hundreds of metres in a minute.
const MAX_ACQUIRED_FIX_AGE_MS = 10 * SECOND_MS;

type LocationState = {
  access: LocationAccess;
  /** The latest fix, of any age. Null without access. */
  fix: PositionFix | null;
};

/** No method rejects: after a failed permission call, `access` stays as it was. */
export type LocationStore = ReadableStore<LocationState> & {
  refreshAccess(): Promise<void>;
  requestAccess(): Promise<void>;
  /** Keeps the one shared position subscription open while the app is in the foreground. */
  retainUpdates(): Unsubscribe;
  /**
   * Resolves with the first current, accurate fix, or after `timeoutMs` with the latest fix of
   * any quality. Callers show `describeFixWarning` for the result.
   */
  acquireFix(timeoutMs?: number): Promise<PositionFix | null>;
};

export function createLocationStore(
  location: LocationService,
  environment: EnvironmentStore,
): LocationStore {
  const store = createStore<LocationState>(() => ({ access: 'undetermined', fix: null }));
  const mutex = new Mutex();
  let retainCount = 0;
  let stopWatching: Unsubscribe | null = null;

  function setFix(fix: PositionFix): void {
    if (canLocate(store.getState().access)) store.setState({ fix });
  }

  async function startWatching(): Promise<void> {
    try {
      stopWatching = await location.watchPosition(setFix);
      const lastKnownFix = await location.getLastKnownFix();
      // Another app, such as the maps app during a drive, may have obtained a later fix.
      const latestFixMs = store.getState().fix?.timestampMs ?? 0;
      if (lastKnownFix && lastKnownFix.timestampMs > latestFixMs) setFix(lastKnownFix);
    } catch {
      // Both calls reject when location was switched off after the last access check.
      store.setState({ access: 'disabled', fix: null });
    }
  }

  function updateSubscription(): Promise<void> {
    return mutex.runExclusive(async () => {
      const isNeeded =
        retainCount > 0 &&
        environment.getState().isForeground &&
        canLocate(store.getState().access);
      if (isNeeded && !stopWatching) await startWatching();
      if (!isNeeded) {
        stopWatching?.();
        stopWatching = null;
      }
    });
  }

  async function updateAccess(pendingAccess: Promise<LocationAccess>): Promise<void> {
    const access = await pendingAccess.catch(() => store.getState().access);
    store.setState(({ fix }) => ({ access, fix: canLocate(access) ? fix : null }));
    void updateSubscription();
  }

  function refreshAccess(): Promise<void> {
    return updateAccess(location.getAccess());
  }

  function retainUpdates(): Unsubscribe {
    retainCount += 1;
    void updateSubscription();
    return () => {
      retainCount -= 1;
      void updateSubscription();
    };
  }

  function acquireFix(timeoutMs = FIX_TIMEOUT_MS): Promise<PositionFix | null> {
    return new Promise((resolve) => {
      const releaseUpdates = retainUpdates();
      const timer = setTimeout(resolveLatestFix, timeoutMs);
      const unsubscribe = store.subscribe(checkState);

      function resolveLatestFix(): void {
        clearTimeout(timer);
        unsubscribe();
        releaseUpdates();
        resolve(store.getState().fix);
      }

      function checkState({ access, fix }: LocationState): void {
        const isCurrent = fix !== null && Date.now() - fix.timestampMs <= MAX_ACQUIRED_FIX_AGE_MS;
        const isFinal = isCurrent && (isFixAccurate(fix) || access === 'approximate');
        if (isFinal || !canLocate(access)) resolveLatestFix();
      }

      checkState(store.getState());
    });
  }

  // The user may have changed the permission in the system settings.
  environment.subscribe((state, previousState) => {
    if (state.isForeground === previousState.isForeground) return;
    void (state.isForeground ? refreshAccess() : updateSubscription());
  });

  return {
    ...store,
    refreshAccess,
    requestAccess: () => updateAccess(location.requestAccess()),
    retainUpdates,
    acquireFix,
  };
}
