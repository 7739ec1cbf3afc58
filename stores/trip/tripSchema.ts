import { z } from 'zod';

import { destinationSchema } from '@/lib/schemas';
import { zRouteOption } from '@/services/api/generated/zod.gen';
import { TRAVEL_MODES } from '@/types/travel';

const targetSchema = z.object({
  destination: destinationSchema,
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
