import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { ExternalApps } from '../externalApps';

export const nativeExternalApps: ExternalApps = {
  async openUrl(url) {
    await openURL(url);
  },

  openAppSettings: () => openSettings(),

  async openLocationSettings() {
    // iOS has no public URL for the Location Services page.
    if (Platform.OS === 'ios') await openSettings();
    else await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
