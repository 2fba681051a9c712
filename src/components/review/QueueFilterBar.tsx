import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '~/components/OptionSheet';
import { Pill } from '~/components/Pill';
import { ScrollRow } from '~/components/ScrollRow';
import { useFormatters } from '~/i18n/useFormatters';
import { CLAIM_CATEGORIES } from '~/utils/claims/categories';

import { DateRangeSheet } from './DateRangeSheet';
import type { QueueFilters } from './types';

interface QueueFilterBarProps {
  filters: QueueFilters;
  onChange: (filters: QueueFilters) => void;
}

export function QueueFilterBar({ filters, onChange }: QueueFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'category' | 'dateRange' | null>(null);
  const { category, treatmentDateFrom: from, treatmentDateTo: to } = filters;

  const categoryOptions = [
    { value: undefined, label: t('review.filters.allCategories') },
    ...CLAIM_CATEGORIES.map((value) => ({ value, label: t(`common.category.${value}`) })),
  ];

  function describeDateRange(): string {
    if (from && to) return `${formatShortDate(from)} – ${formatShortDate(to)}`;
    if (from) return t('review.filters.fromDate', { date: formatShortDate(from) });
    if (to) return t('review.filters.untilDate', { date: formatShortDate(to) });
    return t('review.filters.anyDate');
  }

  return (
    <>
      <ScrollRow>
        <Pill
          hasMenu
          label={t(category ? `common.category.${category}` : 'review.filters.allCategories')}
          isSelected={category !== undefined}
          onPress={() => setOpenSheet('category')}
        />
        <Pill
          hasMenu
          label={describeDateRange()}
          isSelected={Boolean(from ?? to)}
          onPress={() => setOpenSheet('dateRange')}
        />
      </ScrollRow>
      <OptionSheet
        isOpen={openSheet === 'category'}
        title={t('review.filters.category')}
        options={categoryOptions}
        value={category}
        onChange={(value) => onChange({ ...filters, category: value })}
        onClose={() => setOpenSheet(null)}
      />
      <DateRangeSheet
        isOpen={openSheet === 'dateRange'}
        range={filters}
        onChange={(range) => onChange({ ...filters, ...range })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
