import type { Notification } from '~/store/api';
import { api } from '~/store/api/api';

import { type PagedResource, usePagedResource } from './resource';
import { useAppSelector } from './store';

export function useNotifications(): PagedResource<Notification> {
  const cacheEntry = useAppSelector((state) => state.readCache.notifications);
  return usePagedResource(api.useListNotificationPagesInfiniteQuery(), cacheEntry);
}
