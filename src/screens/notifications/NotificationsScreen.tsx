import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { NotificationRow } from '~/components/notifications/NotificationRow';
import { PagedList } from '~/components/PagedList';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { SectionLabel } from '~/components/SectionLabel';
import { showErrorToast } from '~/components/showErrorToast';
import { useMarkNotificationsRead } from '~/hooks/notifications/useMarkNotificationsRead';
import { useNotifications } from '~/hooks/notifications/useNotifications';
import { useOpenNotification } from '~/hooks/notifications/useOpenNotification';
import { useUnreadCount } from '~/hooks/notifications/useUnreadCount';
import { useMalaysiaDate } from '~/hooks/useMalaysiaDate';
import type { Notification } from '~/store/api';
import { spacing } from '~/theme';
import { getMalaysiaDate } from '~/utils/dates';

function getSection({ at }: Notification, today: string): 'today' | 'earlier' {
  return getMalaysiaDate(at) >= today ? 'today' : 'earlier';
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useMalaysiaDate();
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const markNotificationsRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();

  const handlePress = useCallback(
    (notification: Notification) => {
      if (!notification.read) void markNotificationsRead([notification.id]);
      openNotification(notification);
    },
    [markNotificationsRead, openNotification],
  );

  async function markAllRead(): Promise<void> {
    const error = await markNotificationsRead(null);
    if (error) showErrorToast(error, t);
  }

  function renderItem({ item, index }: ListRenderItemInfo<Notification>): ReactElement {
    const previousItem = notifications.data?.[index - 1];
    const section = getSection(item, today);
    return (
      <>
        {(!previousItem || getSection(previousItem, today) !== section) && (
          <View style={styles.sectionLabel}>
            <SectionLabel>{t(`notifications.${section}`)}</SectionLabel>
          </View>
        )}
        <NotificationRow notification={item} onPress={handlePress} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} hasBackButton>
        {unreadCount > 0 && (
          <Button
            label={t('notifications.markAllRead')}
            variant="link"
            size="compact"
            onPress={markAllRead}
          />
        )}
      </ScreenHeader>
      <PagedList
        resource={notifications}
        errorTitle={t('notifications.errorTitle')}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
        itemGap={spacing.sm}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingVertical: spacing.sm },
});
