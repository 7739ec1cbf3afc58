import { createStore } from 'zustand/vanilla';

import type { RejectedPin } from '@/types/sync';

import type { ReadableStore } from '../ReadableStore';
import type { SyncSession } from './createSyncSession';
import { exchangeRecords } from './exchangeRecords';
import { canSync, type SyncContext } from './SyncContext';

type RunnerState = {
  isSyncing: boolean;
  /** Failures since the last successful sync. */
  failureCount: number;
  rejectedPins: readonly RejectedPin[];
};

export type SyncRunner = ReadableStore<RunnerState> & {
  /** Never rejects. All calls during a sync share one further sync after it. */
  syncNow(): Promise<void>;
};

export function createSyncRunner(context: SyncContext, session: SyncSession): SyncRunner {
  const store = createStore<RunnerState>(() => ({
    isSyncing: false,
    failureCount: 0,
    rejectedPins: [],
  }));
  let lastSync = Promise.resolve();
  let isQueued = false;

  async function runSync(): Promise<void> {
    isQueued = false;
    if (!canSync(context)) return;
    store.setState({ isSyncing: true });
    try {
      const rejectedPins = await exchangeRecords(context, session);
      store.setState({ isSyncing: false, failureCount: 0, rejectedPins });
    } catch {
      // Whether the network, the server or storage failed, the records stay `local` for a retry.
      store.setState(({ failureCount }) => ({ isSyncing: false, failureCount: failureCount + 1 }));
    }
  }

  function syncNow(): Promise<void> {
    if (!isQueued) lastSync = lastSync.then(runSync);
    isQueued = true;
    return lastSync;
  }

  return { ...store, syncNow };
}
