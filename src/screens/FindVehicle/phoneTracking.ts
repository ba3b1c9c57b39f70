import type { PhoneFix, PhoneLocation } from '@/services/phoneLocation';

import { getFixAgeMs, MAX_CACHED_AGE_MS, type FixTiming } from './fixAge';
import { subscribeToSensor } from './subscribeToSensor';

const FIX_TIMEOUT_MS = 15_000;
const CHECK_INTERVAL_MS = 1_000;

export interface MeasuredFix extends PhoneFix {
  /** The time of measurement on the phone's clock. */
  measuredAtMs: number;
}

export interface PhoneTracking {
  fix: MeasuredFix | null;
  fixAgeMs: number;
  /** True once tracking has run for FIX_TIMEOUT_MS. */
  hasTimedOut: boolean;
  /** True when tracking began with the fix of an earlier run. */
  isResumed: boolean;
}

export const INITIAL_TRACKING: PhoneTracking = {
  fix: null,
  fixAgeMs: Infinity,
  hasTimedOut: false,
  isResumed: false,
};

/** Reports the newest usable fix and its age. Returns the function that stops tracking. */
export function startPhoneTracking(
  phoneLocation: PhoneLocation,
  initialFix: MeasuredFix | null,
  listener: (tracking: PhoneTracking) => void,
): () => void {
  const startedAtMs = Date.now();
  let subscribedAtMs = startedAtMs;
  let latestFix = initialFix;
  let previousTiming: FixTiming | null = null;

  const getLatestAgeMs = (): number => (latestFix ? Date.now() - latestFix.measuredAtMs : Infinity);

  function reportTracking(): void {
    const fixAgeMs = getLatestAgeMs();
    listener({
      fix: fixAgeMs <= MAX_CACHED_AGE_MS ? latestFix : null,
      fixAgeMs,
      hasTimedOut: Date.now() - startedAtMs >= FIX_TIMEOUT_MS,
      isResumed: initialFix !== null,
    });
  }

  function handleFix(fix: PhoneFix): void {
    const timing = { timestampMs: fix.timestampMs, receivedAtMs: Date.now() };
    const ageMs = getFixAgeMs(timing, previousTiming);
    previousTiming = timing;
    if (ageMs === null || ageMs > Math.max(0, getLatestAgeMs())) return;
    latestFix = { ...fix, measuredAtMs: timing.receivedAtMs - ageMs };
    reportTracking();
  }

  function subscribeToFixes(): () => void {
    subscribedAtMs = Date.now();
    return subscribeToSensor((onFix) => phoneLocation.watchPosition(onFix), handleFix);
  }

  reportTracking();
  let unsubscribe = subscribeToFixes();
  const timer = setInterval(() => {
    // iOS may send nothing while the phone stands still, and ends its stream on an error.
    // A new subscription asks for a new fix before the latest one becomes stale.
    if (Math.min(Date.now() - subscribedAtMs, getLatestAgeMs()) >= FIX_TIMEOUT_MS) {
      unsubscribe();
      unsubscribe = subscribeToFixes();
    }
    reportTracking();
  }, CHECK_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
