import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { STATUS_APPEARANCES } from '~/components/statusAppearances';
import { Text } from '~/components/Text';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { useMalaysiaDate } from '~/hooks/useMalaysiaDate';
import { useFormatters } from '~/i18n/useFormatters';
import type { Notification } from '~/store/api';
import { colors, createCircleStyle, pressedStyle, radii, sizes, spacing, tones } from '~/theme';
import { getMalaysiaDate } from '~/utils/dates';

import { describeNotification } from './describeNotification';

interface NotificationRowProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const { status, title, body } = describeNotification(notification, t);
  const { icon, tone } = STATUS_APPEARANCES[status];
  const { foreground, background } = tones[tone];
  const hasLargeText = useHasLargeText();
  const today = useMalaysiaDate();
  const isUnread = !notification.read;
  const date = getMalaysiaDate(notification.at);
  const time = date >= today ? formatTime(notification.at) : formatShortDate(date);
  const label = [...(isUnread ? [t('notifications.unread')] : []), title, body, time].join(', ');

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(notification)}
      style={({ pressed }) => [styles.row, isUnread && styles.unreadRow, pressed && pressedStyle]}
    >
      {!hasLargeText && (
        <View style={createCircleStyle(sizes.rowIcon, isUnread ? colors.surface : background)}>
          <Icon name={icon} color={foreground} />
        </View>
      )}
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant={isUnread ? 'bodyBold' : 'bodyStrong'} style={styles.title}>
            {title}
          </Text>
          <View style={styles.time}>
            {isUnread && <View style={styles.unreadDot} />}
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
          </View>
        </View>
        <Text variant="small" color="textSecondary" numberOfLines={4}>
          {body}
        </Text>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.notice },
  unreadRow: { backgroundColor: colors.brandTint },
  content: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  unreadDot: createCircleStyle(spacing.sm, colors.brand),
});
