import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '~/theme';

import { ListCard } from './ListCard';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

const ROW_COUNT = 4;

export function ListSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.rowIcon} height={sizes.rowIcon} />
            <View style={styles.leadingColumn}>
              <Skeleton width={index % 2 === 0 ? '85%' : '65%'} height={14} />
              <Skeleton width="50%" height={12} />
            </View>
            <View style={styles.trailingColumn}>
              <Skeleton width={68} height={14} />
              <Skeleton width={80} height={18} />
            </View>
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  leadingColumn: { flex: 1, gap: spacing.sm },
  trailingColumn: { alignItems: 'flex-end', gap: spacing.sm },
});
