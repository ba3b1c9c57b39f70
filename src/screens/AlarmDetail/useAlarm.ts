import { useEffect } from 'react';

import { api } from '@/api/api';
import { hasErrorCode } from '@/api/errors';
import type { Alarm } from '@/api/generated';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { selectCachedAlarm } from '@/store/alarmsSlice';
import { selectDevice } from '@/store/devicesSlice';
import { useAppSelector } from '@/store/hooks';

export type AlarmState =
  | { status: 'loaded'; alarm: Alarm }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'loading' | 'deleted' | 'expired' };

/** Loads an alarm, from the list's cache while the server has not answered, and marks it read. */
export function useAlarm(alarmId: string): AlarmState {
  const isScreenActive = useIsScreenActive();
  const { currentData, error, refetch, fulfilledTimeStamp } = api.useGetAlarmQuery({ id: alarmId });
  const cachedAlarm = useAppSelector((state) => selectCachedAlarm(state, alarmId));
  const alarm = currentData ?? cachedAlarm;
  const isDeviceExpired = useAppSelector(
    (state) => alarm && selectDevice(state, alarm.imei)?.isExpired,
  );
  const [markAlarmRead] = api.useMarkAlarmReadMutation();

  // A read alarm gets no backup mail, so it is marked only while the rider can see it. Each
  // successful load tries again, which covers an alarm that was opened offline.
  const shouldMarkRead = isScreenActive && currentData?.read === false;
  useEffect(() => {
    if (shouldMarkRead) void markAlarmRead({ id: alarmId });
  }, [alarmId, fulfilledTimeStamp, markAlarmRead, shouldMarkRead]);

  if (isDeviceExpired || hasErrorCode(error, 'service_expired')) return { status: 'expired' };
  if (hasErrorCode(error, 'alarm_not_found')) return { status: 'deleted' };
  if (alarm) return { status: 'loaded', alarm };
  return error ? { status: 'failed', error, retry: refetch } : { status: 'loading' };
}
