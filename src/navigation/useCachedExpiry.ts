import { addHours } from 'date-fns';
import { useEffect } from 'react';

import { api } from '@/api/api';
import { devicesExpired, selectDevices } from '@/store/devicesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** The phone does not know the service's time zone. By then, a day has ended in all of them. */
const MAX_DAY_END_OFFSET_HOURS = 36;

/** Applies the cached expiry dates while the server, which otherwise decides, cannot be reached. */
export function useCachedExpiry(): void {
  const dispatch = useAppDispatch();
  const devices = useAppSelector(selectDevices);
  const { isError } = api.endpoints.listDevices.useQueryState();

  useEffect(() => {
    if (!isError) return;
    const imeis = (devices ?? [])
      .filter(
        ({ isExpired, expiresAt }) =>
          !isExpired && addHours(`${expiresAt}T00:00:00Z`, MAX_DAY_END_OFFSET_HOURS) < new Date(),
      )
      .map(({ imei }) => imei);
    if (imeis.length > 0) dispatch(devicesExpired(imeis));
  }, [devices, dispatch, isError]);
}
