/** The keychain or keystore. On iOS it outlives a reinstall; no backup moves it to another phone. */
export type SecureStorageService = {
  /** Resolves with null for a missing key, and rejects while the store is locked. */
  readItem(key: string): Promise<string | null>;
  writeItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};
