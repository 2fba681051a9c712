import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from './Logo';

interface LogoWatermarkProps {
  size: number;
  top: number;
  right: number;
}

/** The first child of a brand-coloured view that clips its overflow. */
export function LogoWatermark({ size, top, right }: LogoWatermarkProps): ReactNode {
  return (
    <View style={[styles.watermark, { top, right }]}>
      <Logo size={size} color="onBrand" />
    </View>
  );
}

const styles = StyleSheet.create({
  watermark: {
    position: 'absolute',
    opacity: 0.08,
    pointerEvents: 'none',
    transform: [{ rotate: '14deg' }],
  },
});
