import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '~/components/Card';
import { Skeleton } from '~/components/Skeleton';
import { SkeletonGroup } from '~/components/SkeletonGroup';
import { radii, sizes, spacing } from '~/theme';

const CARD_COUNT = 3;

export function CentreListSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width="60%" height={16} />
          <Skeleton width="80%" height={12} />
          <Skeleton width="45%" height={20} />
          <Skeleton height={sizes.touchTarget} radius={radii.button} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
