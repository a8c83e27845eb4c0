import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import type { AppDependencies } from '@/lib/dependencies';
import {
  createEncryptedStore,
  type Keychain,
  type KeyValueStore,
  loadEncryptionKey,
} from '@/lib/encryptedStore';

const keychain: Keychain = {
  getItem: (name) => SecureStore.getItemAsync(name),
  setItem: (name, value) =>
    SecureStore.setItemAsync(name, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
};

function getRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}

function createFileStorage(): KeyValueStore {
  const directory = new Directory(Paths.document, 'store');
  directory.create({ idempotent: true });
  return {
    async getItem(name) {
      const file = new File(directory, name);
      return file.exists ? file.text() : null;
    },
    async setItem(name, value) {
      const file = new File(directory, name);
      file.create({ overwrite: true });
      file.write(value);
    },
    async removeItem(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
    getAllKeys: async () => directory.list().map((file) => file.name),
  };
}

export function createStores(): Pick<AppDependencies, 'valueStore' | 'fileStore'> {
  const key = loadEncryptionKey(keychain, getRandomBytes);
  return {
    valueStore: createEncryptedStore(AsyncStorage, key, getRandomBytes),
    fileStore: createEncryptedStore(createFileStorage(), key, getRandomBytes),
  };
}
