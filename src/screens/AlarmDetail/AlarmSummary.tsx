import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Alarm } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ALARM_APPEARANCE } from '@/constants/alarmTypes';
import { formatDay, formatTimeWithSeconds } from '@/utils/formatTime';
import { formatCoordinate, getCoordinate } from '@/utils/geodesy';

export function AlarmSummary({ alarm }: { alarm: Alarm }): ReactElement {
  const { label, icon, tone, description } = ALARM_APPEARANCE[alarm.type];
  const coordinate = getCoordinate(alarm);
  const fields = Object.entries({
    Device: alarm.nickname,
    Time: `${formatDay(alarm.ts)}, ${formatTimeWithSeconds(alarm.ts)}`,
    Address: alarm.address,
    Coordinates: coordinate && formatCoordinate(coordinate),
  }).filter(([, value]) => value !== null);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} size={54} />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {label}
          </Text>
          <Text variant="caption" color="muted">
            {description}
          </Text>
        </View>
      </View>
      {coordinate === null && (
        <Banner
          tone="warning"
          icon="map-marker-off"
          message="The tracker sent no position with this alarm."
        />
      )}
      {coordinate !== null && alarm.isLastKnownPosition && (
        <Banner
          tone="warning"
          icon="map-marker-question"
          message="This is the last known position."
        />
      )}
      <View className="rounded-button bg-page px-4">
        {fields.map(([name, value], index) => (
          <View
            key={name}
            className={`flex-row flex-wrap justify-between gap-x-4 border-border py-3 ${index > 0 ? 'border-t' : 'border-t-0'}`}
          >
            <Text variant="caption" color="muted">
              {name}
            </Text>
            <Text selectable variant="control" className="shrink">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
