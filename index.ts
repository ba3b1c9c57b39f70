import './global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { createHttpClient } from '@/services/httpClient';
import { nativeBarcodeScanner } from '@/services/native/barcodeScanner';
import { createNativeConnectivity } from '@/services/native/connectivity';
import { nativeDateTimePicker } from '@/services/native/dateTimePicker';
import { nativeExternalApps } from '@/services/native/externalApps';
import { nativeImagePicker } from '@/services/native/imagePicker';
import { createNativeMap } from '@/services/native/map/createNativeMap';
import { nativePhoneLocation } from '@/services/native/phoneLocation';
import { createNativePushServices } from '@/services/native/push/createNativePushServices';
import { nativeTokenStorage } from '@/services/native/tokenStorage';

// app.config.ts validates these values when the app is built.
const { apiUrl, mapboxToken } = Constants.expoConfig?.extra as {
  apiUrl: string;
  mapboxToken?: string;
};

const coreServices = {
  httpClient: createHttpClient(apiUrl),
  tokenStorage: nativeTokenStorage,
  cacheStorage: AsyncStorage,
  connectivity: createNativeConnectivity(),
};

registerApp({
  ...coreServices,
  ...createNativePushServices(coreServices),
  map: createNativeMap(mapboxToken),
  barcodeScanner: nativeBarcodeScanner,
  phoneLocation: nativePhoneLocation,
  externalApps: nativeExternalApps,
  imagePicker: nativeImagePicker,
  dateTimePicker: nativeDateTimePicker,
});
