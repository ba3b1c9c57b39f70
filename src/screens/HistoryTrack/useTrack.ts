import { skipToken } from '@reduxjs/toolkit/query';
import { isFuture } from 'date-fns';
import { useEffect } from 'react';

import { api } from '@/api/api';
import { hasErrorCode } from '@/api/errors';
import type { Device, Track } from '@/api/generated';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useAppDispatch } from '@/store/hooks';

import { getTimeRange, type Period } from './period';

const EMPTY_TRACK_POLL_INTERVAL_MS = 30_000;

export interface TrackQuery {
  /** The reply for the current period only, so a late reply for another is never shown. */
  track: Track | undefined;
  /** Undefined while a request is in flight. */
  error: unknown;
  isExpired: boolean;
  refetch: () => void;
}

export function useTrack(device: Device | undefined, period: Period): TrackQuery {
  const dispatch = useAppDispatch();
  const { from, to } = getTimeRange(period);
  const request =
    device && !device.isExpired
      ? { imei: device.imei, from: from.toISOString(), to: to.toISOString() }
      : skipToken;
  const { currentData, error, isFetching } = api.endpoints.getTrack.useQueryState(request);
  // "No movement" must not stay on screen once the bike moves. A track is not replaced during playback.
  const shouldPoll = useIsScreenActive() && currentData?.segments.length === 0 && isFuture(to);
  const { refetch } = api.endpoints.getTrack.useQuerySubscription(request, {
    refetchOnMountOrArgChange: true,
    pollingInterval: shouldPoll ? EMPTY_TRACK_POLL_INTERVAL_MS : 0,
  });

  const isDeviceOutdated = hasErrorCode(error, 'service_expired', 'device_not_found');
  useEffect(() => {
    if (isDeviceOutdated) dispatch(api.util.invalidateTags(['Devices', 'Alarms']));
  }, [dispatch, isDeviceOutdated]);

  return {
    track: currentData,
    error: isFetching ? undefined : error,
    isExpired: device?.isExpired || hasErrorCode(error, 'service_expired'),
    refetch,
  };
}
