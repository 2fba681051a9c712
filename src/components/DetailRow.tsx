import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '~/hooks/useHasLargeText';
import { spacing } from '~/theme';

import { Text } from './Text';

/** A longer value is a paragraph, which is hard to read in a right-aligned column. */
const MAX_SIDE_BY_SIDE_LENGTH = 60;

export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  const isSideBySide = !useHasLargeText() && value.length <= MAX_SIDE_BY_SIDE_LENGTH;
  return (
    <View style={isSideBySide && styles.row} accessible>
      <Text variant="small" color="textMuted" style={isSideBySide && styles.label}>
        {label}
      </Text>
      <Text variant="label" style={isSideBySide && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
