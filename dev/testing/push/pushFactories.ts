import type { AlarmPayload, ExpiryReminderPayload, PushMessage } from '@/api/generated';

import { buildAlarm, TEST_IMEI } from '../../standInApi/factories';

export function buildAlarmPayload(overrides: Partial<AlarmPayload> = {}): AlarmPayload {
  const { id, read, ...alarmFields } = buildAlarm();
  return { ...alarmFields, kind: 'alarm', alarmId: id, ...overrides };
}

export function buildAlarmMessage(id: string, overrides?: Partial<AlarmPayload>): PushMessage {
  return { id, payload: buildAlarmPayload({ alarmId: `alarm-${id}`, ...overrides }) };
}

export function buildExpiryPayload(
  overrides: Partial<ExpiryReminderPayload> = {},
): ExpiryReminderPayload {
  return {
    kind: 'expiryReminder',
    imei: TEST_IMEI,
    nickname: 'Street Triple',
    remainingDays: 7,
    expiresAt: '2027-01-17',
    ...overrides,
  };
}
