import { isToday } from 'date-fns';

import type { PushMessage } from '@/api/generated';
import { ALARM_APPEARANCE } from '@/constants/alarmTypes';
import { formatAlarmLocation } from '@/utils/alarmText';
import { formatCalendarDate, formatDate, formatTime } from '@/utils/formatTime';

import type { LocalNotification } from './notificationDisplay';

export const SIGNED_OUT_NOTIFICATION_ID = 'signedOut';

// A notification can stay on screen for days, so its text never says "today" or "yesterday".
function formatAlarmTime(ts: string): string {
  return isToday(ts) ? formatTime(ts) : `${formatDate(ts)}, ${formatTime(ts)}`;
}

/** A newer server may send a kind or an alarm type that this version lacks; it still displays. */
export function buildNotification(message: PushMessage): LocalNotification {
  const { payload } = message;
  switch (payload.kind) {
    case 'alarm':
      return {
        // One id per device and type: Android drops an app's notifications past about 50.
        id: `alarm:${payload.imei}:${payload.type}`,
        title: ALARM_APPEARANCE[payload.type]?.label ?? 'Alarm',
        subtitle: payload.nickname,
        body: `${formatAlarmTime(payload.ts)} · ${formatAlarmLocation(payload)}`,
        isUrgent: true,
        timestampMs: Date.parse(payload.ts),
        message,
      };
    case 'expiryReminder':
      return {
        id: `expiry:${payload.imei}`,
        title: 'Service ends soon',
        subtitle: payload.nickname,
        body: `Renew by ${formatCalendarDate(payload.expiresAt)} to keep tracking and alarms.`,
        isUrgent: false,
        timestampMs: Date.now(),
        message,
      };
    case 'test':
      return {
        id: 'test',
        title: 'Test alert',
        body: `${formatAlarmTime(payload.ts)} · An alarm will look and sound like this.`,
        isUrgent: true,
        timestampMs: Date.parse(payload.ts),
        message,
      };
    default:
      return {
        id: 'unknown',
        title: 'New message',
        body: 'Update Sidestand to see it.',
        isUrgent: false,
        timestampMs: Date.now(),
      };
  }
}

export function buildSignedOutNotification(): LocalNotification {
  return {
    id: SIGNED_OUT_NOTIFICATION_ID,
    title: 'You’ve been signed out',
    body: 'This phone gets no alarms until you sign in again.',
    isUrgent: false,
    timestampMs: Date.now(),
  };
}
