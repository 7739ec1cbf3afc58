import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { StorageService } from '@/services/storage/StorageService';

import { createPersistedStore, type PersistedStore } from '../persistence/createPersistedStore';

const settingsSchema = z.object({
  /** An unreadable choice may have been "off". */
  isEnabled: z.boolean().catch(false),
  /** True while a token should be in the secure store, which a restored backup does not include. */
  isRegistered: z.boolean().catch(false),
  tokenLoss: z.enum(['revoked', 'missing']).nullable().catch(null),
  collectionEtag: z.string().nullable().catch(null),
  /** Records are never removed, so fewer than this at launch means that storage lost some. */
  recordCount: z.number().catch(0),
  lastSyncedAtMs: z.number().nullable().catch(null),
});

type SyncSettings = z.infer<typeof settingsSchema>;

export type SyncSettingsStore = PersistedStore<SyncSettings>;

export function createSyncSettingsStore(storage: StorageService): SyncSettingsStore {
  return createPersistedStore({
    storage,
    key: STORAGE_KEYS.sync,
    schema: settingsSchema,
    initialState: settingsSchema.parse({ isEnabled: true }),
    fallbackState: settingsSchema.parse({}),
  });
}
