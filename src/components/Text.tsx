import { type ReactNode, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, colors, type TextVariant, typography } from '~/theme';

import { MaxFontScaleContext } from './FontScaleLimit';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
}

// Text that is already large scales less, so that an amount still fits on one line.
const MAX_VARIANT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.15, title: 1.5 };

export function Text({
  variant = 'body',
  color = 'text',
  isCentred = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_VARIANT_SCALES[variant] ?? maxFontScale)}
      style={[typography[variant], { color: colors[color] }, isCentred && styles.centred, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
