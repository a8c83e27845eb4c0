import { useCallback, useEffect, useState } from 'react';

import { useDependencies } from './dependencies';
import type { KeyValueStore } from './encryptedStore';

/** State that survives a restart. It is undefined while it loads, and null when nothing is stored. */
export function useStoredValue<T>(
  store: KeyValueStore,
  key: string,
): [T | null | undefined, (value: T | null) => void] {
  const { reportError } = useDependencies();
  const [value, setValue] = useState<T | null>();

  useEffect(() => {
    void store
      .getItem(key)
      .then((json) => (json === null ? null : (JSON.parse(json) as T)))
      .catch((error: unknown) => {
        reportError(error);
        return null;
      })
      .then((storedValue) =>
        setValue((currentValue) => (currentValue === undefined ? storedValue : currentValue)),
      );
  }, [store, key, reportError]);

  const storeValue = useCallback(
    (nextValue: T | null) => {
      setValue(nextValue);
      store.setItem(key, JSON.stringify(nextValue)).catch(reportError);
    },
    [store, key, reportError],
  );
  return [value, storeValue];
}
