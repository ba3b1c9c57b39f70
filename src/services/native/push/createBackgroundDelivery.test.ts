import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { createBackgroundDelivery } from './createBackgroundDelivery';
import { nativeAlertSettings } from './nativeAlertSettings';
import { notifee } from './notifee';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@dev/testing/push/notifeeMock').createNotifeeMock(),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}));

function createDeliveryWithStatus(
  appState = 'active',
  permission = 'granted',
  backgroundMode = 'unrestricted',
) {
  AppState.currentState = appState;
  jest.spyOn(nativeAlertSettings, 'getStatus').mockResolvedValue({ permission, backgroundMode });
  return createBackgroundDelivery(async () => true);
}

function isServiceStarted() {
  return notifee.displayNotification.mock.calls.some(
    ([{ android }]) => android.asForegroundService,
  );
}

it.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('reports a delivery that resolves to %s as task result %i', async (isDelivered, expected) => {
  createBackgroundDelivery(async () => isDelivered);
  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(expected);
});

it('schedules the task that it defined', async () => {
  await createDeliveryWithStatus().start();
  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it.each([
  ['active', 'granted', 'batteryRestricted', true],
  ['background', 'granted', 'unrestricted', true],
  ['background', 'granted', 'batteryRestricted', false],
  ['active', 'blocked', 'unrestricted', false],
])(
  'when %s, %s and %s, starts the Android service: %s',
  async (state, permission, mode, expected) => {
    await createDeliveryWithStatus(state, permission, mode).start();
    expect(isServiceStarted()).toBe(expected && Platform.OS === 'android');
  },
);

it('does not start the service after a stop that overtook the start', async () => {
  const backgroundDelivery = createDeliveryWithStatus();
  await Promise.all([backgroundDelivery.start(), backgroundDelivery.stop()]);
  expect(isServiceStarted()).toBe(false);
});

it('keeps the headless task pending until the stop', async () => {
  const backgroundDelivery = createDeliveryWithStatus();
  const [runService] = notifee.registerForegroundService.mock.lastCall;
  const onTaskEnd = jest.fn();
  void runService().then(onTaskEnd);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(onTaskEnd).not.toHaveBeenCalled();

  await backgroundDelivery.stop();
  expect(onTaskEnd).toHaveBeenCalled();
});

it('stops the service and the task', async () => {
  await createDeliveryWithStatus().stop();
  expect(notifee.stopForegroundService).toHaveBeenCalled();
  expect(unregisterTaskAsync).toHaveBeenCalled();
});
