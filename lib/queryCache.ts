import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { AppError, hasReason, isTransientError } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';

import type { KeyValueStore } from './encryptedStore';

export const QUERY_CACHE_KEY = 'queryCache';

/** Android's AsyncStorage holds about 2 MB a value; Cyrillic text and base64 make 2.7 bytes of a character. */
const MAXIMUM_CACHE_LENGTH = 600_000;
/** Queries under this key restore the session offline, so they are stored first. */
export const SESSION_KEY = 'session';

export function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof AppError) || hasReason(error, 'unexpected')) reportError(error);
  }
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: 30 * SECOND_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // A mutation fails at once when offline. Only the draft queue waits for a connection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Keeps the session's queries, then the most recently updated ones that fit. */
export function serializeBoundedCache(client: PersistedClient): string {
  const queriesByPriority = [...client.clientState.queries].sort(
    (left, right) =>
      Number(right.queryKey[0] === SESSION_KEY) - Number(left.queryKey[0] === SESSION_KEY) ||
      right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  let remainingLength = MAXIMUM_CACHE_LENGTH;
  const queries = queriesByPriority
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: keepFirstPage(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** A query opts out with `meta: { isPersisted: false }`. */
export function createPersistOptions(
  storage: KeyValueStore,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeBoundedCache,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined &&
        meta?.isPersisted !== false &&
        !hasReason(state.error, 'permissionDenied', 'notFound'),
    },
  };
}

/** Removes the stored cache of every account. */
export async function removeQueryCaches(valueStore: KeyValueStore): Promise<void> {
  const cacheKeys = (await valueStore.getAllKeys()).filter((key) => key.endsWith(QUERY_CACHE_KEY));
  await Promise.all(cacheKeys.map((key) => valueStore.removeItem(key)));
}
