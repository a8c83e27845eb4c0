import type { Instant } from './time';

/** Server data as a screen sees it. `data` is undefined until the cache or the server supplies it. */
export interface RemoteData<T> {
  data: T | undefined;
  /** Why `data` is missing or may be outdated. Offline, it has the reason `offline`. */
  error: Error | null;
  /** Zero until this query has been answered, as when `data` is the list row that was tapped. */
  updatedAt: Instant;
  refresh(): Promise<unknown>;
}

export interface RemoteList<T> extends RemoteData<T[]> {
  loadMore?(): void;
  isLoadingMore?: boolean;
}
