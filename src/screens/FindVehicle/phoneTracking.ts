import type { PhoneFix, PhoneLocation } from '@/services/phoneLocation';

import { getFixAgeMs, type FixTiming } from './fixAge';
import { subscribeToSensor } from './subscribeToSensor';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FRESH_AGE_MS = 30_000;
const CHECK_INTERVAL_MS = 1_000;

export interface PhoneTracking {
  fix: PhoneFix | null;
  isFresh: boolean;
  /** True once tracking has run for FIX_TIMEOUT_MS. */
  hasTimedOut: boolean;
}

export const INITIAL_TRACKING: PhoneTracking = { fix: null, isFresh: false, hasTimedOut: false };

/** Reports the newest usable fix and its freshness. Returns the function that stops tracking. */
export function startPhoneTracking(
  phoneLocation: PhoneLocation,
  listener: (tracking: PhoneTracking) => void,
): () => void {
  const startedAtMs = Date.now();
  let subscribedAtMs = startedAtMs;
  let measuredAtMs = -Infinity;
  let latestFix: PhoneFix | null = null;
  let previousTiming: FixTiming | null = null;

  function reportTracking(): void {
    listener({
      fix: latestFix,
      isFresh: Date.now() - measuredAtMs <= MAX_FRESH_AGE_MS,
      hasTimedOut: Date.now() - startedAtMs >= FIX_TIMEOUT_MS,
    });
  }

  function handleFix(fix: PhoneFix): void {
    const timing = { timestampMs: fix.timestampMs, receivedAtMs: Date.now() };
    const ageMs = getFixAgeMs(timing, previousTiming);
    previousTiming = timing;
    if (ageMs === null) return;
    latestFix = fix;
    measuredAtMs = timing.receivedAtMs - ageMs;
    reportTracking();
  }

  function subscribeToFixes(): () => void {
    subscribedAtMs = Date.now();
    return subscribeToSensor((onFix) => phoneLocation.watchPosition(onFix), handleFix);
  }

  let unsubscribe = subscribeToFixes();
  const timer = setInterval(() => {
    // iOS may send nothing while the phone stands still, and ends its stream on an error.
    // A new subscription asks for a new fix before the latest one becomes stale.
    if (Date.now() - Math.max(subscribedAtMs, measuredAtMs) >= FIX_TIMEOUT_MS) {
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
