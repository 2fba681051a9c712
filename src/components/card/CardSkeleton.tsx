import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '~/components/Card';
import { Skeleton } from '~/components/Skeleton';
import { SkeletonGroup } from '~/components/SkeletonGroup';
import { radii, spacing } from '~/theme';

export function CardSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <Skeleton width="30%" height={20} />
        <Skeleton width="80%" height={28} />
        <Skeleton height={20} />
        <View style={styles.codes}>
          <Skeleton width={180} height={180} radius={radii.field} />
          <Skeleton width={160} height={20} />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: spacing.xl, borderRadius: radii.hero },
  codes: { alignItems: 'center', gap: spacing.xl, paddingTop: spacing.xxl },
});
