import { selectQuickNavRecords } from '@/lib/sync/wireRecords';

import type { SyncContext } from './SyncContext';

export function countRecords({ pins, quickNav }: SyncContext): number {
  return pins.getState().records.size + selectQuickNavRecords(quickNav.getState()).length;
}

/** Keeps `recordCount` current between syncs, so that new pins cannot hide lost ones. */
export function saveRecordCount(context: SyncContext): Promise<void> {
  return context.settings.update((settings) => {
    const recordCount = countRecords(context);
    const isOutdated = settings.collectionEtag !== null && recordCount > settings.recordCount;
    return isOutdated ? { ...settings, recordCount } : settings;
  });
}

/** Without its ETag, the next sync gets a full snapshot, which restores the lost records. */
export async function discardEtagAfterStorageLoss(context: SyncContext): Promise<void> {
  const { pins, settings } = context;
  if (pins.getState().hasDamagedData || countRecords(context) < settings.getState().recordCount) {
    await settings.setFields({ collectionEtag: null, recordCount: 0 });
  }
}
