import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/Text';
import { ALARM_APPEARANCE, ALARM_TYPES } from '@/constants/alarmTypes';
import { shadows } from '@/constants/theme';
import type { AlarmFilter } from '@/store/alarmsSlice';

const FILTERS = ['all', ...ALARM_TYPES] as const;

interface AlarmFilterBarProps {
  value: AlarmFilter;
  onChange: (filter: AlarmFilter) => void;
}

export function AlarmFilterBar({ value, onChange }: AlarmFilterBarProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Alarm type">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter pt-3"
      >
        {FILTERS.map((filter) => (
          <Pressable
            key={filter}
            role="radio"
            aria-checked={filter === value}
            onPress={() => onChange(filter)}
            className="min-h-12 justify-center py-1 active:opacity-70"
          >
            <View
              className={`rounded-full px-4 py-2.5 ${filter === value ? 'bg-ink' : 'bg-card'}`}
              style={shadows.card}
            >
              <Text variant="control" color={filter === value ? 'brand' : 'ink'}>
                {filter === 'all' ? 'All' : ALARM_APPEARANCE[filter].label}
              </Text>
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
