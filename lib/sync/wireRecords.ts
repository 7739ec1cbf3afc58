import type { PinRecord, PinRecords } from '@/types/pin';
import { QUICK_NAV_SLOTS, type QuickNavRecord, type QuickNavRecords } from '@/types/quickNav';
import type { WirePin, WireQuickNav } from '@/types/sync';

/** Lists the synced fields, so that a new device-local field is never uploaded. */
export function toWirePin(record: PinRecord): WirePin {
  const { id, updatedAt } = record;
  if (record.deleted) return { id, updatedAt, deleted: true };
  const { name, type, lat, lon, address, note, createdAt, lastUsedAt, deleted } = record;
  return { id, name, type, lat, lon, address, note, createdAt, updatedAt, lastUsedAt, deleted };
}

export function toWireQuickNav(record: QuickNavRecord): WireQuickNav {
  const { slot, updatedAt } = record;
  if (record.deleted) return { slot, updatedAt, deleted: true };
  const { pinId, lat, lon, defaultMode, deleted } = record;
  return { slot, pinId, lat, lon, defaultMode, updatedAt, deleted };
}

export function selectUnsyncedPins(records: PinRecords): PinRecord[] {
  return [...records.values()].filter((record) => record.syncState === 'local');
}

export function selectQuickNavRecords(records: QuickNavRecords): QuickNavRecord[] {
  return QUICK_NAV_SLOTS.flatMap((slot) => records[slot] ?? []);
}

export function selectUnsyncedQuickNav(records: QuickNavRecords): QuickNavRecord[] {
  return selectQuickNavRecords(records).filter((record) => record.syncState === 'local');
}

export function countUnsyncedRecords(pins: PinRecords, quickNav: QuickNavRecords): number {
  return selectUnsyncedPins(pins).length + selectUnsyncedQuickNav(quickNav).length;
}
