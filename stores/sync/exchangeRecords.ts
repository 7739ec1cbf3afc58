import { buildSyncRequests, combineResponses } from '@/lib/sync/batches';
import { reconcilePins, reconcileQuickNav } from '@/lib/sync/reconcile';
import type { RejectedPin, SyncResponse } from '@/types/sync';

import type { SyncSession } from './createSyncSession';
import { countRecords } from './storageLoss';
import { canSync, type SyncContext } from './SyncContext';

/** The ETag is written last: it tells the server that this device has all the other records. */
async function storeResponse(context: SyncContext, response: SyncResponse): Promise<void> {
  await context.pins.commitChanges((records) => reconcilePins(records, response));
  await context.quickNav.update((records) => reconcileQuickNav(records, response));
  await context.settings.setFields({
    collectionEtag: response.collectionEtag,
    recordCount: countRecords(context),
    lastSyncedAtMs: Date.now(),
  });
}

/** Pushes every `local` record in batches, and merges the responses into the stores. */
export function exchangeRecords(
  context: SyncContext,
  session: SyncSession,
): Promise<RejectedPin[]> {
  const { services, pins, quickNav, settings } = context;

  return session.sendRequest(async (token) => {
    const responses: SyncResponse[] = [];
    try {
      for (const request of buildSyncRequests(pins.getState().records, quickNav.getState())) {
        if (!canSync(context)) break;
        const { collectionEtag } = responses.at(-1) ?? settings.getState();
        responses.push(await services.sync.syncRecords(token, { ...request, collectionEtag }));
      }
    } finally {
      // Stored once, also after a failed batch: each batch would rewrite every storage chunk.
      const response = combineResponses(responses);
      if (response && token === session.getState().token) await storeResponse(context, response);
    }
    return responses.flatMap((response) => response.rejectedPins);
  });
}
