import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import type { Pin, PinTombstone } from '@/types/pin';
import type { Place } from '@/types/placeFile';

import { MAX_PARKING_AGE_MS } from '../parkedCar';
import { hasCreationDate, UNKNOWN_CREATION_MS } from '../pins/creationDate';
import { buildDefaultName, createPin } from '../pins/records';
import { sortPinsByActivity } from '../pins/sort';
import { sanitizeText, truncateCodePoints } from '../text';
import { getEarliestUpdatedAt, toTimestamp } from '../time';
import { MAX_ADDRESS_LENGTH } from './limits';

/** The length of the longest list of recent pins, which is the watch's. */
const RECENT_PIN_COUNT = 10;

// A restored pin shares its id with the original, and Undo writes a tombstone 1 ms after it. Both
// must be older than the original, or linking a device that has it would delete it there.
const BACKUP_BACKDATE_MS = 2;

/** A pin created at or after the result would displace a recent pin or the parked car. */
export function getRecencyCutoffMs(pins: readonly Pin[], nowMs: number): number {
  const activePins = pins.filter((pin) => pin.lastUsedAt !== null || hasCreationDate(pin));
  const activityTimes = sortPinsByActivity(activePins)
    .slice(0, RECENT_PIN_COUNT)
    .map((pin) => Date.parse(pin.lastUsedAt ?? pin.createdAt));
  return Math.min(nowMs - MAX_PARKING_AGE_MS, ...activityTimes);
}

/** Applies the default name and the text limits. */
export function fitPlace(place: Place): { place: Place; isShortened: boolean } {
  let isShortened = false;

  function fitText(rawText: string, maxLength: number): string {
    const text = sanitizeText(rawText);
    const fittedText = truncateCodePoints(text, maxLength);
    isShortened ||= fittedText !== text;
    return fittedText.trimEnd();
  }

  const name = fitText(place.name, MAX_NAME_LENGTH) || buildDefaultName(place.type, place, null);
  const note = fitText(place.note, MAX_NOTE_LENGTH);
  const address = fitText(place.address, MAX_ADDRESS_LENGTH);
  return { place: { ...place, name, note, address }, isShortened };
}

/** A place from Pinward's own export keeps its history. Any other is unused and not recent. */
export function createImportedPin(
  id: string,
  place: Place,
  recencyCutoffMs: number,
  nowMs: number,
): Pin {
  const { address, createdAtMs, metadata } = place;
  const pin = createPin(id, place, address || null, nowMs);
  if (metadata) {
    const updatedAt = toTimestamp(Date.parse(metadata.updatedAt) - BACKUP_BACKDATE_MS);
    return { ...pin, ...metadata, id, updatedAt };
  }
  const canKeepDate = createdAtMs !== null && createdAtMs > 0 && createdAtMs < recencyCutoffMs;
  return { ...pin, createdAt: toTimestamp(canKeepDate ? createdAtMs : UNKNOWN_CREATION_MS) };
}

/** Undoes an import. Unlike a delete, it loses to every later version on another device. */
export function createImportTombstone({ id, updatedAt }: Pin): PinTombstone {
  return { id, updatedAt: getEarliestUpdatedAt(updatedAt), deleted: true, syncState: 'local' };
}
