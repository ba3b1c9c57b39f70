const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Doubles from 1 s to 30 s, less up to half at random so that phones do not retry in step. */
export function getBackoffDelayMs(retryCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
