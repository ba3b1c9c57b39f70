import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, Platform } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';

import type { NoRouteReason } from './noRouteReason';
import { SummaryCircle, SummaryRow } from './SummaryRow';

const LOCATION_OFF_CONTENT = {
  graphic: <IconTile icon="map-marker-off" tone="warning" size={52} />,
  title: 'Location is off; enable it in Settings to get a route',
};

const CONTENT: Record<NoRouteReason, { graphic: ReactElement; title: string; caption?: string }> = {
  asking: {
    graphic: <IconTile icon="map-marker-account" tone="info" size={52} />,
    title: 'Allow location to get a route',
    caption: 'Your position stays on this phone.',
  },
  denied: LOCATION_OFF_CONTENT,
  blocked: LOCATION_OFF_CONTENT,
  servicesOff: {
    ...LOCATION_OFF_CONTENT,
    caption:
      Platform.OS === 'ios'
        ? 'It’s off for the whole phone: Privacy & Security, then Location Services.'
        : 'It’s switched off for the whole phone.',
  },
  waiting: {
    graphic: (
      <SummaryCircle color="brandTint">
        <ActivityIndicator aria-hidden color={colors.ink} />
      </SummaryCircle>
    ),
    title: 'Finding your location…',
    caption: 'This can take a few seconds.',
  },
  timedOut: {
    graphic: <IconTile icon="crosshairs-question" tone="warning" size={52} />,
    title: 'Can’t find your location',
    caption: 'Move towards open sky. We’ll keep looking.',
  },
};

export function LocationStatus({ reason }: { reason: NoRouteReason }): ReactElement {
  const { graphic, title, caption } = CONTENT[reason];

  // A live region would reach only Android's screen reader.
  useEffect(() => {
    if (reason !== 'waiting' && reason !== 'asking')
      AccessibilityInfo.announceForAccessibility(title);
  }, [reason, title]);

  return (
    <SummaryRow graphic={graphic} caption={caption}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
    </SummaryRow>
  );
}
