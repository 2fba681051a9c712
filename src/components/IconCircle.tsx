import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createCircleStyle, sizes, type Tone, tones } from '~/theme';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'brand',
  size = sizes.rowIcon,
}: IconCircleProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View style={createCircleStyle(size, background)}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
