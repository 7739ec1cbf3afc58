import * as SecureStore from 'expo-secure-store';

import { createNativeSecureStorageService } from '@/services/secureStorage/createNativeSecureStorageService';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const secureStorage = createNativeSecureStorageService();
const DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

it('writes an item that a backup cannot move to another phone', async () => {
  await secureStorage.writeItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', DEVICE_ONLY);
});

it('rejects a read from a locked keychain instead of reporting a missing item', async () => {
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStorage.readItem('key')).rejects.toThrow('not allowed');
});

it('deletes an item', async () => {
  await secureStorage.deleteItem('key');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', DEVICE_ONLY);
});
