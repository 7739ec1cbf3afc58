import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { StorageService } from '@/services/storage/StorageService';
import {
  APPEARANCES,
  MAPS_APPS,
  PIN_SORT_ORDERS,
  type Preferences,
  UNIT_SYSTEMS,
} from '@/types/preferences';
import { TRAVEL_MODES } from '@/types/travel';

import { createPersistedStore, type PersistedStore } from './persistence/createPersistedStore';

export type PreferencesStore = PersistedStore<Preferences>;

// Each field falls back by itself, so one invalid value does not reset the others.
const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  unitSystem: z.enum(UNIT_SYSTEMS).catch('metric'),
  mapsApp: z.enum(MAPS_APPS).catch('system'),
  pinSortOrder: z.enum(PIN_SORT_ORDERS).catch('distance'),
  defaultMode: z.enum(TRAVEL_MODES).catch('drive'),
});

export function createPreferencesStore(storage: StorageService): PreferencesStore {
  return createPersistedStore<Preferences>({
    storage,
    key: STORAGE_KEYS.preferences,
    schema: preferencesSchema,
    initialState: preferencesSchema.parse({}),
  });
}
