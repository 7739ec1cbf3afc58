import { applyPinEdit, createTombstone, recordPinUse, toPinEdit } from '@/lib/pins/records';
import { reconcilePins } from '@/lib/sync/reconcile';
import { toWirePin } from '@/lib/sync/wireRecords';
import type { PinRecord } from '@/types/pin';

import { buildPin, NOW_MS } from '../../support/builders';
import { buildResponse } from './buildResponse';

const syncedPin = buildPin({ syncState: 'synced', hasUnsyncedEdit: false });
const localEdit = applyPinEdit(syncedPin, { note: 'Mine' }, NOW_MS);
const laterEdit = applyPinEdit(syncedPin, { note: 'Theirs' }, NOW_MS + 1);

function reconcilePin(
  localRecord: PinRecord,
  serverRecord: PinRecord | null,
  isFullSnapshot = false,
) {
  const response = buildResponse({
    pins: serverRecord ? [toWirePin(serverRecord)] : [],
    isFullSnapshot,
  });
  return reconcilePins(new Map([[localRecord.id, localRecord]]), response)[0] ?? localRecord;
}

it('marks an acknowledged edit as synced', () => {
  expect(reconcilePin(localEdit, localEdit)).toMatchObject({
    syncState: 'synced',
    hasUnsyncedEdit: false,
    lostEdit: null,
  });
});

it('keeps the object of an unchanged pin', () => {
  expect(reconcilePin(syncedPin, syncedPin, true)).toBe(syncedPin);
});

it('marks a pin that a full snapshot lacks as local', () => {
  expect(reconcilePin(syncedPin, null, true)).toEqual({ ...syncedPin, syncState: 'local' });
});

it('keeps a pin that a partial response lacks as synced', () => {
  expect(reconcilePin(syncedPin, null)).toBe(syncedPin);
});

it('keeps the travel mode of this device under a remote edit', () => {
  expect(reconcilePin({ ...syncedPin, lastTravelMode: 'walk' }, laterEdit)).toMatchObject({
    note: 'Theirs',
    lastTravelMode: 'walk',
  });
});

describe('conflicts', () => {
  const conflictedPin = reconcilePin(localEdit, laterEdit);

  it('shows the winner and keeps the lost edit', () => {
    expect(conflictedPin).toMatchObject({
      note: 'Theirs',
      syncState: 'conflict',
      lostEdit: toPinEdit(localEdit),
    });
  });

  it('keeps an edit that lost a tie', () => {
    const tiedEdit = { ...laterEdit, updatedAt: localEdit.updatedAt };

    expect(reconcilePin(localEdit, tiedEdit)).toMatchObject({ lostEdit: { note: 'Mine' } });
  });

  it('keeps the lost edit through a further remote edit', () => {
    const furtherEdit = applyPinEdit(laterEdit, { name: 'Renamed' }, NOW_MS);

    expect(reconcilePin(conflictedPin, furtherEdit)).toMatchObject({
      syncState: 'conflict',
      lostEdit: { note: 'Mine' },
    });
  });

  it('does not report a conflict for a pin that was only used', () => {
    const usedPin = recordPinUse(syncedPin, 'walk', NOW_MS);

    expect(reconcilePin(usedPin, laterEdit)).toMatchObject({
      note: 'Theirs',
      lastUsedAt: usedPin.lastUsedAt,
      syncState: 'local',
      lostEdit: null,
    });
  });

  it('does not report a conflict when both devices made the same edit', () => {
    expect(reconcilePin(localEdit, { ...laterEdit, note: 'Mine' }).syncState).toBe('synced');
  });

  it('keeps no text of an edit that lost to a delete', () => {
    const tombstone = createTombstone(laterEdit, NOW_MS);

    expect(reconcilePin(localEdit, tombstone)).toEqual({ ...tombstone, syncState: 'synced' });
  });

  it('never uploads the lost edit', () => {
    expect(JSON.stringify(toWirePin(conflictedPin))).not.toContain('Mine');
  });
});
