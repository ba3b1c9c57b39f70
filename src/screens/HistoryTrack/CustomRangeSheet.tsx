import { endOfToday, min, startOfMinute } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ModalSheet } from '@/components/ModalSheet';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';

import { getRangeErrorCode, type TimeRange } from './period';

const FIELDS = [
  { name: 'from', label: 'Start' },
  { name: 'to', label: 'End' },
] as const;

interface CustomRangeSheetProps {
  initialRange: TimeRange;
  onSubmit: (range: TimeRange) => void;
  onClose: () => void;
}

export function CustomRangeSheet({
  initialRange,
  onSubmit,
  onClose,
}: CustomRangeSheetProps): ReactElement {
  const { DateTimeInput } = useServices().dateTimePicker;
  const [maximumDate] = useState(() => startOfMinute(endOfToday()));
  const [range, setRange] = useState({ ...initialRange, to: min([initialRange.to, maximumDate]) });
  const errorCode = getRangeErrorCode(range);

  return (
    <ModalSheet title="Choose a period" onClose={onClose}>
      <Text color="muted">Any start and end, up to 7 days apart.</Text>
      {FIELDS.map(({ name, label }) => (
        <View
          key={name}
          className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1"
        >
          <Text variant="label" color="muted" className="min-w-14">
            {label}
          </Text>
          <DateTimeInput
            accessibilityLabel={label}
            value={range[name]}
            maximumDate={maximumDate}
            onChange={(value) => setRange({ ...range, [name]: startOfMinute(value) })}
          />
        </View>
      ))}
      {errorCode && (
        <Banner tone="danger" icon="alert-circle" message={getErrorMessage({ code: errorCode })} />
      )}
      <Button label="Show track" isDisabled={errorCode !== null} onPress={() => onSubmit(range)} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </ModalSheet>
  );
}
