import { useEffect, useState } from 'react';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useServices } from '@/services/ServicesContext';
import { getAngleDifference } from '@/utils/geodesy';

import { subscribeToSensor } from './subscribeToSensor';

// Android reports unfiltered samples, and none while the phone is still, so a timer steps the filter.
const FILTER_INTERVAL_MS = 50;
const FILTER_GAIN = 0.2;

function filterHeading(
  filteredDegrees: number | null,
  sampleDegrees: number | null,
): number | null {
  if (filteredDegrees === null || sampleDegrees === null) return sampleDegrees;
  const differenceDegrees = getAngleDifference(filteredDegrees, sampleDegrees);
  return Math.abs(differenceDegrees) < 1
    ? sampleDegrees
    : filteredDegrees + FILTER_GAIN * differenceDegrees;
}

/** Returns smoothed degrees clockwise from north, or null without a reliable compass. */
export function useCompassHeading(): number | null {
  const { phoneLocation } = useServices();
  const isScreenActive = useIsScreenActive();
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);

  useEffect(() => {
    if (!isScreenActive) return;
    let sampleDegrees: number | null = null;
    const unsubscribe = subscribeToSensor<number | null>(
      (listener) => phoneLocation.watchHeading(listener),
      (degrees) => (sampleDegrees = degrees),
    );
    const timer = setInterval(
      () => setHeadingDegrees((degrees) => filterHeading(degrees, sampleDegrees)),
      FILTER_INTERVAL_MS,
    );
    return () => {
      unsubscribe();
      clearInterval(timer);
      setHeadingDegrees(null);
    };
  }, [isScreenActive, phoneLocation]);

  return headingDegrees;
}
