import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimeInputProps, DateTimePicker } from '@/services/dateTimePicker';

const DATE_TIME_INPUT_FORMAT = 'yyyy-MM-dd HH:mm';

/** A text field in place of the system pickers. Text that is not a selectable date is ignored. */
function DateTimeInput({
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  function handleChangeText(text: string): void {
    const date = parse(text, DATE_TIME_INPUT_FORMAT, value);
    if (isValid(date) && date <= maximumDate) onChange(date);
  }

  return (
    <TextInput
      aria-label={accessibilityLabel}
      defaultValue={format(value, DATE_TIME_INPUT_FORMAT)}
      onChangeText={handleChangeText}
      className="min-h-12 w-48 grow rounded-tile bg-control px-4 font-bold text-[16px] text-ink"
    />
  );
}

export function createDateTimePickerStandIn(): DateTimePicker {
  return { DateTimeInput };
}
