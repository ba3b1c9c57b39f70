export interface FixTiming {
  /** The provider's clock. */
  timestampMs: number;
  /** The phone's clock. */
  receivedAtMs: number;
}

const MIN_LIVE_INTERVAL_MS = 500;
const MAX_CLOCK_DRIFT_MS = 2_000;
/** iOS recomputes an approximate location only every 15 to 20 minutes. */
export const MAX_CACHED_AGE_MS = 20 * 60_000;

/** Cached fixes arrive in a burst or repeat a timestamp; live ones advance with the phone's clock. */
function isLiveSequence(previous: FixTiming, current: FixTiming): boolean {
  const providerIntervalMs = current.timestampMs - previous.timestampMs;
  const receiptIntervalMs = current.receivedAtMs - previous.receivedAtMs;
  return (
    Math.min(providerIntervalMs, receiptIntervalMs) >= MIN_LIVE_INTERVAL_MS &&
    Math.abs(providerIntervalMs - receiptIntervalMs) <= MAX_CLOCK_DRIFT_MS
  );
}

/**
 * Returns a fix's age on receipt, or null when it is unknown or too great to guide from.
 * An old timestamp means a cached fix or a wrong phone clock; `previous` tells them apart.
 */
export function getFixAgeMs(current: FixTiming, previous: FixTiming | null): number | null {
  if (previous && isLiveSequence(previous, current)) return 0;
  const ageMs = current.receivedAtMs - current.timestampMs;
  return ageMs < -MAX_CLOCK_DRIFT_MS || ageMs > MAX_CACHED_AGE_MS ? null : Math.max(0, ageMs);
}
