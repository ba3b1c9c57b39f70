import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, shadows } from '@/constants/theme';
import { useServices } from '@/services/ServicesContext';
import type { Coordinate } from '@/utils/geodesy';

import type { PhonePosition } from './usePhonePosition';

const CIRCLE_ALPHA_HEX = '24';

interface RouteOverlayProps {
  phonePosition: PhonePosition;
  destination: Coordinate;
}

/** The line to the bike, and the phone's dot within its accuracy circle. */
export function RouteOverlay({ phonePosition, destination }: RouteOverlayProps): ReactElement {
  const { Circle, Marker, Polyline } = useServices().map;
  const { coordinate, accuracyMeters, quality } = phonePosition;
  const isStale = quality === 'stale';
  const color = isStale ? colors.neutral : colors.info;
  return (
    <>
      {accuracyMeters !== null && (
        <Circle
          center={coordinate}
          radiusMeters={accuracyMeters}
          color={color + CIRCLE_ALPHA_HEX}
          accessibilityLabel={`Accurate to ${Math.round(accuracyMeters)} m`}
        />
      )}
      <Polyline
        isDotted
        coordinates={[coordinate, destination]}
        color={colors.ink}
        width={6}
        accessibilityLabel="Route to your vehicle"
      />
      <Marker
        shouldAnimate
        appearanceKey={color}
        coordinate={coordinate}
        size={36}
        zIndex={20}
        accessibilityLabel={isStale ? 'Your last known location' : 'Your location'}
      >
        <View
          className="h-6 w-6 rounded-full border-4 border-card"
          style={[{ backgroundColor: color }, shadows.card]}
        />
      </Marker>
    </>
  );
}
