import { noop, takeWhile } from 'es-toolkit';
import { z } from 'zod';

import { STORAGE_KEYS } from '@/constants/storageKeys';
import { pointSchema } from '@/lib/schemas';
import { zRouteResponse } from '@/services/api/generated/zod.gen';
import type { StorageService } from '@/services/storage/StorageService';
import type { CachedRoute } from '@/types/route';

import { createPersistedStore } from '../persistence/createPersistedStore';

const MAX_ROUTE_COUNT = 24;
// At 3 bytes per character at most, this stays below Android's 2 MB limit for one value.
const MAX_CHARACTER_COUNT = 500_000;

type Entry = { key: string; route: CachedRoute };

/** The most recent routes. No method rejects: without storage, routes are requested again. */
export type RouteStorage = {
  load(): Promise<void>;
  getRoute(key: string): CachedRoute | undefined;
  saveRoute(key: string, route: CachedRoute): Promise<void>;
};

const routeSchema = z.object({
  response: zRouteResponse,
  origin: pointSchema,
  followedGeometry: z.string().nullable(),
  fetchedAtMs: z.number(),
});

// A cache is not worth a quarantine copy, so invalid entries are dropped.
const schema = z.object({
  entries: z.array(z.object({ key: z.string(), route: routeSchema })).catch([]),
});

/** `entries` are ordered newest first. */
function limitEntries(entries: Entry[]): Entry[] {
  let characterCount = 0;
  return takeWhile(entries.slice(0, MAX_ROUTE_COUNT), (entry) => {
    characterCount += JSON.stringify(entry).length;
    return characterCount <= MAX_CHARACTER_COUNT;
  });
}

export function createRouteStorage(storage: StorageService): RouteStorage {
  const store = createPersistedStore<{ entries: Entry[] }>({
    storage,
    key: STORAGE_KEYS.routeCache,
    schema,
    initialState: { entries: [] },
  });

  return {
    load: () => store.load().catch(noop),
    getRoute: (key) => store.getState().entries.find((entry) => entry.key === key)?.route,
    saveRoute: (key, route) =>
      store
        .update(({ entries }) => ({
          entries: limitEntries([{ key, route }, ...entries.filter((entry) => entry.key !== key)]),
        }))
        .catch(noop),
  };
}
