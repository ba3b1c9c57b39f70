import { Platform } from 'react-native';

import { buildAlarmMessage, buildExpiryPayload } from '@dev/testing/push/pushFactories';

import { buildNotification, buildSignedOutNotification } from '../../push/buildNotification';
import { nativeNotificationDisplay as display } from './nativeNotificationDisplay';
import { AndroidImportance, AuthorizationStatus, EventType, notifee } from './notifee';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@dev/testing/push/notifeeMock').createNotifeeMock(),
);

const MESSAGE = buildAlarmMessage('1');

async function displayMessage(message) {
  await display.displayNotification(buildNotification(message));
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
});

it('shows an alarm on a high-importance Android channel', async () => {
  const { android } = await displayMessage(MESSAGE);
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: android.channelId, importance: AndroidImportance.HIGH }),
  );
});

it.each([
  [MESSAGE.payload, 'timeSensitive', 'default'],
  [buildExpiryPayload(), 'active', undefined],
])(
  'gives a $kind its iOS interruption level and sound',
  async (payload, interruptionLevel, sound) => {
    const { ios } = await displayMessage({ id: '1', payload });
    expect([ios.interruptionLevel, ios.sound]).toEqual([interruptionLevel, sound]);
  },
);

it('displays a notification that has no subtitle or message', async () => {
  expect(await display.displayNotification(buildSignedOutNotification())).toBe(true);
});

it('escapes a nickname where Notifee parses HTML', async () => {
  const { subtitle } = await displayMessage(buildAlarmMessage('1', { nickname: '<GSX> & co' }));
  expect(subtitle).toBe(Platform.select({ android: '&lt;GSX&gt; &amp; co', ios: '<GSX> & co' }));
});

it.each(['DENIED', 'NOT_DETERMINED'])('reports no display while %s', async (status) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await display.displayNotification(buildNotification(MESSAGE))).toBe(false);
});

it('reports no display while the channel is blocked', async () => {
  notifee.isChannelBlocked.mockResolvedValue(true);
  expect(await display.displayNotification(buildNotification(MESSAGE))).toBe(false);
});

it.each([
  ['onForegroundEvent', 'PRESS', [[MESSAGE]]],
  ['onBackgroundEvent', 'PRESS', [[MESSAGE]]],
  ['onBackgroundEvent', 'DISMISSED', []],
  ['onForegroundEvent', 'DELIVERED', []],
])('reports only taps: %s %s', async (subscribe, eventName, expectedCalls) => {
  const listener = jest.fn();
  display.setPressListener(listener);
  const [handleEvent] = notifee[subscribe].mock.lastCall;
  await handleEvent({
    type: EventType[eventName],
    detail: { notification: await displayMessage(MESSAGE) },
  });
  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('returns the message of the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: await displayMessage(MESSAGE) });
  expect(await display.getLaunchMessage()).toEqual(MESSAGE);
});

it('returns no launch message for a tap on the service notification', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'connection' } });
  expect(await display.getLaunchMessage()).toBeNull();
});
