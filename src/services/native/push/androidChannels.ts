import { colors } from '@/constants/theme';

import { AndroidImportance, type AndroidChannel } from './notifee';

// Android fixes a channel's importance, sound and vibration at creation; a change needs a new id.
export const ALARM_CHANNEL: AndroidChannel = {
  id: 'alarms',
  name: 'Alarms',
  description: 'Vibration, wire cut, offline and low voltage.',
  importance: AndroidImportance.HIGH,
  sound: 'default',
  vibrationPattern: [300, 600, 300, 600, 300, 600],
};

export const REMINDER_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  description: 'Service renewals and your account.',
  // Silent: a reminder can arrive at midnight, when any sound reads as a theft.
  importance: AndroidImportance.LOW,
  vibration: false,
};

export const CONNECTION_CHANNEL: AndroidChannel = {
  id: 'connection',
  name: 'Background connection',
  description: 'Shown while Sidestand listens for alarms.',
  importance: AndroidImportance.LOW,
  vibration: false,
  badge: false,
};

export const COMMON_ANDROID_OPTIONS = {
  // plugins/withAndroidAlerts.ts installs this drawable.
  smallIcon: 'notification_icon',
  color: colors.ink,
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default', launchActivity: 'default' },
};
