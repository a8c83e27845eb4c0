import { createContext } from 'react';

import type { AppDependencies } from './dependencies';
import type { KeyValueStore } from './encryptedStore';
import { useRequiredContext } from './useRequiredContext';

/** One account's part of the encrypted stores. */
export interface AccountStorage {
  values: KeyValueStore;
  files: KeyValueStore;
  /** Removes everything and ignores later writes, such as a throttled write of the cache. */
  erase(): Promise<void>;
}

export function createAccountStorage(
  { valueStore, fileStore }: Pick<AppDependencies, 'valueStore' | 'fileStore'>,
  userId: string,
): AccountStorage {
  const prefix = `account.${userId}.`;
  let isErased = false;

  function createScopedStore(store: KeyValueStore): KeyValueStore {
    return {
      getItem: (key) => store.getItem(prefix + key),
      setItem: (key, value) => (isErased ? Promise.resolve() : store.setItem(prefix + key, value)),
      removeItem: (key) => store.removeItem(prefix + key),
      async getAllKeys() {
        const keys = await store.getAllKeys();
        return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
      },
    };
  }

  const values = createScopedStore(valueStore);
  const files = createScopedStore(fileStore);
  return {
    values,
    files,
    async erase() {
      isErased = true;
      for (const store of [values, files]) {
        await Promise.all((await store.getAllKeys()).map((key) => store.removeItem(key)));
      }
    },
  };
}

export const AccountStorageContext = createContext<AccountStorage | null>(null);

export function useAccountStorage(): AccountStorage {
  return useRequiredContext(AccountStorageContext, 'AccountStorageContext');
}
