import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { formatAge } from '@/utils/formatTime';

import type { VehicleTarget } from './useVehicleTarget';

const NO_BREAK_SPACE = '\u00a0';

interface TargetBannerProps {
  target: VehicleTarget;
  isReconnecting: boolean;
}

/** Gives the most important reason why the bike may not be where its marker is. */
export function TargetBanner({ target, isReconnecting }: TargetBannerProps): ReactElement | null {
  if (isReconnecting) {
    const message = 'Can’t reach Sidestand. Showing the last known position.';
    return <Banner isFloating tone="neutral" icon="cloud-off-outline" message={message} />;
  }
  if (target.status === 'offline') {
    const age = formatAge(target.ageSeconds).replaceAll(' ', NO_BREAK_SPACE);
    const message = `Tracker offline. Last known position, ${age}.`;
    return <Banner isFloating tone="warning" icon="signal-off" message={message} />;
  }
  if (target.status === 'moving' && !target.isStatusStale) {
    const message = 'Your bike is moving. If it’s stolen, call the police.';
    return <Banner isFloating tone="warning" icon="speedometer" message={message} />;
  }
  return null;
}
