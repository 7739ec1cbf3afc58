import { PIN_TYPE_LABELS } from '@/constants/labels';
import type { Destination } from '@/types/destination';
import type { Point } from '@/types/geo';
import type { Pin, PinEdit, PinRecord, PinTombstone, PinType } from '@/types/pin';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { formatCoordinates } from '../format/coordinates';
import { isSamePoint } from '../geo';
import { truncateCodePoints } from '../text';
import { getNextUpdatedAt, toTimestamp } from '../time';

export function isLivePin(record: PinRecord | undefined): record is Pin {
  return record?.deleted === false;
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
