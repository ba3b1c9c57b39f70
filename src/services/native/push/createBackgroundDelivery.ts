import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { BackgroundDelivery } from '../../push/notificationDisplay';
import { canDisplayNotifications } from '../../push/pushServices';
import { COMMON_ANDROID_OPTIONS, CONNECTION_CHANNEL } from './androidChannels';
import { nativeAlertSettings } from './nativeAlertSettings';
import { notifee } from './notifee';

const TASK_NAME = 'deliver-alerts';
/** The shortest interval that Android's WorkManager accepts. iOS treats it as a hint. */
const TASK_INTERVAL_MINUTES = 15;

/** Android 12 and later refuse a start from the background unless the battery is unrestricted. */
async function canStartForegroundService(): Promise<boolean> {
  const status = await nativeAlertSettings.getStatus();
  const isStartAllowed =
    AppState.currentState === 'active' || status.backgroundMode === 'unrestricted';
  return isStartAllowed && canDisplayNotifications(status);
}

/**
 * The background task on both platforms, and the foreground service on Android. Must be called at
 * module load: the system can start either one without rendering the app.
 */
export function createBackgroundDelivery(
  resumeDelivery: () => Promise<boolean>,
): BackgroundDelivery {
  let isStarted = false;
  let endServiceTask: (() => void) | undefined;

  defineTask(TASK_NAME, async () =>
    (await resumeDelivery()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  // React Native pauses timers in the background unless a headless task is pending. This pending
  // promise therefore keeps the heartbeat timeout and the reconnect backoff running.
  notifee.registerForegroundService(() => new Promise((resolve) => (endServiceTask = resolve)));

  async function startForegroundService(): Promise<void> {
    if (Platform.OS !== 'android') return;
    const channelId = await notifee.createChannel(CONNECTION_CHANNEL);
    if (!(await canStartForegroundService()) || !isStarted) return;
    await notifee.displayNotification({
      id: 'connection',
      title: 'Listening for alarms',
      body: 'Alarms arrive while this phone has a connection.',
      android: {
        ...COMMON_ANDROID_OPTIONS,
        channelId,
        asForegroundService: true,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
      },
    });
  }

  return {
    async start() {
      isStarted = true;
      await Promise.all([
        registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES }),
        startForegroundService(),
      ]);
    },
    async stop() {
      isStarted = false;
      endServiceTask?.();
      await Promise.all([unregisterTaskAsync(TASK_NAME), notifee.stopForegroundService()]);
    },
  };
}
