import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '~/components/BottomSheet';
import { Button } from '~/components/Button';
import { DateField } from '~/components/form/DateField';
import { PillGroup } from '~/components/PillGroup';
import { addDays, getMalaysiaDate } from '~/utils/dates';

import type { TreatmentDateRange } from './types';

const PRESET_DAY_COUNTS = [7, 30];

interface DateRangeSheetProps {
  isOpen: boolean;
  range: TreatmentDateRange;
  onChange: (range: TreatmentDateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  isOpen,
  range,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = getMalaysiaDate();
  const values = { from: range.treatmentDateFrom ?? '', to: range.treatmentDateTo ?? '' };
  const schema = z
    .object({ from: z.string(), to: z.string() })
    .refine(({ from, to }) => to === '' || from <= to, {
      path: ['to'],
      error: t('review.filters.reversedRange'),
    });
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(schema), values });

  const presets = [
    { value: '', label: t('review.filters.anyDate') },
    ...PRESET_DAY_COUNTS.map((dayCount) => ({
      value: addDays(today, 1 - dayCount),
      label: t('review.filters.lastDays', { dayCount }),
    })),
  ];

  function applyRange({ from, to }: typeof values): void {
    reset({ from, to });
    onChange({ treatmentDateFrom: from || undefined, treatmentDateTo: to || undefined });
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('review.filters.treatmentDate')} onClose={onClose}>
      <PillGroup
        label={t('review.filters.treatmentDate')}
        options={presets}
        value={values.to ? null : values.from}
        onChange={(from) => applyRange({ from: from ?? '', to: '' })}
      />
      <DateField
        control={control}
        name="from"
        label={t('review.filters.from')}
        maximumDate={today}
      />
      <DateField control={control} name="to" label={t('review.filters.to')} maximumDate={today} />
      <Button label={t('review.filters.apply')} onPress={handleSubmit(applyRange)} />
    </BottomSheet>
  );
}
