import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '~/components/BottomSheet';
import { Button } from '~/components/Button';
import { useServices } from '~/hooks/useServices';
import { useFormatters } from '~/i18n/useFormatters';
import { clampDate, getMalaysiaDate } from '~/utils/dates';

import { type ControlledFieldProps, Field } from './Field';
import { PickerButton } from './PickerButton';

interface DateFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  minimumDate,
  maximumDate,
}: DateFieldProps<Values, Output>): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { Calendar, presentation } = useServices().datePicker;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [highlightedDate, setHighlightedDate] = useState(getMalaysiaDate);

  function openCalendar() {
    setHighlightedDate(clampDate(value || getMalaysiaDate(), minimumDate, maximumDate));
    setIsOpen(true);
  }

  function closeCalendar() {
    setIsOpen(false);
  }

  function confirmDate(date: string) {
    closeCalendar();
    onChange(date);
  }

  const calendarProps = {
    label,
    value: highlightedDate,
    minimumDate,
    maximumDate,
    locale: i18n.language,
    onDismiss: closeCalendar,
  };

  return (
    <>
      <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
        <PickerButton
          label={label}
          valueText={value ? formatDate(value) : undefined}
          placeholder={t('common.choose')}
          icon="calendar-outline"
          isInvalid={fieldState.invalid}
          onPress={openCalendar}
        />
      </Field>
      {presentation === 'dialog' && isOpen && (
        <Calendar {...calendarProps} onChange={confirmDate} />
      )}
      {presentation === 'inline' && (
        <BottomSheet isOpen={isOpen} title={label} onClose={closeCalendar}>
          <Calendar {...calendarProps} onChange={setHighlightedDate} />
          <Button label={t('common.done')} onPress={() => confirmDate(highlightedDate)} />
        </BottomSheet>
      )}
    </>
  );
}
