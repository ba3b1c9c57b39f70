import { Platform } from 'react-native';

import { nativeAlertSettings } from './nativeAlertSettings';
import { AndroidImportance, AuthorizationStatus, IOSNotificationSetting, notifee } from './notifee';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@dev/testing/push/notifeeMock').createNotifeeMock(),
);

const PERMISSION_CASES = Platform.select({
  ios: [
    { status: 'NOT_DETERMINED', expected: 'requestable' },
    { status: 'DENIED', expected: 'blocked' },
    { status: 'AUTHORIZED', sound: 'ENABLED', expected: 'granted' },
    { status: 'AUTHORIZED', sound: 'DISABLED', expected: 'muted' },
  ],
  android: [
    { status: 'DENIED', expected: 'requestable' },
    { status: 'AUTHORIZED', importance: 'HIGH', expected: 'granted' },
    { status: 'AUTHORIZED', importance: 'LOW', expected: 'muted' },
    { status: 'AUTHORIZED', importance: 'NONE', expected: 'blocked' },
  ],
});

it.each(PERMISSION_CASES)('reads %j', async ({ status, sound, importance, expected }) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
    ios: { sound: IOSNotificationSetting[sound] },
  });
  notifee.getChannel.mockResolvedValue({
    importance: AndroidImportance[importance],
    blocked: importance === 'NONE',
  });
  expect((await nativeAlertSettings.getStatus()).permission).toBe(expected);
});

it.each([
  [true, 'batteryRestricted'],
  [false, 'unrestricted'],
])('reads the background mode with battery optimization %s', async (isEnabled, androidMode) => {
  notifee.isBatteryOptimizationEnabled.mockResolvedValue(isEnabled);
  expect((await nativeAlertSettings.getStatus()).backgroundMode).toBe(
    Platform.select({ android: androidMode, ios: 'unavailable' }),
  );
});
