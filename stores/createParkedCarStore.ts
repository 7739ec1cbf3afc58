import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { StorageService } from '@/services/storage/StorageService';

import { createPersistedStore, type PersistedStore } from './persistence/createPersistedStore';

/** Holds the creation time of the last Car pin whose card was dismissed on this device. */
export type ParkedCarStore = PersistedStore<{ dismissedCreatedAtMs: number }>;

export function createParkedCarStore(storage: StorageService): ParkedCarStore {
  return createPersistedStore({
    storage,
    key: STORAGE_KEYS.parkedCar,
    schema: z.object({ dismissedCreatedAtMs: z.number() }),
    initialState: { dismissedCreatedAtMs: 0 },
  });
}
