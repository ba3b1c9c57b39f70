import { useEffect, useState } from 'react';

import { api } from '@/api/api';
import { hasErrorCode } from '@/api/errors';
import { useAppDispatch, useAppSelector, type AppDispatch } from '@/store/hooks';
import type { PositionSnapshot } from '@/store/positionsSlice';

import { useDevice } from './useDevice';
import { useIsOnline } from './useIsOnline';
import { useIsScreenActive } from './useIsScreenActive';
import { useElapsedMs } from './useElapsedMs';

const POLL_INTERVAL_MS = 10_000;
const BACKOFF_INTERVAL_MS = 30_000;
const BACKOFF_FAILURE_COUNT = 3;
/** Covers one interval and one slow reply. */
const MAX_LIVE_AGE_MS = 2 * POLL_INTERVAL_MS;

export interface PolledPosition {
  /** The last reply, possibly from an earlier launch. */
  snapshot: PositionSnapshot | undefined;
  /** True while the phone is offline or the last poll failed. */
  isReconnecting: boolean;
  /** True when `snapshot` may be outdated, so its status and speed must not be shown as current. */
  isStale: boolean;
  /** The failure of the last poll. An expired service is not a failure. */
  error: unknown;
  refresh: () => void;
}

interface PollResult {
  imei: string;
  error: unknown;
  wasOnline: boolean;
}

/** Resolves to the error, if any. It joins a request for `imei` that is already in flight. */
async function requestPosition(dispatch: AppDispatch, imei: string): Promise<unknown> {
  const request = dispatch(
    api.endpoints.getPosition.initiate(
      { imei },
      {
        forceRefetch: true,
        subscriptionOptions: { refetchOnFocus: false, refetchOnReconnect: false },
      },
    ),
  );
  const { error } = await request;
  request.unsubscribe();
  return error;
}

/** Polls while the calling screen is active. A poll never starts before the previous one settles. */
export function usePositionPolling(imei: string): PolledPosition {
  const dispatch = useAppDispatch();
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const isExpired = useDevice(imei)?.isExpired ?? false;
  const snapshot = useAppSelector((state) => state.positions[imei]);
  const snapshotAgeMs = useElapsedMs(snapshot?.receivedAtMs);
  const [pollResult, setPollResult] = useState<PollResult | null>(null);
  const [refreshCount, setRefreshCount] = useState(0);

  useEffect(() => {
    if (!isScreenActive) return;
    let isCancelled = false;
    let failureCount = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function pollPosition(): Promise<void> {
      const startMs = performance.now();
      const requestError = await requestPosition(dispatch, imei);
      const isExpiredReply = hasErrorCode(requestError, 'service_expired');
      const error = isExpiredReply ? undefined : requestError;

      // The device was unbound, expired or renewed, or may have been while polls were failing.
      const isDeviceOutdated = error
        ? hasErrorCode(error, 'device_not_found')
        : isExpiredReply !== isExpired || failureCount > 0;
      if (isDeviceOutdated) dispatch(api.util.invalidateTags(['Devices', 'Alarms']));
      if (isCancelled) return;

      failureCount = error ? failureCount + 1 : 0;
      setPollResult({ imei, error, wasOnline: isOnline });
      const intervalMs =
        failureCount >= BACKOFF_FAILURE_COUNT ? BACKOFF_INTERVAL_MS : POLL_INTERVAL_MS;
      timer = setTimeout(pollPosition, Math.max(0, startMs + intervalMs - performance.now()));
    }

    void pollPosition();
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
    // Each dependency restarts the loop, so a return, reconnect, renewal or retry polls at once.
  }, [dispatch, imei, isScreenActive, isOnline, isExpired, refreshCount]);

  const lastPoll = pollResult?.imei === imei ? pollResult : null;
  const error = lastPoll?.error;
  // A reply takes precedence over the phone's connectivity report, which some VPNs falsify.
  const isReconnecting = error !== undefined || (!isOnline && (lastPoll?.wasOnline ?? true));
  return {
    snapshot,
    isReconnecting,
    isStale: isReconnecting || snapshot?.isRestored === true || snapshotAgeMs > MAX_LIVE_AGE_MS,
    error,
    refresh: () => {
      setPollResult(null);
      setRefreshCount((count) => count + 1);
    },
  };
}
