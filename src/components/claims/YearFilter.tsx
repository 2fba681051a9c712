import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '~/components/OptionSheet';
import { Pill } from '~/components/Pill';
import { useAllocations } from '~/hooks/claims/useAllocations';

interface YearFilterProps {
  /** `undefined` selects every year. */
  year: number | undefined;
  onChange: (year: number | undefined) => void;
}

export function YearFilter({ year, onChange }: YearFilterProps): ReactNode {
  const { t } = useTranslation();
  const allocations = useAllocations().data ?? [];
  const [isOpen, setIsOpen] = useState(false);

  const formatYear = (value: number | undefined) => String(value ?? t('claims.list.allYears'));
  // Every submitted claim belongs to a year that has an allocation.
  const years = allocations
    .map((allocation) => allocation.year)
    .sort((left, right) => right - left);

  return (
    <>
      <Pill
        label={String(year ?? t('claims.list.year'))}
        accessibilityLabel={t('claims.list.yearFilterWithValue', { year: formatYear(year) })}
        isSelected={year !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('claims.list.yearFilter')}
        options={[undefined, ...years].map((value) => ({ value, label: formatYear(value) }))}
        value={year}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
