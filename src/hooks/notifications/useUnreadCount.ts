import { useAppSelector } from '~/hooks/store';
import { api } from '~/store/api/api';

export function useUnreadCount(): number {
  const { currentData } = api.useListNotificationPagesInfiniteQuery();
  const cachedCount = useAppSelector(
    (state) => state.readCache.notifications?.data.filter(({ read }) => !read).length,
  );
  return currentData?.pages[0]?.unreadCount ?? cachedCount ?? 0;
}
