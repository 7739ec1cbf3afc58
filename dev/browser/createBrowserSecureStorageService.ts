import type { SecureStorageService } from '@/services/secureStorage/SecureStorageService';

/** A browser has no keychain; localStorage keeps the preview linked across reloads. */
export function createBrowserSecureStorageService(): SecureStorageService {
  return {
    readItem: async (key) => localStorage.getItem(key),
    writeItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  };
}
