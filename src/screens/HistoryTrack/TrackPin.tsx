import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useServices } from '@/services/ServicesContext';
import type { Coordinate } from '@/utils/geodesy';

// A round trip ends where it starts, so the start pin is larger and shows around the end pin.
const PINS = {
  isolatedFix: {
    label: 'Single position',
    icon: 'map-marker',
    color: 'card',
    fill: 'bg-ink',
    size: 24,
    zIndex: 3,
  },
  start: {
    label: 'Start pin',
    icon: 'play',
    color: 'card',
    fill: 'bg-success',
    size: 36,
    zIndex: 4,
  },
  end: {
    label: 'End pin',
    icon: 'flag-checkered',
    color: 'card',
    fill: 'bg-danger',
    size: 28,
    zIndex: 5,
  },
  playback: {
    label: 'Playback position',
    icon: 'motorbike',
    color: 'ink',
    fill: 'bg-brand',
    size: 34,
    zIndex: 6,
  },
} as const;

type PinKind = keyof typeof PINS;

const PinBadge = memo(function PinBadge({ kind }: { kind: PinKind }): ReactElement {
  const { icon, color, fill, size } = PINS[kind];
  return (
    <View
      className={`items-center justify-center rounded-full border-[2.5px] border-card ${fill}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
});

interface TrackPinProps {
  kind: PinKind;
  coordinate: Coordinate;
}

export function TrackPin({ kind, coordinate }: TrackPinProps): ReactElement {
  const { Marker } = useServices().map;
  const { label, size, zIndex } = PINS[kind];
  return (
    <Marker coordinate={coordinate} size={size} zIndex={zIndex} accessibilityLabel={label}>
      <PinBadge kind={kind} />
    </Marker>
  );
}
