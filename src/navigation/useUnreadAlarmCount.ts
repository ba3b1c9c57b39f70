import { api } from '@/api/api';
import { useAppSelector } from '@/store/hooks';
import { ALARM_PAGE_SIZE } from '@/utils/alarmList';

/** Also keeps the first page of alarms fresh, since the count arrives with it. */
export function useUnreadAlarmCount(): number {
  api.endpoints.listAlarms.useQuerySubscription({ limit: ALARM_PAGE_SIZE });
  return useAppSelector((state) => state.alarms.unreadCount);
}
