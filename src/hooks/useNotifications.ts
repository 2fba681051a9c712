import type { Notification } from '~/store/api';
import { api } from '~/store/api/api';

import { type PagedResource, REFETCH_ON_OPEN, usePagedResource } from './resource';
import { useAppSelector } from './store';

export function useNotifications(): PagedResource<Notification> {
  const cacheEntry = useAppSelector((state) => state.readCache.notifications);
  const query = api.useListNotificationPagesInfiniteQuery(undefined, REFETCH_ON_OPEN);
  return usePagedResource(query, cacheEntry);
}
