// The JSON messages between phone and watch. targets/_shared/WatchProtocol.swift mirrors them.
import { z } from 'zod';

import { PIN_TYPES } from '@/types/pin';
import { TRAVEL_MODES } from '@/types/travel';

import { destinationSchema, pointSchema } from '../schemas';

export const WATCH_PROTOCOL_VERSION = 1;

/** The watch sends at most this many pins, and as many uses, in one outbox message. */
export const MAX_OUTBOX_BATCH_SIZE = 50;

const version = z.literal(WATCH_PROTOCOL_VERSION);
const epochMs = z.number().min(0).max(Date.UTC(9999, 0));
const mode = z.enum(TRAVEL_MODES);
const type = z.enum(PIN_TYPES);

const placeSchema = destinationSchema.extend({
  mode,
  distanceText: z.string().nullable(),
});

const etaSchema = z.object({
  quantities: z.array(z.object({ value: z.string(), unit: z.string() })),
  spokenText: z.string(),
  fetchedAtMs: epochMs,
  staleAtMs: epochMs,
});

export const snapshotSchema = z.object({
  version,
  pins: z.array(placeSchema),
  recentPins: z.array(placeSchema),
  slots: z.array(
    z.object({ label: z.string(), place: placeSchema.nullable(), eta: etaSchema.nullable() }),
  ),
  trip: z.object({ place: placeSchema, expiresAtMs: epochMs }).nullable(),
  distancesExpireAtMs: epochMs,
  acknowledgedIds: z.array(z.string()),
  outboxError: z.string().nullable(),
});

export const directionsSchema = z.object({
  version,
  eta: etaSchema.nullable(),
  summary: z.string().nullable(),
  steps: z.array(z.object({ symbol: z.string(), title: z.string(), detail: z.string() })),
  failure: z.string().nullable(),
});

const outboxSchema = z.object({
  version,
  kind: z.literal('outbox'),
  savedPins: z
    .array(pointSchema.extend({ id: z.uuid(), type, savedAtMs: epochMs }))
    .max(MAX_OUTBOX_BATCH_SIZE),
  uses: z
    .array(z.object({ id: z.uuid(), pinId: z.string(), mode, usedAtMs: epochMs }))
    .max(MAX_OUTBOX_BATCH_SIZE),
});

// Swift's JSONEncoder omits a nil `origin`.
const watchMessageSchema = z.discriminatedUnion('kind', [
  outboxSchema,
  z.object({ version, kind: z.literal('snapshot'), origin: pointSchema.optional() }),
  z.object({
    version,
    kind: z.literal('directions'),
    origin: pointSchema.optional(),
    destination: pointSchema,
    mode,
  }),
]);

export type WatchPlace = z.infer<typeof placeSchema>;
export type WatchEta = z.infer<typeof etaSchema>;
export type WatchSnapshot = z.infer<typeof snapshotSchema>;
export type WatchDirections = z.infer<typeof directionsSchema>;
export type WatchOutbox = z.infer<typeof outboxSchema>;
export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** Null for invalid JSON, an invalid field or another protocol version. */
export function parseWatchMessage(json: string): WatchMessage | null {
  try {
    return watchMessageSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
