import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { SyncProgress } from '@/lib/sync/status';
import { countUnsyncedRecords } from '@/lib/sync/wireRecords';

import { useIsOnline } from '../useEnvironment';
import { useStores } from '../useStores';

export function useIsSyncEnabled(): boolean {
  return useStore(useStores().sync.settings, (settings) => settings.isEnabled);
}

export function useSyncProgress(): SyncProgress {
  const { pins, quickNav, sync } = useStores();
  const isOnline = useIsOnline();
  const { isEnabled, tokenLoss, lastSyncedAtMs } = useStore(sync.settings);
  const { isSyncing, failureCount, rejectedPins } = useStore(sync);
  const pinRecords = useStore(pins, (state) => state.records);
  const quickNavRecords = useStore(quickNav);
  const unsyncedCount = useMemo(
    () => countUnsyncedRecords(pinRecords, quickNavRecords),
    [pinRecords, quickNavRecords],
  );
  return {
    isEnabled,
    isOnline,
    isSyncing,
    hasFailed: failureCount > 0,
    tokenLoss,
    lastSyncedAtMs,
    unsyncedCount,
    rejectedPins,
  };
}
