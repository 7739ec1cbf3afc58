import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { MAX_PIN_COUNT } from '@/constants/limits';
import { isSamePoint } from '@/lib/geo';
import { PinLimitError, PinNotFoundError } from '@/lib/pins/errors';
import {
  applyPinEdit,
  createTombstone,
  findLivePin,
  isLivePin,
  recordPinUse,
  restoreDeletedPin,
} from '@/lib/pins/records';
import type { StorageService } from '@/services/storage/StorageService';
import type { Point } from '@/types/geo';
import type { Pin, PinEdit, PinRecord, PinRecords } from '@/types/pin';
import type { TravelMode } from '@/types/travel';

import type { ReadableStore } from '../ReadableStore';
import { createPinChunks } from './createPinChunks';

type PinState = {
  records: PinRecords;
  /** The live pins, in no particular order. An unchanged pin keeps its object identity. */
  pins: readonly Pin[];
  /** Whether loading quarantined stored data. */
  hasDamagedData: boolean;
};

/** Every action resolves after its write. A rejected action leaves the state unchanged. */
export type PinStore = ReadableStore<PinState> & {
  load(): Promise<void>;
  /** Inserts or replaces the returned records. Serialized with every other action. */
  commitChanges(getChangedRecords: (records: PinRecords) => readonly PinRecord[]): Promise<void>;
  /** Skips ids that already exist, also as tombstones. Rejects with `PinLimitError`. */
  addPins(pins: readonly Pin[]): Promise<void>;
  /** Rejects with `PinNotFoundError`. */
  editPin(pinId: string, changes: Partial<PinEdit>): Promise<void>;
  /** Resolves with the deleted pins, for `restorePins`. */
  deletePins(pinIds: readonly string[]): Promise<Pin[]>;
  /** Rejects with `PinLimitError`. */
  restorePins(pins: readonly Pin[]): Promise<void>;
  markUsed(pinId: string, mode: TravelMode | null, usedAtMs?: number): Promise<void>;
  /** Has no effect when the pin is no longer at `point`. */
  fillAddress(pinId: string, point: Point, address: string): Promise<void>;
};

export function createPinStore(storage: StorageService): PinStore {
  const store = createStore<PinState>(() => ({
    records: new Map(),
    pins: [],
    hasDamagedData: false,
  }));
  const chunks = createPinChunks(storage);
  const mutex = new Mutex();
  let isLoaded = false;

  function publishRecords(changedRecords: readonly PinRecord[]): void {
    const records = new Map(store.getState().records);
    changedRecords.forEach((record) => records.set(record.id, record));
    store.setState({ records, pins: [...records.values()].filter(isLivePin) });
  }

  async function ensureLoaded(): Promise<void> {
    if (isLoaded) return;
    const { records, hasDamagedData } = await chunks.readRecords();
    store.setState({ hasDamagedData });
    publishRecords(records);
    isLoaded = true;
  }

  const commitChanges: PinStore['commitChanges'] = (getChangedRecords) =>
    mutex.runExclusive(async () => {
      await ensureLoaded();
      const changedRecords = getChangedRecords(store.getState().records);
      if (changedRecords.length === 0) return;
      await chunks.writeRecords(changedRecords);
      publishRecords(changedRecords);
    });

  function enforcePinLimit(addedPins: Pin[]): Pin[] {
    const pinCount = store.getState().pins.length + addedPins.length;
    if (addedPins.length > 0 && pinCount > MAX_PIN_COUNT) throw new PinLimitError(pinCount);
    return addedPins;
  }

  return {
    ...store,
    load: () => mutex.runExclusive(ensureLoaded),
    commitChanges,

    addPins: (pins) =>
      commitChanges((records) => enforcePinLimit(pins.filter((pin) => !records.has(pin.id)))),

    editPin: (pinId, changes) =>
      commitChanges((records) => {
        const pin = findLivePin(records, pinId);
        if (!pin) throw new PinNotFoundError(pinId);
        return [applyPinEdit(pin, changes, Date.now())];
      }),

    async deletePins(pinIds) {
      let deletedPins: Pin[] = [];
      await commitChanges((records) => {
        deletedPins = pinIds.flatMap((pinId) => findLivePin(records, pinId) ?? []);
        return deletedPins.map((pin) => createTombstone(pin, Date.now()));
      });
      return deletedPins;
    },

    restorePins: (pins) =>
      commitChanges((records) =>
        enforcePinLimit(
          pins.flatMap((pin) => {
            const record = records.get(pin.id);
            return record?.deleted ? [restoreDeletedPin(pin, record, Date.now())] : [];
          }),
        ),
      ),

    markUsed: (pinId, mode, usedAtMs = Date.now()) =>
      commitChanges((records) => {
        const pin = findLivePin(records, pinId);
        return pin ? [recordPinUse(pin, mode, usedAtMs)] : [];
      }),

    fillAddress: (pinId, point, address) =>
      commitChanges((records) => {
        const pin = findLivePin(records, pinId);
        const isPending = pin?.address === null && isSamePoint(pin, point);
        return isPending ? [{ ...pin, address, syncState: 'local' }] : [];
      }),
  };
}
