import {
  hashKey,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Collection, StoredRecord } from '@/domain/collection';
import { AppError, hasReason } from '@/domain/errors';
import type { RemoteData } from '@/domain/remoteData';
import type { Clock, Instant } from '@/domain/time';
import type { Backend, Observer } from '@/lib/backend';
import { useDependencies } from '@/lib/dependencies';
import { useIsOnline } from '@/lib/useIsOnline';

/**
 * A query as plain data, so that hooks and the benchmark run the same code. `queryKey` starts with
 * the feature's name and contains the `apartmentId` of apartment data: that is how the cache of an
 * apartment is found and dropped.
 */
export interface QueryDefinition<T> extends Pick<
  UseQueryOptions<T>,
  'queryKey' | 'enabled' | 'staleTime' | 'gcTime' | 'meta' | 'refetchInterval' | 'placeholderData'
> {
  fetchData(backend: Backend): Promise<T>;
  /** Makes the query live while its screen is mounted. */
  watchData?(backend: Backend, observer: Observer<T>): () => void;
}

const OFFLINE_ERROR = new AppError('offline', 'The device has no connection.');

export function useRemoteData<T>({
  fetchData,
  watchData,
  ...options
}: QueryDefinition<T>): RemoteData<T> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  const result = useQuery<T>({ ...options, queryFn: () => fetchData(backend) });

  // A read and a listener of one query share one Firestore target, so documents are read once.
  const startListener = useEffectEvent(() => {
    const { queryKey } = options;
    return watchData?.(backend, {
      onChange: (data) => queryClient.setQueryData<T>(queryKey, () => data),
      onError: () => void queryClient.invalidateQueries({ queryKey, exact: true }),
    });
  });
  const keyHash = hashKey(options.queryKey);
  const isListening = options.enabled !== false && !hasReason(result.error, 'permissionDenied');
  useEffect(() => (isListening ? startListener() : undefined), [keyHash, isListening]);

  // React Query drops `placeholderData` after an error, but the tapped row is still worth showing.
  const { placeholderData } = options;
  const listedData = placeholderData instanceof Function ? undefined : placeholderData;
  return useRemoteState(result, result.data === undefined ? listedData : result.data);
}

/** Turns a query's result into `RemoteData`. Data that the server now refuses is not shown. */
export function useRemoteState<T>(
  {
    error,
    dataUpdatedAt,
    refetch,
  }: Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> & { refetch(): Promise<unknown> },
  data: T | undefined,
): RemoteData<T> {
  const { clock } = useDependencies();
  const isOnline = useIsOnline();
  return {
    data: hasReason(error, 'permissionDenied', 'notFound') ? undefined : data,
    error: isOnline ? error : OFFLINE_ERROR,
    updatedAt: dataUpdatedAt && convertToClockTime(dataUpdatedAt, clock),
    // Offline, a refetch is paused and its promise would keep a refresh indicator spinning.
    refresh: () => (isOnline ? refetch() : Promise.resolve()),
  };
}

/** React Query stamps data with the system time; everything on screen uses the app's clock. */
function convertToClockTime(systemTime: Instant, clock: Clock): Instant {
  return clock.getTime() - (Date.now() - systemTime);
}

/** One document, live. */
export function createRecordQuery<T extends StoredRecord>(
  queryKey: QueryKey,
  collection: Collection<T>,
  id: string,
): QueryDefinition<T> {
  return {
    queryKey,
    fetchData: (backend) => backend.getRecord(collection, id),
    watchData: (backend, observer) => backend.watchRecord(collection, id, observer),
  };
}
