import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Device } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatAge } from '@/utils/formatTime';
import { formatCoordinate } from '@/utils/geodesy';

import type { VehicleTarget } from './useVehicleTarget';

/** Below this window width, at normal text size, the text needs the avatar's space. */
const MIN_WIDTH_WITH_AVATAR = 375;

interface VehicleRowProps {
  device: Device;
  target: VehicleTarget;
}

export function VehicleRow({ device, target }: VehicleRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View className="flex-row items-center gap-3 rounded-button bg-page px-3.5 py-3">
      {width / fontScale >= MIN_WIDTH_WITH_AVATAR && (
        <Avatar kind="device" avatarUrl={device.avatarUrl} size={42} />
      )}
      <View className="flex-1 gap-1">
        <Text variant="strong">{target.address ?? formatCoordinate(target.coordinate)}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" color="muted">
            Last fix {formatAge(target.ageSeconds)}
          </Text>
          <StatusPill status={target.status} isStale={target.isStatusStale} />
        </View>
      </View>
    </View>
  );
}
