import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { HeadlineAmount } from '~/components/claims/HeadlineAmount';
import { Icon } from '~/components/Icon';
import { LogoWatermark } from '~/components/LogoWatermark';
import { Text } from '~/components/Text';
import { useFormatters } from '~/i18n/useFormatters';
import type { Allocation } from '~/store/api';
import { colors, pressedStyle, radii, sizes, spacing } from '~/theme';
import { formatAmount } from '~/utils/amount';
import { getYearDeadline, isPreviousYearClaimable } from '~/utils/claims/claimWindow';
import { getYear } from '~/utils/dates';

import { AllocationUsage } from './AllocationUsage';

interface AllocationCardProps {
  allocations: Allocation[];
  today: string;
}

function AllocationBalance({
  allocation,
  isPreviousYear,
}: {
  allocation: Allocation;
  isPreviousYear: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { year, availableSen } = allocation;
  const label = t('home.allocation.available', { year });
  return (
    <>
      <View accessible role="group" aria-label={`${label} ${formatAmount(availableSen)}`}>
        <Text variant="label" color="onBrand">
          {label}
        </Text>
        <HeadlineAmount amountSen={availableSen} color="onBrand" />
      </View>
      <AllocationUsage allocation={allocation} />
      {isPreviousYear && (
        <Text variant="caption" color="onBrand">
          {t('home.allocation.previousYearNote', {
            year,
            date: formatShortDate(getYearDeadline(year)),
          })}
        </Text>
      )}
    </>
  );
}

/** The current year's balance, with a switch to the previous year's while that is claimable. */
export function AllocationCard({ allocations, today }: AllocationCardProps): ReactNode {
  const { t } = useTranslation();
  const [isPreviousYearSelected, setIsPreviousYearSelected] = useState(false);

  const currentYear = getYear(today);
  const currentAllocation = allocations.find(({ year }) => year === currentYear);
  const previousAllocation = isPreviousYearClaimable(today)
    ? allocations.find(({ year }) => year === currentYear - 1)
    : undefined;
  const allocation = (isPreviousYearSelected && previousAllocation) || currentAllocation;

  function getSwitchLabel({ year, availableSen }: Allocation) {
    if (isPreviousYearSelected) return t('home.allocation.showCurrentYear', { year: currentYear });
    return t('home.allocation.showPreviousYear', { year, amount: formatAmount(availableSen) });
  }

  return (
    <View style={styles.card}>
      <View style={styles.balance}>
        <LogoWatermark size={200} top={-28} right={-52} />
        {allocation ? (
          <AllocationBalance
            allocation={allocation}
            isPreviousYear={allocation.year < currentYear}
          />
        ) : (
          <View accessible>
            <Text variant="heading" color="onBrand">
              {t('errors.no_allocation')}
            </Text>
            <Text variant="small" color="onBrand">
              {t('home.allocation.missingMessage', { year: currentYear })}
            </Text>
          </View>
        )}
      </View>
      {previousAllocation && (
        <Pressable
          role="button"
          aria-label={getSwitchLabel(previousAllocation)}
          onPress={() => setIsPreviousYearSelected(!isPreviousYearSelected)}
          style={({ pressed }) => [styles.yearSwitch, pressed && pressedStyle]}
        >
          <Text variant="label" color="brand" style={styles.yearSwitchLabel}>
            {getSwitchLabel(previousAllocation)}
          </Text>
          <Icon name="swap-horizontal" size={18} color="brand" />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, backgroundColor: colors.brandTint },
  balance: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 20,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.brand,
  },
  yearSwitch: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  yearSwitchLabel: { flex: 1 },
});
