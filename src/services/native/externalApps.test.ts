import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { nativeExternalApps } from './externalApps';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));

it('opens a URL', async () => {
  await nativeExternalApps.openUrl('https://example.com');

  expect(openURL).toHaveBeenCalledWith('https://example.com');
});

it('rejects when no app opens the URL', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler'));

  await expect(nativeExternalApps.openUrl('https://example.com')).rejects.toThrow('No handler');
});

it('opens the app’s settings page', async () => {
  await nativeExternalApps.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('opens the location switch on Android and the app’s page on iOS', async () => {
  await nativeExternalApps.openLocationSettings();

  const isAndroid = Platform.OS === 'android';
  expect(openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(
    isAndroid ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
});

it('passes the text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeExternalApps.shareText('A position');

  expect(share).toHaveBeenCalledWith({ message: 'A position' });
});
