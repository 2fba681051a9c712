import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '~/hooks/useHasLargeText';
import { spacing } from '~/theme';

import { Text } from './Text';

export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  const isSideBySide = !useHasLargeText();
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
