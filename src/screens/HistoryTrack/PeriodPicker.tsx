import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';

import { CustomRangeSheet } from './CustomRangeSheet';
import { formatTimeRange } from './formatTrack';
import { getTimeRange, type Period } from './period';

const PRESET_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'yesterday', label: 'Yesterday' },
  { value: 'last7Days', label: 'Last 7 days' },
] as const;

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = typeof period === 'object';

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1">
        {/* Scrolls when large text makes the presets wider than the sheet. */}
        <ScrollView
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          className="flex-1 rounded-field"
          contentContainerClassName="grow"
        >
          <View className="grow">
            <SegmentedControl<Period>
              accessibilityLabel="Period"
              options={PRESET_OPTIONS}
              value={period}
              onChange={onChange}
            />
          </View>
        </ScrollView>
        <View className="-mr-2">
          <IconButton
            variant={isCustom ? 'dark' : 'light'}
            icon="calendar-range"
            accessibilityLabel="Choose a period"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </View>
      {isCustom && (
        <Text variant="control" className="text-center">
          {formatTimeRange(period)}
        </Text>
      )}
      {isSheetOpen && (
        <CustomRangeSheet
          initialRange={getTimeRange(period)}
          onSubmit={(range) => {
            setIsSheetOpen(false);
            onChange(range);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
