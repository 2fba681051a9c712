import type { CSSProperties, ReactNode } from 'react';
import type { CalendarProps } from '~/services/DatePicker';
import { colors } from '~/theme';

const inputStyle: CSSProperties = {
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: 8,
  font: '16px system-ui',
  padding: 14,
};

export function BrowserCalendar(props: CalendarProps): ReactNode {
  return (
    <input
      type="date"
      data-testid="calendar"
      aria-label={props.label}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={inputStyle}
    />
  );
}
