import { noop } from 'es-toolkit';
import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import { moveSlotsToPins, selectSlotSettings } from '@/lib/quickNav/slots';
import { pointSchema, syncStateSchema, timestampSchema } from '@/lib/schemas';
import { getNextUpdatedAt } from '@/lib/time';
import type { StorageService } from '@/services/storage/StorageService';
import {
  QUICK_NAV_SLOTS,
  type QuickNavRecord,
  type QuickNavRecords,
  type QuickNavSetting,
  type QuickNavSlot,
} from '@/types/quickNav';
import { TRAVEL_MODES, type TravelMode } from '@/types/travel';

import { createPersistedStore, type PersistedStore } from './persistence/createPersistedStore';
import type { PinStore } from './pins/createPinStore';

type SlotValue = Pick<QuickNavSetting, 'pinId' | 'lat' | 'lon' | 'defaultMode'>;

export type QuickNavStore = PersistedStore<QuickNavRecords> & {
  /** A null `value` clears the slot. */
  setSlot(slot: QuickNavSlot, value: SlotValue | null): Promise<void>;
  setDefaultMode(defaultMode: TravelMode): Promise<void>;
  /** Keeps each slot at its pin's position, which it retains when the pin is deleted. */
  followPins(pins: PinStore): void;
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

function replaceDefaultMode(records: QuickNavRecords, defaultMode: TravelMode): QuickNavRecords {
  let nextRecords = records;
  for (const setting of selectSlotSettings(records)) {
    if (setting.defaultMode === defaultMode) continue;
    nextRecords = replaceSlot(nextRecords, setting.slot, { ...setting, defaultMode });
  }
  return nextRecords;
}

export function createQuickNavStore(storage: StorageService): QuickNavStore {
  const store = createPersistedStore<QuickNavRecords>({
    storage,
    key: STORAGE_KEYS.quickNav,
    schema: z.object({ home: recordSchema, work: recordSchema }),
    initialState: { home: null, work: null },
  });

  return {
    ...store,
    setSlot: (slot, value) => store.update((records) => replaceSlot(records, slot, value)),
    setDefaultMode: (mode) => store.update((records) => replaceDefaultMode(records, mode)),
    followPins(pins) {
      pins.subscribe(() => {
        // After a failed write, the next pin change or launch moves the slots.
        store.update((records) => moveSlotsToPins(records, pins.getState().records)).catch(noop);
      });
    },
  };
}
