import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { measurePath } from '@/utils/geodesy';

import { DirectionArrow } from './DirectionArrow';
import { formatCompassDirection, formatRouteDistance, formatWalkingTime } from './formatRoute';
import { SummaryIcon, SummaryRow } from './SummaryRow';
import type { Arrival } from './useArrival';
import type { PhonePosition } from './usePhonePosition';
import type { VehicleTarget } from './useVehicleTarget';

interface RouteSummaryProps {
  phonePosition: PhonePosition;
  target: VehicleTarget;
  arrival: Arrival | null;
}

function Distance({ prefix, meters }: { prefix?: string; meters: number }): ReactElement {
  const { value, unit } = formatRouteDistance(meters);
  return (
    <Text variant="heading" maxFontSizeMultiplier={1.2} style={{ lineHeight: 48 }}>
      {prefix}
      <Text variant="display">{prefix ? ` ${value} ` : `${value} `}</Text>
      {unit}
    </Text>
  );
}

export function RouteSummary({ phonePosition, target, arrival }: RouteSummaryProps): ReactElement {
  const { distanceMeters, bearingDegrees } = measurePath(
    phonePosition.coordinate,
    target.coordinate,
  );
  const accuracyMeters = phonePosition.accuracyMeters ?? 0;
  const isWithinAccuracy = distanceMeters <= accuracyMeters;
  const direction = formatCompassDirection(bearingDegrees);

  if (arrival) {
    const tone = arrival.isConfirmed ? 'success' : 'warning';
    // 20 m spans several rows of a car park, so the arrow stays while it has a direction.
    const graphic = isWithinAccuracy ? (
      <SummaryIcon icon={arrival.isConfirmed ? 'check-bold' : 'map-marker-question'} tone={tone} />
    ) : (
      <DirectionArrow bearingDegrees={bearingDegrees} tone={tone} />
    );
    const hint = `About ${Math.round(distanceMeters)} m to the ${direction.toLowerCase()}`;
    return (
      <SummaryRow graphic={graphic} caption={isWithinAccuracy ? undefined : hint}>
        <Text role="heading" variant="heading">
          {arrival.message}
        </Text>
      </SummaryRow>
    );
  }

  // The rider may be on any side of the bike, so only an upper bound of the distance is true.
  if (isWithinAccuracy) {
    return (
      <SummaryRow
        graphic={<SummaryIcon icon="map-marker-radius" tone="info" />}
        caption="Your location is too rough for a direction"
      >
        <Distance prefix="Within" meters={distanceMeters + accuracyMeters} />
      </SummaryRow>
    );
  }

  const walkingTime = target.status === 'moving' ? null : formatWalkingTime(distanceMeters);
  return (
    <SummaryRow
      graphic={<DirectionArrow bearingDegrees={bearingDegrees} />}
      caption={[direction, 'straight line', walkingTime].filter(Boolean).join(' · ')}
    >
      <Distance
        prefix={phonePosition.quality === 'fresh' ? undefined : 'About'}
        meters={distanceMeters}
      />
    </SummaryRow>
  );
}
