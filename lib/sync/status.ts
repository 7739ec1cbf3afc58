import { MAX_PIN_COUNT } from '@/constants/limits';
import type { JoinResponse, RejectedPin, TokenLoss } from '@/types/sync';

import { formatAge } from '../format/date';
import { formatCount } from '../text';

export type SyncProgress = {
  isEnabled: boolean;
  isOnline: boolean;
  isSyncing: boolean;
  hasFailed: boolean;
  tokenLoss: TokenLoss | null;
  lastSyncedAtMs: number | null;
  unsyncedCount: number;
  rejectedPins: readonly RejectedPin[];
};

export const SYNC_STATUS_TEXTS = {
  off: { title: 'Sync is off', message: 'Changes stay on this device.' },
  revoked: {
    title: 'Sync is off',
    message:
      'Another device unlinked this one or deleted the synced data. Your pins are still here.',
  },
  missing: {
    title: 'Sync is off',
    message:
      'Backups leave out the link to your other devices. Your pins are still here. Enter a code to link again.',
  },
  offline: { title: "You're offline", message: "Changes will sync when you're back online." },
  syncing: { title: 'Syncing…', message: 'You can keep using Pinward.' },
  failed: { title: "Couldn't sync", message: 'Your pins are safe here. Pinward will keep trying.' },
  full: {
    title: 'Too many pins to sync',
    message: `Sync holds ${formatCount(MAX_PIN_COUNT, 'pin')}. The rest stay on this device until you delete some.`,
  },
  rejected: {
    title: "Some pins couldn't sync",
    message: 'They stay on this device. Edit their names or notes to try again.',
  },
  synced: { title: 'Up to date', message: 'Your pins, Home and Work are synced.' },
} as const;

export type SyncStatus = keyof typeof SYNC_STATUS_TEXTS;

export function selectSyncStatus(progress: SyncProgress): SyncStatus {
  const { rejectedPins, unsyncedCount } = progress;
  if (!progress.isEnabled) return progress.tokenLoss ?? 'off';
  if (!progress.isOnline) return 'offline';
  if (progress.isSyncing) return 'syncing';
  if (progress.hasFailed) return 'failed';
  if (rejectedPins.some((pin) => pin.code === 'pin_limit_exceeded')) return 'full';
  if (rejectedPins.length > 0) return 'rejected';
  return unsyncedCount > 0 || progress.lastSyncedAtMs === null ? 'syncing' : 'synced';
}

export function formatLastSync(lastSyncedAtMs: number | null, nowMs: number): string {
  return lastSyncedAtMs === null ? 'Not synced yet' : `Synced ${formatAge(lastSyncedAtMs, nowMs)}`;
}

/** The value of the Devices row in Settings. */
export function summarizeSync(progress: SyncProgress, nowMs: number): string {
  if (!progress.isEnabled) return 'Sync is off';
  if (progress.unsyncedCount > 0) return `${formatCount(progress.unsyncedCount, 'change')} to sync`;
  return formatLastSync(progress.lastSyncedAtMs, nowMs);
}

export function describeOldCollection(response: JoinResponse): string | null {
  if (response.isOldRecoveryCodeErased)
    return 'All pins were kept. Its old synced copy and recovery code were erased.';
  return response.isOldCollectionErased
    ? 'All pins were kept. Only its old synced copy was erased.'
    : null;
}
