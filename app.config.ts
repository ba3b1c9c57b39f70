// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readApiUrl } from './plugins/readApiUrl';
import { colors } from './src/constants/theme';

const APPLICATION_ID = 'app.sidestand';
const CAMERA_PERMISSION_TEXT =
  'Sidestand uses the camera to scan your tracker’s barcode and to take a photo of you or your bike.';

// The template or a library declares each of these, and the app uses none.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

// A function, because Expo caches this module and may load .env after the first evaluation.
const createConfig = (): ExpoConfig => ({
  name: 'Sidestand',
  slug: 'sidestand',
  scheme: 'sidestand',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  extra: {
    apiUrl: readApiUrl(process.env),
    mapboxToken: process.env.MAPBOX_TOKEN || undefined,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // The cache holds each bike's last position.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    // Android 12 and later ignore this for a phone-to-phone transfer. The rules that
    // expo-secure-store installs leave the cache's database out of that too.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: colors.ink,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 132, backgroundColor: colors.brand },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Sidestand uses your location only to show you the way to your bike.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Sidestand uses your photos so you can pick one of you or your bike.',
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    [
      'expo-build-properties',
      // Relative to android/app. Notifee ships its Android core as a local Maven repository.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    './plugins/withAndroidAlerts.ts',
    './plugins/withPersistentAppLoader.ts',
    ['./plugins/withGoogleMapsKey.ts', { apiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
});

export default createConfig;
