import { useCallback, useMemo, useState } from 'react';

import { type ApiError, isOfflineError, toApiError } from '~/store/api';
import type { CacheEntry } from '~/store/readCacheSchema';

import { useIsOnline } from './useIsOnline';

/** A screen that opens refetches data older than 5 s, so it is current without the socket too. */
export const REFETCH_ON_OPEN = { refetchOnMountOrArgChange: 5 };

/** Server data in the form that screens render. */
export interface Resource<Data> {
  data: Data | undefined;
  /** The failure of the last request. It can accompany earlier or cached `data`. */
  error: ApiError | null;
  /** A request is running and there is no `data` yet. */
  isLoading: boolean;
  /** A `refresh` call is running. A background refetch does not set it. */
  isRefreshing: boolean;
  isOffline: boolean;
  /** When the server returned `data`, in epoch milliseconds. */
  lastUpdatedAt: number | null;
  /** Never rejects. */
  refresh: () => Promise<void>;
}

export interface PagedResource<Item> extends Resource<Item[]> {
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  /** Does nothing while a request is running or after the last page. */
  loadNextPage: () => void;
}

interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

interface InfiniteQuery<Item> extends Query<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** `cacheEntry` supplies the data until `query` has its own. */
export function useResource<Data>(
  query: Query<Data>,
  cacheEntry?: CacheEntry<Data> | null,
): Resource<Data> {
  const { currentData, isFetching, isUninitialized, refetch } = query;
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    if (isUninitialized) return;
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }, [isUninitialized, refetch]);

  const data = currentData ?? cacheEntry?.data;
  const isLoading = data === undefined && isFetching;
  const error = query.error && !isLoading ? toApiError(query.error) : null;
  const lastUpdatedAt = currentData ? query.fulfilledTimeStamp : cacheEntry?.fetchedAt;

  return {
    data,
    error,
    isLoading,
    isRefreshing,
    isOffline: !isOnline || isOfflineError(error),
    lastUpdatedAt: lastUpdatedAt ?? null,
    refresh,
  };
}

export function usePagedResource<Item>(
  query: InfiniteQuery<Item>,
  cacheEntry?: CacheEntry<Item[]> | null,
): PagedResource<Item> {
  const { currentData, fetchNextPage, hasNextPage, isFetching } = query;
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
  const resource = useResource({ ...query, currentData: items }, cacheEntry);

  const loadNextPage = useCallback(() => {
    if (hasNextPage && !isFetching) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isFetching]);

  return { ...resource, hasNextPage, isLoadingNextPage: query.isFetchingNextPage, loadNextPage };
}
