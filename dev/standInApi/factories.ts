import type { Alarm, Device, DevicePosition, User } from '@/api/generated';

/** The time at which every component test starts: 13:05:00 in the tests' time zone. */
export const TEST_NOW = '2027-01-10T12:05:00Z';
export const TEST_IMEI = '990000000001018';
export const TEST_TOKEN = 'test-session-token';
export const TEST_PASSWORD = 'correct-password';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    displayName: 'Test Rider',
    avatarUrl: null,
    createdAt: '2026-06-01T08:00:00Z',
    email: 'rider@example.com',
    phoneNumber: null,
    isEmailConfirmed: true,
    ...overrides,
  };
}

export function buildPosition(overrides: Partial<DevicePosition> = {}): DevicePosition {
  return {
    serverTime: TEST_NOW,
    status: 'parked',
    statusSince: '2027-01-10T09:51:00Z',
    lastFixAt: '2027-01-10T12:04:52Z',
    lat: 52.04043,
    lng: -0.76021,
    speedKmh: 0,
    heading: 0,
    accOn: false,
    voltage: 12.7,
    isLowVoltage: false,
    address: '14 Market Street, Eastmoor',
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  const { serverTime, ...positionFields } = buildPosition();
  return {
    ...positionFields,
    imei: TEST_IMEI,
    ownerId: 'user-1',
    nickname: 'Street Triple',
    avatarUrl: null,
    sensitivity: 'medium',
    accDisarm: false,
    alertPrefs: { vibration: true, wireCut: true, offline: true, lowVoltage: true },
    settingsSync: 'synced',
    expiresAt: '2027-08-12',
    remainingDays: 214,
    isExpired: false,
    latestCommands: [],
    ...overrides,
  };
}

export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    id: 'alarm-1',
    imei: TEST_IMEI,
    nickname: 'Street Triple',
    type: 'wireCut',
    ts: '2027-01-10T01:17:44Z',
    lat: 52.04043,
    lng: -0.76021,
    isLastKnownPosition: false,
    address: '14 Market Street, Eastmoor',
    read: false,
    ...overrides,
  };
}
