import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { CalendarProps, DatePicker } from '~/services/DatePicker';
import { colors } from '~/theme';

interface NativeDateProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

// The native pickers work in the device's time zone, so both conversions use local time.
function parseLocalDate(date: string, time: string): Date {
  return new Date(`${date}T${time}`);
}

function formatLocalDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

function getNativeDateProps(props: CalendarProps): NativeDateProps {
  const { value, minimumDate, maximumDate, onChange } = props;
  return {
    value: parseLocalDate(value, '12:00:00'),
    minimumDate: minimumDate ? parseLocalDate(minimumDate, '00:00:00') : undefined,
    maximumDate: maximumDate ? parseLocalDate(maximumDate, '23:59:59') : undefined,
    onValueChange: (_event, date) => onChange(formatLocalDate(date)),
  };
}

function InlineCalendar(props: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      {...getNativeDateProps(props)}
      aria-label={props.label}
      mode="date"
      display="inline"
      locale={`${props.locale}-MY`}
      themeVariant="light"
      accentColor={colors.brand}
    />
  );
}

function DialogCalendar(props: CalendarProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeDateProps(props),
      mode: 'date',
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    }),
  );

  // Opening again on a later render would reset the day that the user has selected.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const datePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Calendar: DialogCalendar }
    : { presentation: 'inline', Calendar: InlineCalendar };
