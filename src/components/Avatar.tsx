import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, createCircleStyle } from '~/theme';
import { getInitials } from '~/utils/names';

import { Text } from './Text';

export function Avatar({ name, size = 48 }: { name: string; size?: number }): ReactNode {
  return (
    <View style={createCircleStyle(size, colors.brandTintStrong)} aria-hidden>
      <Text variant="bodyBold" color="brandDark" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
