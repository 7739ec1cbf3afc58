import { createTombstone } from '@/lib/pins/records';
import { BATCH_PIN_COUNT, buildSyncRequests, combineResponses } from '@/lib/sync/batches';
import type { PinRecord } from '@/types/pin';

import { buildPin, NOW_MS } from '../../support/builders';
import { buildResponse } from './buildResponse';

const SERVER_BODY_LIMIT_BYTES = 2 * 1024 * 1024;

function buildRequests(records: PinRecord[]) {
  return buildSyncRequests(new Map(records.map((record) => [record.id, record])), {
    home: null,
    work: null,
  });
}

it('sends one empty request when every pin is synced', () => {
  expect(buildRequests([buildPin({ syncState: 'synced' })])).toEqual([{ pins: [], quickNav: [] }]);
});

it('sends tombstones before live pins', () => {
  const [request] = buildRequests([buildPin(), createTombstone(buildPin(), NOW_MS)]);

  expect(request?.pins.map((pin) => pin.deleted)).toEqual([true, false]);
});

it('keeps a batch of the longest texts within the body limit', () => {
  const texts = { name: '🚗'.repeat(60), note: '🚗'.repeat(280), address: '🚗'.repeat(300) };

  const [request] = buildRequests(
    Array.from({ length: 2 * BATCH_PIN_COUNT }, () => buildPin(texts)),
  );

  expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThan(SERVER_BODY_LIMIT_BYTES);
});

it('applies later batches on top of the last full snapshot', () => {
  const [pin, pinBeforeRestore] = [buildPin(), buildPin()];
  const editedPin = { ...pin, name: 'Edited' };

  const combined = combineResponses([
    buildResponse({ pins: [pinBeforeRestore] }),
    buildResponse({ pins: [pin], isFullSnapshot: true }),
    buildResponse({ pins: [editedPin], collectionEtag: 'last' }),
  ]);

  expect(combined).toEqual(
    buildResponse({ pins: [editedPin], isFullSnapshot: true, collectionEtag: 'last' }),
  );
});
