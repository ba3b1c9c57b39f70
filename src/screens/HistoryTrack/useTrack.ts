import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { api } from '@/api/api';
import { hasErrorCode } from '@/api/errors';
import type { Device, Track } from '@/api/generated';
import { useAppDispatch } from '@/store/hooks';

import { getTimeRange, type Period } from './period';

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
  const { currentData, error, isFetching, refetch } = api.useGetTrackQuery(
    device && !device.isExpired
      ? { imei: device.imei, from: from.toISOString(), to: to.toISOString() }
      : skipToken,
    { refetchOnMountOrArgChange: true },
  );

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
