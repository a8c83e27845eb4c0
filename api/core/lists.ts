import { type QueryKey, hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { documentId, limit, orderBy, type QueryConstraint, startAfter } from 'firebase/firestore';
import { useMemo, useState } from 'react';

import type { Collection, StoredRecord } from '@/domain/collection';
import type { RemoteList } from '@/domain/remoteData';
import type { Backend } from '@/lib/backend';
import { useDependencies } from '@/lib/dependencies';

import { type QueryDefinition, useRemoteData, useRemoteState } from './queries';

export const PAGE_SIZE = 20;

/** The ordered fields of the last record of a page, then its id. */
export type Cursor = unknown[];

export interface Page<T> {
  items: T[];
  nextCursor: Cursor | null;
}

export interface RecordFilter<T extends StoredRecord> {
  collection: Collection<T>;
  filters: QueryConstraint[];
  order: [field: keyof T & string, direction: 'asc' | 'desc'][];
}

export interface ListDefinition<T extends StoredRecord> extends RecordFilter<T> {
  queryKey: QueryKey;
}

export interface PagedQuery<T> extends Pick<QueryDefinition<T>, 'queryKey' | 'meta'> {
  refetchInterval?: number;
  fetchPage(backend: Backend, cursor: Cursor | null): Promise<Page<T>>;
}

function buildConstraints<T extends StoredRecord>(
  { filters, order }: RecordFilter<T>,
  recordLimit: number,
): QueryConstraint[] {
  return [
    ...filters,
    ...order.map(([field, direction]) => orderBy(field, direction)),
    orderBy(documentId(), order.at(-1)?.[1]),
    limit(recordLimit),
  ];
}

export async function fetchRecordPage<T extends StoredRecord>(
  backend: Backend,
  filter: RecordFilter<T>,
  cursor: Cursor | null,
): Promise<Page<T>> {
  const items = await backend.getRecords(filter.collection, [
    ...buildConstraints(filter, PAGE_SIZE),
    ...(cursor ? [startAfter(...cursor)] : []),
  ]);
  const lastItem = items[PAGE_SIZE - 1];
  return {
    items,
    nextCursor: lastItem ? [...filter.order.map(([field]) => lastItem[field]), lastItem.id] : null,
  };
}

export function createPagedQuery<T extends StoredRecord>(list: ListDefinition<T>): PagedQuery<T> {
  return {
    queryKey: list.queryKey,
    fetchPage: (backend, cursor) => fetchRecordPage(backend, list, cursor),
  };
}

/** The first `recordLimit` records of a list, live. */
export function createLiveQuery<T extends StoredRecord>(
  list: ListDefinition<T>,
  recordLimit = PAGE_SIZE,
): QueryDefinition<T[]> {
  const constraints = buildConstraints(list, recordLimit);
  return {
    queryKey: [...list.queryKey, recordLimit],
    fetchData: (backend) => backend.getRecords(list.collection, constraints),
    watchData: (backend, observer) => backend.watchRecords(list.collection, constraints, observer),
  };
}

/** A list that is read page by page and changes only when it is refreshed or invalidated. */
export function usePagedList<T>({ fetchPage, ...options }: PagedQuery<T>): RemoteList<T> {
  const { backend } = useDependencies();
  const result = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(backend, pageParam),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items), [result.data]);
  return {
    ...useRemoteState(result, items),
    isLoadingMore: result.isFetchingNextPage,
    loadMore() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}

/** A list that follows the server while its screen is mounted. Loading more widens the listener. */
export function useLiveList<T extends StoredRecord>(list: ListDefinition<T>): RemoteList<T> {
  const keyHash = hashKey(list.queryKey);
  const [extension, setExtension] = useState<{ keyHash: string; shownItems: T[] }>();
  const shownItems = extension?.keyHash === keyHash ? extension.shownItems : undefined;
  const recordLimit = (shownItems?.length ?? 0) + PAGE_SIZE;
  const remote = useRemoteData({
    ...createLiveQuery(list, recordLimit),
    meta: { isPersisted: !shownItems },
  });
  return {
    ...remote,
    data: remote.data ?? shownItems,
    isLoadingMore: shownItems !== undefined && remote.data === undefined && !remote.error,
    loadMore() {
      if (remote.data?.length === recordLimit) setExtension({ keyHash, shownItems: remote.data });
    },
  };
}
