import { isEqual } from 'es-toolkit';

import type { Pin, PinRecord, PinRecords } from '@/types/pin';
import { QUICK_NAV_SLOTS, type QuickNavRecord, type QuickNavRecords } from '@/types/quickNav';
import type { SyncResponse, WirePin, WireQuickNav } from '@/types/sync';

import { isLivePin, toPinEdit } from '../pins/records';
import { mergePin, selectWinner } from './merge';
import { toWirePin } from './wireRecords';

type ConflictFields = Pick<Pin, 'hasUnsyncedEdit' | 'lostEdit'>;

function detectConflict(localPin: Pin, serverPin: WirePin): ConflictFields {
  const { hasUnsyncedEdit, lostEdit } = localPin;
  if (serverPin.deleted || selectWinner<WirePin>(serverPin, localPin) === localPin) {
    return { hasUnsyncedEdit, lostEdit };
  }
  const offeredEdit = hasUnsyncedEdit ? toPinEdit(localPin) : lostEdit;
  return {
    hasUnsyncedEdit: false,
    lostEdit: isEqual(offeredEdit, toPinEdit(serverPin)) ? null : offeredEdit,
  };
}

function reconcilePin(localRecord: PinRecord | undefined, serverPin: WirePin): PinRecord {
  const merged = localRecord ? mergePin(serverPin, toWirePin(localRecord)) : serverPin;
  const syncState = isEqual(merged, serverPin) ? 'synced' : 'local';
  if (merged.deleted) return { ...merged, syncState };
  if (!isLivePin(localRecord)) {
    return { ...merged, syncState, lastTravelMode: null, hasUnsyncedEdit: false, lostEdit: null };
  }
  const conflict = detectConflict(localRecord, serverPin);
  return {
    ...localRecord,
    ...merged,
    ...conflict,
    syncState: conflict.lostEdit && syncState === 'synced' ? 'conflict' : syncState,
  };
}

/** True for nearly every record of a full snapshot, and far cheaper than `reconcilePin`. */
function isUpToDate(localRecord: PinRecord | undefined, serverPin: WirePin): boolean {
  const keys = Object.keys(serverPin) as (keyof WirePin)[];
  return (
    localRecord?.syncState === 'synced' && keys.every((key) => localRecord[key] === serverPin[key])
  );
}

/**
 * Merges `response` into `records`, which may have changed since the request, and returns the
 * changed records. A record that a full snapshot lacks is pushed again, never deleted.
 */
export function reconcilePins(records: PinRecords, response: SyncResponse): PinRecord[] {
  const changedRecords = response.pins
    .filter((serverPin) => !isUpToDate(records.get(serverPin.id), serverPin))
    .map((serverPin) => reconcilePin(records.get(serverPin.id), serverPin))
    .filter((record) => !isEqual(record, records.get(record.id)));
  if (!response.isFullSnapshot) return changedRecords;

  const serverIds = new Set(response.pins.map((pin) => pin.id));
  const missingRecords = [...records.values()]
    .filter((record) => record.syncState !== 'local' && !serverIds.has(record.id))
    .map((record): PinRecord => ({ ...record, syncState: 'local' }));
  return [...changedRecords, ...missingRecords];
}

function reconcileSlot(
  localRecord: QuickNavRecord | null,
  serverRecord: WireQuickNav | undefined,
  isFullSnapshot: boolean,
): QuickNavRecord | null {
  if (!serverRecord) {
    return localRecord && isFullSnapshot ? { ...localRecord, syncState: 'local' } : localRecord;
  }
  const winner = selectWinner(serverRecord, localRecord ?? serverRecord);
  return { ...winner, syncState: winner === serverRecord ? 'synced' : 'local' };
}

/** Returns `records` itself when nothing changed. */
export function reconcileQuickNav(
  records: QuickNavRecords,
  response: SyncResponse,
): QuickNavRecords {
  const nextRecords = { ...records };
  for (const slot of QUICK_NAV_SLOTS) {
    const serverRecord = response.quickNav.find((record) => record.slot === slot);
    nextRecords[slot] = reconcileSlot(records[slot], serverRecord, response.isFullSnapshot);
  }
  return isEqual(nextRecords, records) ? records : nextRecords;
}
