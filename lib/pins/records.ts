import { PIN_TYPE_LABELS } from '@/constants/labels';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Destination } from '@/types/destination';
import type { Point } from '@/types/geo';
import type { Pin, PinEdit, PinRecord, PinRecords, PinTombstone, PinType } from '@/types/pin';
import type { TravelMode } from '@/types/travel';

import { formatCoordinates } from '../format/coordinates';
import { isSamePoint } from '../geo';
import { truncateCodePoints } from '../text';
import { getNextUpdatedAt, toTimestamp } from '../time';

export function isLivePin(record: PinRecord | undefined): record is Pin {
  return record?.deleted === false;
}

/** Null when the pin does not exist or is deleted. */
export function findLivePin(records: PinRecords, pinId: string | null): Pin | null {
  const record = pinId === null ? undefined : records.get(pinId);
  return isLivePin(record) ? record : null;
}

export function buildDefaultName(type: PinType, point: Point, street: string | null): string {
  const name = `${PIN_TYPE_LABELS[type]} – ${street ?? formatCoordinates(point)}`;
  return truncateCodePoints(name, MAX_NAME_LENGTH).trim();
}

export function toPinEdit({ name, type, note, lat, lon }: PinEdit): PinEdit {
  return { name, type, note, lat, lon };
}

export function toDestination({ id, name, type, lat, lon }: Pin): Destination {
  return { pinId: id, name, type, lat, lon };
}

export function createPin(id: string, edit: PinEdit, address: string | null, nowMs: number): Pin {
  const createdAt = toTimestamp(nowMs);
  return {
    id,
    ...toPinEdit(edit),
    address,
    createdAt,
    updatedAt: createdAt,
    lastUsedAt: null,
    deleted: false,
    syncState: 'local',
    lastTravelMode: null,
    hasUnsyncedEdit: true,
    lostEdit: null,
  };
}

/** Moving a pin clears its address. Any edit ends a sync conflict. */
export function applyPinEdit(pin: Pin, changes: Partial<PinEdit>, nowMs: number): Pin {
  const edit = toPinEdit({ ...pin, ...changes });
  return {
    ...pin,
    ...edit,
    address: isSamePoint(pin, edit) ? pin.address : null,
    updatedAt: getNextUpdatedAt(pin.updatedAt, nowMs),
    syncState: 'local',
    hasUnsyncedEdit: true,
    lostEdit: null,
  };
}

export function createTombstone({ id, updatedAt }: Pin, nowMs: number): PinTombstone {
  return { id, updatedAt: getNextUpdatedAt(updatedAt, nowMs), deleted: true, syncState: 'local' };
}

/** The restored pin is newer than the tombstone, which may already be on other devices. */
export function restoreDeletedPin(pin: Pin, tombstone: PinTombstone, nowMs: number): Pin {
  return applyPinEdit({ ...pin, updatedAt: tombstone.updatedAt }, {}, nowMs);
}

/** A use is not an edit: `updatedAt` stays, and `lastUsedAt` never decreases. */
export function recordPinUse(pin: Pin, mode: TravelMode | null, usedAtMs: number): Pin {
  const previousUseMs = pin.lastUsedAt === null ? 0 : Date.parse(pin.lastUsedAt);
  return {
    ...pin,
    lastUsedAt: toTimestamp(Math.max(usedAtMs, previousUseMs)),
    lastTravelMode: mode ?? pin.lastTravelMode,
    syncState: 'local',
  };
}

/** The mode of a one-touch Go. */
export function selectPinMode(pin: Pin, defaultMode: TravelMode): TravelMode {
  return pin.lastTravelMode ?? (pin.type === 'car' ? 'walk' : defaultMode);
}
