import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useIsShortWindow } from '~/hooks/useIsShortWindow';
import { spacing, type Tone } from '~/theme';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  const isCompact = useIsShortWindow();
  useAnnouncement(title);
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Text variant="subheading" role="heading" isCentred>
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="textSecondary" isCentred>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  compact: { paddingVertical: spacing.lg },
  buttons: { maxWidth: '100%', gap: spacing.sm, paddingTop: spacing.sm },
});
