import { noop } from 'es-toolkit';

import { getBackoffMs } from '@/lib/backoff';
import { combineSubscriptions } from '@/lib/subscriptions';
import { countUnsyncedRecords } from '@/lib/sync/wireRecords';
import type { Unsubscribe } from '@/types/subscription';

import type { SyncRunner } from './createSyncRunner';
import { saveRecordCount } from './storageLoss';
import { canSync, type SyncContext } from './SyncContext';
import { watchSelection } from './watchSelection';

export const SYNC_DEBOUNCE_MS = 800;

/** Syncs on open, on reconnect, after a change and after a failure. No timer runs in the background. */
export function scheduleSyncs(context: SyncContext, runner: SyncRunner): Unsubscribe {
  const { environment, pins, profile, quickNav, settings } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hasUnsyncedRecords(): boolean {
    return countUnsyncedRecords(pins.getState().records, quickNav.getState()) > 0;
  }

  function startSync(): void {
    clearTimeout(timer);
    void runner.syncNow();
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (canSync(context) && environment.getState().isForeground)
      timer = setTimeout(startSync, delayMs);
  }

  function handleRecordChange(): void {
    // The next change or sync writes the count again.
    saveRecordCount(context).catch(noop);
    if (!hasUnsyncedRecords()) return;
    // The system may suspend a background app before a timer fires.
    if (environment.getState().isForeground) scheduleSync(SYNC_DEBOUNCE_MS);
    else startSync();
  }

  return combineSubscriptions([
    pins.subscribe(handleRecordChange),
    quickNav.subscribe(handleRecordChange),
    runner.subscribe(({ failureCount }, previous) => {
      if (failureCount > previous.failureCount)
        scheduleSync(getBackoffMs(failureCount, Math.random()));
    }),
    environment.subscribe(({ isForeground }, previous) => {
      if (isForeground === previous.isForeground) return;
      clearTimeout(timer);
      if (isForeground || hasUnsyncedRecords()) startSync();
    }),
    watchSelection([environment, profile, settings], () => canSync(context), startSync),
    () => clearTimeout(timer),
  ]);
}
