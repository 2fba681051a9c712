import { type PagedResource, REFETCH_ON_OPEN, usePagedResource } from '~/hooks/resource';
import { useAppSelector } from '~/hooks/store';
import type { Notification } from '~/store/api';
import { api } from '~/store/api/api';

export function useNotifications(): PagedResource<Notification> {
  const cacheEntry = useAppSelector((state) => state.readCache.notifications);
  const query = api.useListNotificationPagesInfiniteQuery(undefined, REFETCH_ON_OPEN);
  return usePagedResource(query, cacheEntry);
}
