import { Platform } from 'react-native';

import type { PushMessage } from '@/api/generated';

import type { LocalNotification, NotificationDisplay } from '../../push/notificationDisplay';
import { ALARM_CHANNEL, COMMON_ANDROID_OPTIONS, REMINDER_CHANNEL } from './androidChannels';
import {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  notifee,
  type NotifeeEvent,
  type NotifeeNotification,
} from './notifee';

/** Notifee parses text as HTML on Android, which would swallow a nickname such as "<GSX>". */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function toNotifeeNotification(
  { id, title, subtitle, body, isUrgent, timestampMs, message }: LocalNotification,
  channelId: string,
): NotifeeNotification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // Notifee's validator rejects a key whose value is undefined.
    ...(subtitle !== undefined && { subtitle: escapeText(subtitle) }),
    data: message ? { message: JSON.stringify(message) } : {},
    android: {
      ...COMMON_ANDROID_OPTIONS,
      channelId,
      category: isUrgent ? AndroidCategory.ALARM : AndroidCategory.REMINDER,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      // The body holds the bike's address, so the lock screen's privacy setting applies.
      visibility: AndroidVisibility.PRIVATE,
      lightUpScreen: isUrgent,
      timestamp: timestampMs,
      showTimestamp: true,
    },
    ios: {
      ...(isUrgent && { sound: 'default' }),
      interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  };
}

function parseMessage(notification: NotifeeNotification | undefined): PushMessage | null {
  const json = notification?.data?.message;
  return typeof json === 'string' ? JSON.parse(json) : null;
}

export const nativeNotificationDisplay: NotificationDisplay = {
  async displayNotification(notification) {
    const channel = notification.isUrgent ? ALARM_CHANNEL : REMINDER_CHANNEL;
    await notifee.createChannel(channel);
    // Notifee resolves even when the system discards the notification, so this checks first.
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
    if (await notifee.isChannelBlocked(channel.id)) return false;
    await notifee.displayNotification(toNotifeeNotification(notification, channel.id));
    return true;
  },

  removeNotification: (id) => notifee.cancelDisplayedNotification(id),

  removeAllNotifications: () => notifee.cancelDisplayedNotifications(),

  setPressListener(listener) {
    const handleEvent = async ({ type, detail }: NotifeeEvent): Promise<void> => {
      const message = type === EventType.PRESS && parseMessage(detail.notification);
      if (message) listener(message);
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
  },

  getLaunchMessage: async () =>
    parseMessage((await notifee.getInitialNotification())?.notification),
};
