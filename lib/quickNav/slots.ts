import { maxBy } from 'es-toolkit';

import { QUICK_NAV_LABELS } from '@/constants/labels';
import type { Destination } from '@/types/destination';
import type { Pin, PinRecords } from '@/types/pin';
import {
  QUICK_NAV_SLOTS,
  type QuickNavRecords,
  type QuickNavSetting,
  type QuickNavSlot,
} from '@/types/quickNav';
import type { TravelMode } from '@/types/travel';

import { isSamePoint, toPoint } from '../geo';
import { findLivePin, toDestination } from '../pins/records';
import { getEarliestUpdatedAt } from '../time';

export function selectSlotSetting(
  records: QuickNavRecords,
  slot: QuickNavSlot,
): QuickNavSetting | null {
  const record = records[slot];
  return record && !record.deleted ? record : null;
}

export function selectSlotSettings(records: QuickNavRecords): QuickNavSetting[] {
  return QUICK_NAV_SLOTS.flatMap((slot) => selectSlotSetting(records, slot) ?? []);
}

/** The slots sync and the preference does not, so the latest slot has the latest choice. */
export function selectDefaultMode(records: QuickNavRecords, fallbackMode: TravelMode): TravelMode {
  const latest = maxBy(selectSlotSettings(records), (setting) => Date.parse(setting.updatedAt));
  return latest?.defaultMode ?? fallbackMode;
}

/** `pin` is the live pin that the setting refers to, if there is one. */
export function toSlotDestination(setting: QuickNavSetting, pin: Pin | null): Destination {
  const name = QUICK_NAV_LABELS[setting.slot];
  return pin
    ? { ...toDestination(pin), name }
    : { ...toPoint(setting), pinId: null, type: 'other', name };
}

/** Copies each live pin's position to its slots. Returns `records` itself when none has moved. */
export function moveSlotsToPins(records: QuickNavRecords, pinRecords: PinRecords): QuickNavRecords {
  let nextRecords = records;
  for (const setting of selectSlotSettings(records)) {
    const pin = findLivePin(pinRecords, setting.pinId);
    if (!pin || isSamePoint(setting, pin)) continue;
    const movedSetting: QuickNavSetting = {
      ...setting,
      ...toPoint(pin),
      updatedAt: getEarliestUpdatedAt(setting.updatedAt),
      syncState: 'local',
    };
    nextRecords = { ...nextRecords, [setting.slot]: movedSetting };
  }
  return nextRecords;
}
