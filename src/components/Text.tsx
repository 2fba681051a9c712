import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, colors, type TextVariant, typography } from '~/theme';

import { useMaxFontScale } from './FontScaleLimit';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentred = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const maxFontScale = useMaxFontScale(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], { color: colors[color] }, isCentred && styles.centred, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
