import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '~/components/Text';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { useIsNarrowWindow } from '~/hooks/useIsNarrowWindow';
import type { Allocation } from '~/store/api';
import { colors, createCircleStyle, radii, spacing } from '~/theme';
import { formatAmount } from '~/utils/amount';

const BAR_HEIGHT = 8;

/** A bar of the spent and pending shares of the limit, with its legend. */
export function AllocationUsage({ allocation }: { allocation: Allocation }): ReactNode {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const { spentSen, pendingSen, limitSen } = allocation;
  const segments = [
    { label: t('home.allocation.spent'), amountSen: spentSen, color: colors.onBrand },
    { label: t('home.allocation.pending'), amountSen: pendingSen, color: colors.highlight },
  ];
  const legendItems = [
    ...segments,
    { label: t('home.allocation.limit'), amountSen: limitSen, color: colors.onBrandOverlay },
  ];

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {segments
          .filter(({ amountSen }) => amountSen > 0)
          .map(({ label, amountSen, color }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { width: `${(amountSen / limitSen) * 100}%`, backgroundColor: color },
              ]}
            />
          ))}
      </View>
      <View style={!isNarrowWindow && styles.legendColumns}>
        {legendItems.map(({ label, amountSen, color }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${formatAmount(amountSen)}`}
            style={isNarrowWindow && !hasLargeText && styles.legendRow}
          >
            <View style={styles.legendLabel}>
              <View style={createCircleStyle(BAR_HEIGHT, color)} />
              <Text variant="caption" color="onBrand">
                {label}
              </Text>
            </View>
            <Text variant="bodyStrong" color="onBrand">
              {formatAmount(amountSen)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandOverlay,
  },
  segment: { minWidth: spacing.xs, flexShrink: 1 },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  legendColumns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
  },
});
