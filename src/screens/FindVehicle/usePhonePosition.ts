import { useEffect, useState } from 'react';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { PhoneFix } from '@/services/phoneLocation';
import { useServices } from '@/services/ServicesContext';

import { INITIAL_TRACKING, startPhoneTracking } from './phoneTracking';
import type { AccessState } from './useLocationAccess';

export type FixQuality = 'fresh' | 'stale' | 'approximate';

export interface PhonePosition extends PhoneFix {
  quality: FixQuality;
}

export interface TrackedPhone {
  /** Null without access, and while there is no fix to guide from. */
  position: PhonePosition | null;
  hasTimedOut: boolean;
  retry: () => void;
}

/** Tracks the phone while the screen is active. The position stays in component state only. */
export function usePhonePosition(access: AccessState): TrackedPhone {
  const { phoneLocation } = useServices();
  const isScreenActive = useIsScreenActive();
  const [{ fix, isFresh, hasTimedOut }, setTracking] = useState(INITIAL_TRACKING);
  const [retryCount, setRetryCount] = useState(0);
  const isGranted = access === 'precise' || access === 'approximate';

  useEffect(() => {
    if (!isScreenActive || !isGranted) return;
    const stopTracking = startPhoneTracking(phoneLocation, setTracking);
    return () => {
      stopTracking();
      setTracking(INITIAL_TRACKING);
    };
    // access and retryCount restart tracking, so that a change of precision drops the old fix.
  }, [phoneLocation, isScreenActive, isGranted, access, retryCount]);

  function getPosition(): PhonePosition | null {
    if (!isGranted || !fix) return null;
    if (access === 'approximate') return { ...fix, quality: 'approximate' };
    if (isFresh) return { ...fix, quality: 'fresh' };
    // A cached fix is the fallback once the search for a fresh one has timed out.
    return hasTimedOut ? { ...fix, quality: 'stale' } : null;
  }

  return { position: getPosition(), hasTimedOut, retry: () => setRetryCount((count) => count + 1) };
}
