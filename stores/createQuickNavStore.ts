import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import { isSamePoint, toPoint } from '@/lib/geo';
import { selectSlotSettings } from '@/lib/quickNav';
import { pointSchema, syncStateSchema, timestampSchema } from '@/lib/schemas';
import { getNextUpdatedAt } from '@/lib/time';
import type { StorageService } from '@/services/storage/StorageService';
import type { Point } from '@/types/geo';
import {
  QUICK_NAV_SLOTS,
  type QuickNavRecord,
  type QuickNavRecords,
  type QuickNavSetting,
  type QuickNavSlot,
} from '@/types/quickNav';
import { TRAVEL_MODES, type TravelMode } from '@/types/travel';

import { createPersistedStore, type PersistedStore } from './persistence/createPersistedStore';

type SlotValue = Pick<QuickNavSetting, 'pinId' | 'lat' | 'lon' | 'defaultMode'>;

export type QuickNavStore = PersistedStore<QuickNavRecords> & {
  /** A null `value` clears the slot. */
  setSlot(slot: QuickNavSlot, value: SlotValue | null): Promise<void>;
  setDefaultMode(defaultMode: TravelMode): Promise<void>;
  /** Copies a pin's new position to its slots, which keep it if the pin is later deleted. */
  moveSlotsOfPin(pinId: string, point: Point): Promise<void>;
};

const metadata = {
  slot: z.enum(QUICK_NAV_SLOTS),
  updatedAt: timestampSchema,
  syncState: syncStateSchema,
};

const recordSchema = z
  .discriminatedUnion('deleted', [
    z.object({ ...metadata, deleted: z.literal(true) }),
    pointSchema.extend({
      ...metadata,
      deleted: z.literal(false),
      pinId: z.string().nullable(),
      defaultMode: z.enum(TRAVEL_MODES),
    }),
  ])
  .nullable()
  .default(null);

function replaceSlot(
  records: QuickNavRecords,
  slot: QuickNavSlot,
  value: SlotValue | null,
): QuickNavRecords {
  const updatedAt = getNextUpdatedAt(records[slot]?.updatedAt, Date.now());
  const record: QuickNavRecord = value
    ? { ...value, slot, updatedAt, syncState: 'local', deleted: false }
    : { slot, updatedAt, syncState: 'local', deleted: true };
  return { ...records, [slot]: record };
}

export function createQuickNavStore(storage: StorageService): QuickNavStore {
  const store = createPersistedStore<QuickNavRecords>({
    storage,
    key: STORAGE_KEYS.quickNav,
    schema: z.object({ home: recordSchema, work: recordSchema }),
    initialState: { home: null, work: null },
  });

  function updateSettings(
    isAffected: (setting: QuickNavSetting) => boolean,
    changes: Partial<SlotValue>,
  ): Promise<void> {
    return store.update((records) => {
      let nextRecords = records;
      for (const setting of selectSlotSettings(records).filter(isAffected)) {
        nextRecords = replaceSlot(nextRecords, setting.slot, { ...setting, ...changes });
      }
      return nextRecords;
    });
  }

  return {
    ...store,
    setSlot: (slot, value) => store.update((records) => replaceSlot(records, slot, value)),
    setDefaultMode: (defaultMode) =>
      updateSettings((setting) => setting.defaultMode !== defaultMode, { defaultMode }),
    moveSlotsOfPin: (pinId, point) =>
      updateSettings(
        (setting) => setting.pinId === pinId && !isSamePoint(setting, point),
        toPoint(point),
      ),
  };
}
