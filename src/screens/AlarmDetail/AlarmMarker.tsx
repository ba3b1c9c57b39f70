import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AlarmType } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { ALARM_APPEARANCE } from '@/constants/alarmTypes';
import { colors, tones } from '@/constants/theme';
import { useServices } from '@/services/ServicesContext';
import type { Coordinate } from '@/utils/geodesy';

const MARKER_SIZE = 104;

export function AlarmMarker({
  type,
  coordinate,
}: {
  type: AlarmType;
  coordinate: Coordinate;
}): ReactElement {
  const { Marker } = useServices().map;
  const { label, icon, tone } = ALARM_APPEARANCE[type];
  const backgroundColor = colors[tones[tone].accent];
  return (
    <Marker
      coordinate={coordinate}
      size={MARKER_SIZE}
      accessibilityLabel={`${label} alarm on the map`}
    >
      <View
        className="items-center justify-center"
        style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
      >
        <View className="absolute inset-0 rounded-full opacity-20" style={{ backgroundColor }} />
        <View
          className="h-14 w-14 items-center justify-center rounded-full border-[3px] border-card"
          style={{ backgroundColor }}
        >
          <Icon name={icon} size={26} color="card" />
        </View>
      </View>
    </Marker>
  );
}
