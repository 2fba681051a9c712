import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '~/components/Card';
import { Skeleton } from '~/components/Skeleton';
import { spacing } from '~/theme';

/** The outline of a card with a heading and `rowCount` detail rows. */
export function DetailCardSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton width="55%" height={20} />
        <Skeleton width="25%" height={20} />
      </View>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="22%" height={14} />
          <Skeleton width={index % 2 === 0 ? '40%' : '55%'} height={14} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
