import { chunk, delay } from 'es-toolkit';
import { z } from 'zod';

import type { SyncResponse, WirePin } from '@/types/sync';

import { zSyncResponse } from '../api/generated/zod.gen';

const PINS_PER_TASK = 500;

const envelopeSchema = zSyncResponse.extend({ pins: z.array(z.unknown()) });

/** Yields to the event loop, so that validating a large snapshot does not delay touches. */
export async function parseSyncResponse(data: unknown): Promise<SyncResponse> {
  const envelope = envelopeSchema.parse(data);
  const pins: WirePin[] = [];
  for (const pinChunk of chunk(envelope.pins, PINS_PER_TASK)) {
    if (pins.length > 0) await delay(0);
    pins.push(...zSyncResponse.shape.pins.parse(pinChunk));
  }
  return { ...envelope, pins };
}
