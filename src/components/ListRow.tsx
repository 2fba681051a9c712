import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useHasLargeText } from '~/hooks/useHasLargeText';
import { type ColorName, pressedStyle, spacing } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** A decoration, omitted when the text is large. */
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
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, hasLargeText && role === 'switch' && styles.stackedRow];
  const content = (
    <>
      {!hasLargeText && leading}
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

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && pressedStyle]}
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
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flexGrow: 1, flexShrink: 1 },
});
