import { type ReactNode, useContext } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  colors,
  disabledStyle,
  pressedStyle,
  radii,
  sizes,
  spacing,
} from '~/theme';

import { IsInButtonRowContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'outline' | 'tonal' | 'danger' | 'dangerOutline' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onBrand',
  outline: 'brand',
  tonal: 'brand',
  danger: 'onBrand',
  dangerOutline: 'error',
  link: 'brand',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' ? 'compact' : 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const isInButtonRow = useContext(IsInButtonRowContext);
  const color = LABEL_COLORS[variant];
  const isCompact = size === 'compact';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        variantStyles[variant],
        isInButtonRow && [styles.inButtonRow, variant === 'primary' && styles.mainInButtonRow],
        isDisabled && disabledStyle,
        pressed && pressedStyle,
        style,
      ]}
    >
      {/* The label stays in the layout while loading, so the button keeps its size. */}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
        <Text
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={color}
          isCentred
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} aria-hidden />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget },
  inButtonRow: { flexGrow: 1, paddingHorizontal: spacing.md },
  mainInButtonRow: { flexGrow: 3 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});

const variantStyles = StyleSheet.create({
  primary: { backgroundColor: colors.brand },
  outline: { borderWidth: 1, borderColor: colors.brand, backgroundColor: colors.surface },
  tonal: { backgroundColor: colors.brandTint },
  danger: { backgroundColor: colors.error },
  dangerOutline: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.surface },
  link: { paddingHorizontal: 0 },
});
