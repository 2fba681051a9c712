import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { colors, radii } from '~/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius = radii.pill,
}: SkeletonProps): ReactNode {
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.neutralTint }} />
  );
}
