import { chunk, partition } from 'es-toolkit';

import type { PinRecords } from '@/types/pin';
import type { QuickNavRecords } from '@/types/quickNav';
import type { SyncRequest, SyncResponse } from '@/types/sync';

import {
  selectUnsyncedPins,
  selectUnsyncedQuickNav,
  toWirePin,
  toWireQuickNav,
} from './wireRecords';

// 500 pins with the longest texts are 1.4 MB, within the server's body limit.
export const BATCH_PIN_COUNT = 500;

/** Always at least one request. Tombstones go first because they free capacity on the server. */
export function buildSyncRequests(pins: PinRecords, quickNav: QuickNavRecords): SyncRequest[] {
  const wirePins = selectUnsyncedPins(pins).map(toWirePin);
  const [tombstones, livePins] = partition(wirePins, (pin) => pin.deleted);
  const [firstBatch = [], ...laterBatches] = chunk([...tombstones, ...livePins], BATCH_PIN_COUNT);
  return [
    { pins: firstBatch, quickNav: selectUnsyncedQuickNav(quickNav).map(toWireQuickNav) },
    ...laterBatches.map((batch) => ({ pins: batch })),
  ];
}

function keepLastByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

/** Combines the responses to consecutive requests, each sent with the previous response's ETag. */
export function combineResponses(responses: readonly SyncResponse[]): SyncResponse | null {
  const lastResponse = responses.at(-1);
  if (!lastResponse) return null;
  const snapshotIndex = responses.findLastIndex((response) => response.isFullSnapshot);
  const currentResponses = responses.slice(Math.max(snapshotIndex, 0));
  const pins = currentResponses.flatMap((response) => response.pins);
  const quickNav = currentResponses.flatMap((response) => response.quickNav);
  return {
    pins: keepLastByKey(pins, (pin) => pin.id),
    quickNav: keepLastByKey(quickNav, (record) => record.slot),
    rejectedPins: responses.flatMap((response) => response.rejectedPins),
    collectionEtag: lastResponse.collectionEtag,
    isFullSnapshot: snapshotIndex >= 0,
  };
}
