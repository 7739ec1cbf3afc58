export type StorageEntry = readonly [key: string, value: string];

export type StorageService = {
  /** Resolves with one value per key, in order; null for a key that was never written. */
  readItems(keys: readonly string[]): Promise<(string | null)[]>;
  /** Each entry is written atomically. The batch as a whole is not atomic on iOS. */
  writeItems(entries: readonly StorageEntry[]): Promise<void>;
};
