import { useEffect, useRef, useState } from 'react';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { PhoneFix } from '@/services/phoneLocation';
import { useServices } from '@/services/ServicesContext';

import { INITIAL_TRACKING, startPhoneTracking, type MeasuredFix } from './phoneTracking';
import type { AccessState } from './useLocationAccess';

const MAX_FRESH_AGE_MS = 30_000;

export type FixQuality = 'fresh' | 'stale' | 'approximate';

export interface PhonePosition extends PhoneFix {
  quality: FixQuality;
  ageMs: number;
}

export interface TrackedPhone {
  /** Null without access, and while there is no fix to guide from. */
  phonePosition: PhonePosition | null;
  hasTimedOut: boolean;
  restartTracking: () => void;
}

/** Tracks the phone while the screen is active. The position stays in component state only. */
export function usePhonePosition(access: AccessState): TrackedPhone {
  const { phoneLocation } = useServices();
  const isScreenActive = useIsScreenActive();
  const [{ fix, fixAgeMs, hasTimedOut, isResumed }, setTracking] = useState(INITIAL_TRACKING);
  const [restartCount, setRestartCount] = useState(0);
  // Outlives a retry and a locked screen, since a car park may never give another fix.
  const retainedFix = useRef<MeasuredFix | null>(null);
  const isGranted = access === 'precise' || access === 'approximate';

  useEffect(() => {
    retainedFix.current = null;
  }, [access]);

  useEffect(() => {
    if (!isScreenActive || !isGranted) return;
    const stopTracking = startPhoneTracking(phoneLocation, retainedFix.current, (tracking) => {
      retainedFix.current = tracking.fix;
      setTracking(tracking);
    });
    return () => {
      stopTracking();
      setTracking(INITIAL_TRACKING);
    };
    // access and restartCount restart tracking, for a change of precision and for a retry.
  }, [phoneLocation, isScreenActive, isGranted, access, restartCount]);

  function getQuality(): FixQuality | null {
    if (access === 'approximate') return 'approximate';
    if (fixAgeMs <= MAX_FRESH_AGE_MS) return 'fresh';
    // A cached fix is the fallback once the first search for a fresh one has timed out.
    return hasTimedOut || isResumed ? 'stale' : null;
  }

  const quality = getQuality();
  return {
    phonePosition: isGranted && fix && quality ? { ...fix, quality, ageMs: fixAgeMs } : null,
    hasTimedOut,
    restartTracking: () => setRestartCount((count) => count + 1),
  };
}
