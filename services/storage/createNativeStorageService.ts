import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from './StorageService';

export function createNativeStorageService(): StorageService {
  return {
    async readItems(keys) {
      const entries = await AsyncStorage.multiGet(keys);
      return entries.map(([, value]) => value ?? null);
    },
    writeItems: (entries) => AsyncStorage.multiSet(entries),
  };
}
