import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';

import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import { formatDate, formatTime } from '@/utils/formatTime';

import type { DateTimeInputProps, DateTimePicker } from '../dateTimePicker';

export function IosDateTimeInput({ onChange, ...pickerProps }: DateTimeInputProps): ReactElement {
  return (
    <SystemPicker
      {...pickerProps}
      mode="datetime"
      display="compact"
      themeVariant="light"
      accentColor={colors.ink}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

/** Android has no combined picker. Dismissing either dialog leaves `value` unchanged. */
export function AndroidDateTimeInput({
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  const valueText = `${formatDate(value)}, ${formatTime(value)}`;

  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: true,
      onValueChange: (_event, dateTime) => onChange(dateTime),
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}: ${valueText}`}
      onPress={openDateDialog}
      className="min-h-12 justify-center rounded-tile bg-control px-4 active:opacity-70"
    >
      <Text variant="strong">{valueText}</Text>
    </Pressable>
  );
}

export const nativeDateTimePicker: DateTimePicker = {
  DateTimeInput: Platform.OS === 'android' ? AndroidDateTimeInput : IosDateTimeInput,
};
