import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  accessibilityLabel: string;
  value: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
}

export interface DateTimePicker {
  /** Shows a date and time in the phone's time zone, and edits them to the minute. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
