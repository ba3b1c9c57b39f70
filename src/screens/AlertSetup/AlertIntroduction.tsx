import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ALARM_APPEARANCE, ALARM_TYPES } from '@/constants/alarmTypes';

export function AlertIntroduction(): ReactElement {
  return (
    <View className="gap-2 rounded-card bg-ink p-5">
      <View className="mb-2 flex-row gap-2.5">
        {ALARM_TYPES.map((type) => {
          const { icon, tone } = ALARM_APPEARANCE[type];
          return <IconTile key={type} icon={icon} tone={tone} />;
        })}
      </View>
      <Text variant="heading" color="card">
        Know when it’s touched
      </Text>
      <Text color="mutedOnInk">
        Sidestand alerts you if the bike is shaken, its wire is cut, its tracker goes offline or its
        battery runs low.
      </Text>
    </View>
  );
}
