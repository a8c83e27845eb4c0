import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';

import { createAccountStorage } from './accountStorage';
import { useDependencies } from './dependencies';
import { QUERY_CACHE_KEY } from './queryCache';
import { useStoredValue } from './useStoredValue';

/**
 * Undefined while it loads. Auth contacts its server before it reports the stored user, so the last
 * known id is used until then and the cached Home appears without a round trip.
 */
export function useSignedInUserId(): string | null | undefined {
  const dependencies = useDependencies();
  const { backend, valueStore, reportError } = dependencies;
  const [userId, storeUserId] = useStoredValue<string>(valueStore, 'userId');

  useEffect(() => {
    if (userId === undefined) return undefined;
    return onAuthStateChanged(backend.auth, (user) => {
      const nextUserId = user?.uid ?? null;
      if (nextUserId === userId) return;
      storeUserId(nextUserId);
      // A session that ends without Sign out, as after a password reset, loses its cache but keeps its drafts.
      if (userId)
        createAccountStorage(dependencies, userId)
          .values.removeItem(QUERY_CACHE_KEY)
          .catch(reportError);
    });
  }, [backend, dependencies, reportError, storeUserId, userId]);

  return userId;
}
