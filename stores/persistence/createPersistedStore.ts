import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { StorageService } from '@/services/storage/StorageService';

import type { ReadableStore } from '../ReadableStore';
import { buildQuarantineEntry, decodeEnvelope, encodeEnvelope } from './envelope';

export type PersistedStore<State> = ReadableStore<State> & {
  /** Reads the stored value once. Rejects on a read error, and can then be called again. */
  load(): Promise<void>;
  /**
   * Serialized with other updates. The state changes after the write, so a rejection leaves it
   * as it was. Returning the same object writes nothing.
   */
  update(getNextState: (state: State) => State): Promise<void>;
  setFields(fields: Partial<State>): Promise<void>;
};

type Options<State> = {
  storage: StorageService;
  key: string;
  schema: z.ZodType<State>;
  initialState: State;
  /** Replaces a damaged value. Defaults to `initialState`. */
  fallbackState?: State;
};

/** A store whose whole state is one versioned, validated storage value. */
export function createPersistedStore<State extends object>({
  storage,
  key,
  schema,
  initialState,
  fallbackState = initialState,
}: Options<State>): PersistedStore<State> {
  const store = createStore<State>(() => initialState);
  const mutex = new Mutex();
  let isLoaded = false;

  async function ensureLoaded(): Promise<void> {
    if (isLoaded) return;
    const [text] = await storage.readItems([key]);
    if (text) {
      const result = decodeEnvelope(text, schema);
      if (result.isDamaged) {
        await storage.writeItems([buildQuarantineEntry(key, text)]);
        await writeState(fallbackState);
      } else {
        store.setState(result.data, true);
      }
    }
    isLoaded = true;
  }

  async function writeState(state: State): Promise<void> {
    await storage.writeItems([[key, encodeEnvelope(state)]]);
    store.setState(state, true);
  }

  function update(getNextState: (state: State) => State): Promise<void> {
    return mutex.runExclusive(async () => {
      await ensureLoaded();
      const nextState = getNextState(store.getState());
      if (nextState !== store.getState()) await writeState(nextState);
    });
  }

  return {
    ...store,
    load: () => mutex.runExclusive(ensureLoaded),
    update,
    setFields: (fields) => update((state) => ({ ...state, ...fields })),
  };
}
