import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SOURCE_FILE = 'PersistentAppLoader.java';

// expo-task-manager instantiates the class that this entry names.
const LOADER_METADATA = {
  'android:name': 'org.unimodules.core.AppLoader#react-native-headless',
  'android:value': 'app.sidestand.alerts.PersistentAppLoader',
  'tools:replace': 'android:value',
};

const withLoaderSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/android', SOURCE_FILE),
        path.join(platformProjectRoot, 'app/src/main/java/app/sidestand/alerts', SOURCE_FILE),
      );
      return modConfig;
    },
  ]);

const withLoaderMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(
      application,
      LOADER_METADATA['android:name'],
    );
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: LOADER_METADATA }];
    return manifestConfig;
  });

const withPersistentAppLoader: ConfigPlugin = (config) =>
  withPlugins(config, [withLoaderSource, withLoaderMetadata]);

export default withPersistentAppLoader;
