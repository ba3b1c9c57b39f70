import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Device, DeviceStatus } from '@/api/generated';
import { DEVICE_STATUS_APPEARANCE } from '@/constants/deviceStatus';
import { colors, shadows, tones } from '@/constants/theme';
import { useServices } from '@/services/ServicesContext';
import type { Coordinate } from '@/utils/geodesy';

import { Avatar } from '../Avatar';

const MARKER_SIZE = 100;
/** An arrowhead at the top of the marker, pointing north. */
const HEADING_ARROW_PATH = 'M50 1.5 L60 22 L50 18 L40 22 Z';

interface DeviceMarkerProps {
  device: Pick<Device, 'nickname' | 'avatarUrl'>;
  coordinate: Coordinate;
  status: DeviceStatus;
  /** Degrees clockwise from north. Shown only while `status` is moving. */
  heading: number | null;
  /** Draws an outdated position: a pale ring, with no halo or heading. */
  isStale?: boolean;
}

export function DeviceMarker({
  device: { nickname, avatarUrl },
  coordinate,
  status,
  heading,
  isStale = false,
}: DeviceMarkerProps): ReactElement {
  const { Marker } = useServices().map;
  const [displayedAvatarUrl, setDisplayedAvatarUrl] = useState<string | null>(null);
  const statusColor =
    colors[isStale ? 'disabled' : tones[DEVICE_STATUS_APPEARANCE[status].tone].accent];
  const arrowDegrees = status === 'moving' && !isStale ? heading : null;

  return (
    <Marker
      shouldAnimate
      coordinate={coordinate}
      size={MARKER_SIZE}
      zIndex={10}
      accessibilityLabel={`${nickname} on the map`}
      appearanceKey={[statusColor, arrowDegrees, avatarUrl, displayedAvatarUrl].join()}
    >
      <View
        className="absolute inset-0 rounded-full"
        style={{ backgroundColor: statusColor, opacity: isStale ? 0 : 0.18 }}
      />
      {arrowDegrees !== null && (
        <View aria-label={`Heading ${Math.round(arrowDegrees)}°`} className="absolute inset-0">
          <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
            <Path
              d={HEADING_ARROW_PATH}
              transform={`rotate(${arrowDegrees} ${MARKER_SIZE / 2} ${MARKER_SIZE / 2})`}
              fill={statusColor}
              stroke={colors.card}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
      <View className="rounded-full bg-card p-[3px]" style={shadows.floating}>
        <View className="rounded-full p-1" style={{ backgroundColor: statusColor }}>
          <Avatar
            kind="device"
            avatarUrl={avatarUrl}
            size={46}
            onDisplay={() => setDisplayedAvatarUrl(avatarUrl)}
          />
        </View>
      </View>
    </Marker>
  );
}
