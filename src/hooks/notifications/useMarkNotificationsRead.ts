import { useCallback } from 'react';

import { useAppDispatch } from '~/hooks/store';
import { type ApiError, toApiError } from '~/store/api';
import { api, UNTRACKED } from '~/store/api/api';

/** `null` marks every notification. Resolves to the error when the server does not confirm. */
type MarkNotificationsRead = (notificationIds: string[] | null) => Promise<ApiError | null>;

/** The list changes at once, and changes back if the request fails. */
export function useMarkNotificationsRead(): MarkNotificationsRead {
  const dispatch = useAppDispatch();

  return useCallback(
    async (notificationIds) => {
      const patch = dispatch(
        api.util.updateQueryData('listNotificationPages', undefined, ({ pages }) => {
          const notifications = pages
            .flatMap((page) => page.items)
            .filter(({ id, read }) => !read && (notificationIds?.includes(id) ?? true));
          for (const notification of notifications) notification.read = true;
          for (const page of pages) {
            page.unreadCount = notificationIds ? page.unreadCount - notifications.length : 0;
          }
        }),
      );
      const { error } = await dispatch(
        api.endpoints.markNotificationsRead.initiate(
          { markNotificationsReadRequest: { notificationIds } },
          UNTRACKED,
        ),
      );
      if (!error) return null;
      patch.undo();
      return toApiError(error);
    },
    [dispatch],
  );
}
