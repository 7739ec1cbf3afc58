import type { SecureStorageService } from '@/services/secureStorage/SecureStorageService';

export type FakeSecureStorageService = SecureStorageService & { items: Map<string, string> };

export function createFakeSecureStorageService(): FakeSecureStorageService {
  const items = new Map<string, string>();
  return {
    items,
    readItem: async (key) => items.get(key) ?? null,
    writeItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}
