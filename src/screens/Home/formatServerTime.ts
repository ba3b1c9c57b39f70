import { isSameDay } from 'date-fns';

import { formatDate, formatTimeWithSeconds } from '@/utils/formatTime';

/** "09:41:02", or "8 Jan 2027, 09:41:02" when `instant` is not on the server's current day. */
export function formatServerTime(instant: string, serverNowMs: number): string {
  const time = formatTimeWithSeconds(instant);
  return isSameDay(instant, serverNowMs) ? time : `${formatDate(instant)}, ${time}`;
}
