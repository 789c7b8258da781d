import type * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../deviceAdapters';

export type SecureStoreLibrary = Pick<
  typeof SecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'WHEN_UNLOCKED_THIS_DEVICE_ONLY'
>;

export function createSecureStorage(library: SecureStoreLibrary): SecureStorage {
  // The default class lets a backup carry the passwords to another iPhone.
  const options = { keychainAccessible: library.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => library.getItemAsync(key, options),
    setItem: (key, value) => library.setItemAsync(key, value, options),
    removeItem: (key) => library.deleteItemAsync(key, options),
  };
}
