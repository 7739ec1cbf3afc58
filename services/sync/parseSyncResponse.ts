import { z } from 'zod';

import { mapInTimeSlices } from '@/lib/timeSlicing';
import type { SyncResponse } from '@/types/sync';

import { zSyncResponse } from '../api/generated/zod.gen';

const envelopeSchema = zSyncResponse.extend({ pins: z.array(z.unknown()) });
const pinSchema = zSyncResponse.shape.pins.element;

/** Yields to the event loop, so that validating a large snapshot does not delay touches. */
export async function parseSyncResponse(data: unknown): Promise<SyncResponse> {
  const envelope = envelopeSchema.parse(data);
  const pins = await mapInTimeSlices(envelope.pins, (pin) => pinSchema.parse(pin));
  return { ...envelope, pins };
}
