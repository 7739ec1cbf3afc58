import { selectSyncStatus, summarizeSync, type SyncProgress } from '@/lib/sync/status';
import type { RejectedPin } from '@/types/sync';

import { NOW_MS } from '../../support/builders';

const SYNCED: SyncProgress = {
  isEnabled: true,
  isOnline: true,
  isSyncing: false,
  hasFailed: false,
  tokenLoss: null,
  lastSyncedAtMs: NOW_MS,
  unsyncedCount: 0,
  rejectedPins: [],
};

function buildRejection(code: RejectedPin['code']) {
  return { unsyncedCount: 1, rejectedPins: [{ id: 'pin', code, message: '' }] };
}

it.each<[string, Partial<SyncProgress>]>([
  ['synced', {}],
  ['off', { isEnabled: false, isOnline: false }],
  ['revoked', { isEnabled: false, tokenLoss: 'revoked' }],
  ['offline', { isOnline: false, hasFailed: true }],
  ['failed', { hasFailed: true, unsyncedCount: 1 }],
  ['syncing', { unsyncedCount: 1 }],
  ['syncing', { lastSyncedAtMs: null }],
  ['full', buildRejection('pin_limit_exceeded')],
  ['rejected', buildRejection('invalid_request')],
])('has the status %s for %j', (expectedStatus, fields) => {
  expect(selectSyncStatus({ ...SYNCED, ...fields })).toBe(expectedStatus);
});

it.each<[string, Partial<SyncProgress>]>([
  ['Synced just now', {}],
  ['Sync is off', { isEnabled: false, unsyncedCount: 2 }],
  ['2 changes to sync', { unsyncedCount: 2 }],
  ['Not synced yet', { lastSyncedAtMs: null }],
])('has the summary "%s" for %j', (expectedSummary, fields) => {
  expect(summarizeSync({ ...SYNCED, ...fields }, NOW_MS)).toBe(expectedSummary);
});
