import { isEqual } from 'es-toolkit';

import { mergePin, selectWinner } from '@/lib/sync/merge';
import type { SyncRequest, SyncResponse, WirePin, WireQuickNav } from '@/types/sync';

export type FakeCollection = {
  pairingCode: string | null;
  recoveryCode: { code: string; createdAt: string } | null;
  syncRecords(request: SyncRequest): SyncResponse;
};

/** The server's `POST /sync` in memory, without validation or limits. */
export function createFakeCollection(): FakeCollection {
  const pins = new Map<string, WirePin>();
  const quickNav = new Map<string, WireQuickNav>();
  let collectionEtag = crypto.randomUUID();

  function storeRecord<Value>(records: Map<string, Value>, key: string, record: Value): Value {
    if (!isEqual(records.get(key), record)) collectionEtag = crypto.randomUUID();
    records.set(key, record);
    return record;
  }

  return {
    pairingCode: null,
    recoveryCode: null,
    syncRecords(request) {
      const isFullSnapshot = request.collectionEtag !== collectionEtag;
      const mergedPins = request.pins.map((pin) =>
        storeRecord(pins, pin.id, mergePin(pins.get(pin.id), pin)),
      );
      const mergedQuickNav = (request.quickNav ?? []).map((record) =>
        storeRecord(quickNav, record.slot, selectWinner(quickNav.get(record.slot), record)),
      );
      return {
        pins: isFullSnapshot ? [...pins.values()] : mergedPins,
        quickNav: isFullSnapshot ? [...quickNav.values()] : mergedQuickNav,
        rejectedPins: [],
        collectionEtag,
        isFullSnapshot,
      };
    },
  };
}
