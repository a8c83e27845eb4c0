import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { StoredRecord } from '@/domain/collection';
import type { RemoteList } from '@/domain/remoteData';
import { MINUTE_MS } from '@/domain/time';

import { type ListDefinition, useLiveList } from './core/lists';
import type { QueryDefinition } from './core/queries';
import { refetchQueries } from './core/refetchQueries';

/** The size of a whole list of the staff Queue, polled. `createList` runs for each fetch, since a filter may hold the current time. */
export function createCountQuery<T extends StoredRecord>(
  queryKey: QueryKey,
  createList: () => ListDefinition<T>,
): QueryDefinition<number> {
  return {
    queryKey,
    refetchInterval: MINUTE_MS,
    fetchData(backend) {
      const { collection, filters } = createList();
      return backend.countRecords(collection, filters);
    },
  };
}

/** A live list that refetches the counts under `countKey` when its rows change, because a count has no listener. */
export function useCountedList<T extends StoredRecord>(
  countKey: QueryKey,
  list: ListDefinition<T>,
): RemoteList<T> {
  const queryClient = useQueryClient();
  const remote = useLiveList(list);
  const previousRows = useRef(remote.data);
  const refetchCounts = useEffectEvent(() => refetchQueries(queryClient, countKey));
  useEffect(() => {
    if (previousRows.current && remote.data && previousRows.current !== remote.data)
      void refetchCounts();
    previousRows.current = remote.data;
  }, [remote.data]);
  return remote;
}
