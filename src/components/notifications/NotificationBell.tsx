import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/IconButton';
import { useUnreadCount } from '~/hooks/notifications/useUnreadCount';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const label =
    unreadCount > 0 ? t('notifications.bellWithUnread', { unreadCount }) : t('notifications.title');

  return (
    <IconButton
      icon="notifications-outline"
      label={label}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
