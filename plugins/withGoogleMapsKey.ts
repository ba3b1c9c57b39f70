import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** react-native-maps crashes on Android without this key, even when it draws no Google tile. */
const withGoogleMapsKey: ConfigPlugin<{ apiKey?: string }> = (config, { apiKey }) =>
  withAndroidManifest(config, (manifestConfig) => {
    if (!apiKey) {
      throw new Error(
        'GOOGLE_MAPS_API_KEY is not set. An Android build needs it; see .env.example.',
      );
    }
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      'com.google.android.geo.API_KEY',
      apiKey,
    );
    return manifestConfig;
  });

export default withGoogleMapsKey;
