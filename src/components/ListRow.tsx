import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type ColorName, pressedStyle, spacing } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  role = 'button',
  isChecked,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
