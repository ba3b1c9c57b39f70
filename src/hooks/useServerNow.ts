import { useState } from 'react';

import type { PositionSnapshot } from '@/store/positionsSlice';

import { useElapsedMs } from './useElapsedMs';

/**
 * Returns the server's time in epoch milliseconds, ticking each second whatever the phone's clock
 * says. Before the first reply, the phone's clock is all there is.
 */
export function useServerNow(snapshot: PositionSnapshot | undefined): number {
  const [mountedAtMs] = useState(Date.now);
  const elapsedMs = useElapsedMs(snapshot?.receivedAtMs ?? mountedAtMs);
  return (snapshot ? Date.parse(snapshot.position.serverTime) : mountedAtMs) + elapsedMs;
}
