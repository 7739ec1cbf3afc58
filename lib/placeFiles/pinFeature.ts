import { z } from 'zod';

import { type Pin, PIN_TYPES } from '@/types/pin';
import type { Place } from '@/types/placeFile';
import { TRAVEL_MODES } from '@/types/travel';

import { pointSchema, timestampSchema } from '../schemas';

/** The `pinwardVersion` member of an exported FeatureCollection. */
export const EXPORT_VERSION = 1;

const pinFeatureSchema = z.object({
  type: z.literal('Feature'),
  // The server returns ids in lower case.
  id: z.guid().toLowerCase(),
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([pointSchema.shape.lon, pointSchema.shape.lat]),
  }),
  properties: z.object({
    name: z.string(),
    type: z.enum(PIN_TYPES),
    description: z.string(),
    address: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
    lastTravelMode: z.enum(TRAVEL_MODES).nullable(),
  }),
});

export function toPinFeature(pin: Pin): z.infer<typeof pinFeatureSchema> {
  const { name, type, note, address, createdAt, updatedAt, lastUsedAt, lastTravelMode } = pin;
  return {
    type: 'Feature',
    id: pin.id,
    geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    properties: {
      name,
      type,
      description: note,
      address,
      createdAt,
      updatedAt,
      lastUsedAt,
      lastTravelMode,
    },
  };
}

/** Null when `feature` is not as `toPinFeature` wrote it, for example after a manual edit. */
export function parsePinFeature(feature: unknown): Place | null {
  const { data } = pinFeatureSchema.safeParse(feature);
  if (!data) return null;
  const [lon, lat] = data.geometry.coordinates;
  const { name, type, description, address, ...history } = data.properties;
  return {
    lat,
    lon,
    name,
    type,
    note: description,
    address: address ?? '',
    createdAtMs: Date.parse(history.createdAt),
    metadata: { id: data.id, ...history },
  };
}
