import * as SecureStore from 'expo-secure-store';

import type { SecureStorageService } from './SecureStorageService';

export function createNativeSecureStorageService(): SecureStorageService {
  // A pin from the watch syncs while the phone is locked, and two phones must not share a token.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readItem: (key) => SecureStore.getItemAsync(key, options),
    writeItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
