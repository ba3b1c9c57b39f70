import { useEffect, useState } from 'react';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useServices } from '@/services/ServicesContext';

import { subscribeToSensor } from './subscribeToSensor';

/** Returns degrees clockwise from north, or null without a reliable compass. */
export function useCompassHeading(): number | null {
  const { phoneLocation } = useServices();
  const isScreenActive = useIsScreenActive();
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);

  useEffect(() => {
    if (!isScreenActive) return;
    return subscribeToSensor((listener) => phoneLocation.watchHeading(listener), setHeadingDegrees);
  }, [isScreenActive, phoneLocation]);

  return headingDegrees;
}
