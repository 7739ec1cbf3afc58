import { z } from 'zod';

import { pointSchema } from '@/lib/schemas';
import { zRouteOption } from '@/services/api/generated/zod.gen';
import { PIN_TYPES } from '@/types/pin';
import { TRAVEL_MODES } from '@/types/travel';

const targetSchema = z.object({
  destination: pointSchema.extend({
    pinId: z.string().nullable(),
    name: z.string(),
    type: z.enum(PIN_TYPES),
  }),
  mode: z.enum(TRAVEL_MODES),
});

export const tripStateSchema = z.object({
  trip: targetSchema
    .extend({
      option: zRouteOption.nullable(),
      startedAtMs: z.number(),
      expiresAtMs: z.number(),
      dismissedOptions: z.array(zRouteOption).default([]),
    })
    .nullable(),
  arrival: targetSchema.extend({ arrivedAtMs: z.number() }).nullable(),
});
