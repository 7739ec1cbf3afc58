import { maxBy } from 'es-toolkit';

import { QUICK_NAV_LABELS } from '@/constants/labels';
import type { Destination } from '@/types/destination';
import type { Pin } from '@/types/pin';
import {
  QUICK_NAV_SLOTS,
  type QuickNavRecords,
  type QuickNavSetting,
  type QuickNavSlot,
} from '@/types/quickNav';
import type { TravelMode } from '@/types/travel';

import { toPoint } from './geo';
import { toDestination } from './pins/records';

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
