import { useLayoutEffect, useState } from 'react';

import { useIsScreenActive } from './useIsScreenActive';

const TICK_INTERVAL_MS = 1_000;

/** Returns the milliseconds since `receivedAtMs`, ticking each second, or 0 without it. */
export function useElapsedMs(receivedAtMs: number | undefined): number {
  const isScreenActive = useIsScreenActive();
  const [tick, setTick] = useState({ receivedAtMs, ageMs: 0 });

  // A layout effect, so that an old snapshot is never painted with an age of 0.
  useLayoutEffect(() => {
    if (!isScreenActive || receivedAtMs === undefined) return;
    // The wall clock covers the time asleep, which the monotonic clock omits. The monotonic clock
    // drives the ticks, so that a change of the phone's time does not move them.
    const monotonicReceiptMs = performance.now() - Math.max(0, Date.now() - receivedAtMs);
    const updateAge = (): void =>
      setTick({ receivedAtMs, ageMs: performance.now() - monotonicReceiptMs });
    updateAge();
    const timer = setInterval(updateAge, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenActive, receivedAtMs]);

  return tick.receivedAtMs === receivedAtMs ? tick.ageMs : 0;
}
