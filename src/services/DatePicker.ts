import type { ComponentType } from 'react';

/** Every date is a `YYYY-MM-DD` string. */
export interface CalendarProps {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  locale: string;
  onChange: (date: string) => void;
  /** Called when a `dialog` calendar closes without a choice. */
  onDismiss: () => void;
}

export interface DatePicker {
  /**
   * An `inline` calendar draws in place and calls `onChange` on every change of day or month.
   * A `dialog` calendar opens its own window on mount and calls `onChange` or `onDismiss` once.
   */
  presentation: 'inline' | 'dialog';
  Calendar: ComponentType<CalendarProps>;
}
