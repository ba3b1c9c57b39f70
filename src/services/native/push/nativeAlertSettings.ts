import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { AlertSettings, AlertStatus } from '../../push/pushServices';
import { ALARM_CHANNEL } from './androidChannels';
import { AndroidImportance, AuthorizationStatus, IOSNotificationSetting, notifee } from './notifee';

async function getIosPermission(): Promise<AlertStatus['permission']> {
  const { authorizationStatus, ios } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'requestable';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'blocked';
  return ios.sound === IOSNotificationSetting.ENABLED ? 'granted' : 'muted';
}

async function getAndroidPermission(): Promise<AlertStatus['permission']> {
  // Android reports DENIED both before the first prompt and after a refusal.
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'requestable';
  const channel = await notifee.getChannel(await notifee.createChannel(ALARM_CHANNEL));
  if (channel?.blocked) return 'blocked';
  const importance = channel?.importance ?? AndroidImportance.HIGH;
  return importance < AndroidImportance.DEFAULT ? 'muted' : 'granted';
}

export const nativeAlertSettings: AlertSettings = {
  async getStatus() {
    if (Platform.OS === 'ios') {
      return { permission: await getIosPermission(), backgroundMode: 'unavailable' };
    }
    const isRestricted = await notifee.isBatteryOptimizationEnabled();
    return {
      permission: await getAndroidPermission(),
      backgroundMode: isRestricted ? 'batteryRestricted' : 'unrestricted',
    };
  },
  async requestPermission() {
    await notifee.requestPermission();
  },
  openNotificationSettings: () =>
    Platform.OS === 'ios' ? openSettings() : notifee.openNotificationSettings(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};
