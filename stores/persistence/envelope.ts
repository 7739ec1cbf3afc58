import { z } from 'zod';

import type { StorageEntry } from '@/services/storage/StorageService';

const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

type DecodeResult<Data> = { isDamaged: false; data: Data } | { isDamaged: true };

export function encodeEnvelope(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Throws for a value from a newer app version, so that the caller never overwrites it. */
export function decodeEnvelope<Data>(text: string, schema: z.ZodType<Data>): DecodeResult<Data> {
  let envelope: z.infer<typeof envelopeSchema>;
  try {
    envelope = envelopeSchema.parse(JSON.parse(text));
  } catch {
    return { isDamaged: true };
  }
  if (envelope.version > STORAGE_VERSION) {
    throw new Error(`Stored version must be at most ${STORAGE_VERSION}, got ${envelope.version}`);
  }
  const result = schema.safeParse(envelope.data);
  return result.success ? { isDamaged: false, data: result.data } : { isDamaged: true };
}

export function buildQuarantineEntry(key: string, text: string): StorageEntry {
  return [`${key}.damaged.${Date.now()}`, text];
}
