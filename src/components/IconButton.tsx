import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import {
  type ColorName,
  colors,
  createCircleStyle,
  disabledStyle,
  pressedStyle,
  sizes,
} from '~/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onBrand' : 'brand',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        variantStyles[variant],
        isDisabled && disabledStyle,
        pressed && pressedStyle,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
      <CountBadge count={badgeCount} />
    </Pressable>
  );
}

const variantStyles = StyleSheet.create({
  plain: createCircleStyle(sizes.touchTarget, 'transparent'),
  filled: createCircleStyle(sizes.touchTarget, colors.brand),
});
