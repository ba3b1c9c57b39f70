import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SERVICE_NAME = 'app.notifee.core.ForegroundService';
const PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
];

// Notifee declares this service as shortService, which Android 14 ends after 3 minutes.
const FOREGROUND_SERVICE = {
  $: {
    'android:name': SERVICE_NAME,
    'android:exported': 'false' as const,
    'android:foregroundServiceType': 'specialUse',
    'tools:replace': 'android:foregroundServiceType',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Keeps a connection open to receive motorcycle theft alarms',
      },
    },
  ],
};

// Only JavaScript names the icon, so resource shrinking would otherwise remove it.
const KEEP_RULES =
  '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />\n';

const withForegroundService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = application.service?.filter(
      ({ $ }) => $['android:name'] !== SERVICE_NAME,
    );
    application.service = [...(otherServices ?? []), FOREGROUND_SERVICE];
    return manifestConfig;
  });

const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      await cp(
        path.join(projectRoot, 'assets/images/notification-icon.png'),
        path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'),
      );
      await mkdir(path.join(resourceDirectory, 'raw'), { recursive: true });
      await writeFile(path.join(resourceDirectory, 'raw/sidestand_keep.xml'), KEEP_RULES);
      return modConfig;
    },
  ]);

const withAndroidAlerts: ConfigPlugin = (config) =>
  withPlugins(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), [
    withForegroundService,
    withNotificationIcon,
  ]);

export default withAndroidAlerts;
