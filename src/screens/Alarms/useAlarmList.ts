import { useState } from 'react';

import { api } from '@/api/api';
import type { Alarm } from '@/api/generated';
import { olderAlarmsDiscarded, type AlarmFilter } from '@/store/alarmsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ALARM_PAGE_SIZE } from '@/utils/alarmList';

export interface AlarmListState {
  /** Undefined until the first page has loaded, on this launch or an earlier one. */
  alarms: Alarm[] | undefined;
  error: unknown;
  isRefreshing: boolean;
  refreshList: () => void;
  nextPageStatus: 'none' | 'available' | 'failed';
  loadNextPage: () => void;
}

export function useAlarmList(filter: AlarmFilter): AlarmListState {
  const dispatch = useAppDispatch();
  const list = useAppSelector((state) => state.alarms.lists[filter]);
  const query = { type: filter === 'all' ? undefined : filter, limit: ALARM_PAGE_SIZE };
  const { error, refetch } = api.useListAlarmsQuery(query);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [failedCursor, setFailedCursor] = useState<string | null>(null);
  const cursor = list?.nextCursor;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    dispatch(olderAlarmsDiscarded(filter));
    await refetch();
    setIsRefreshing(false);
  }

  async function loadNextPage(): Promise<void> {
    if (!cursor) return;
    setFailedCursor(null);
    const { isError } = await dispatch(
      api.endpoints.listAlarms.initiate(
        { ...query, cursor },
        { forceRefetch: true, subscribe: false },
      ),
    );
    if (isError) setFailedCursor(cursor);
  }

  const pendingStatus = cursor === failedCursor ? 'failed' : 'available';
  return {
    alarms: list?.items,
    error,
    isRefreshing,
    refreshList,
    nextPageStatus: cursor ? pendingStatus : 'none',
    loadNextPage,
  };
}
