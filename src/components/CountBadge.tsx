import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '~/theme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Overlays the top right corner of its parent, whose accessible name includes the count. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  const countText = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count;
  return (
    <View style={styles.badge} aria-hidden>
      <Text variant="captionStrong" color="onBrand" allowFontScaling={false}>
        {countText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -1,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
});
