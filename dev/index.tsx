import '../global.css';
import './preview/preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createHttpClient } from '@/services/httpClient';

import { PreviewFrame } from './preview/PreviewFrame';
import { createStandIns } from './standIns/createStandIns';
import { createPreviewPushServices } from './standIns/push/createPreviewPushServices';
import { NotificationTray } from './standIns/push/NotificationTray';

const apiUrl: string = Reflect.get(window, 'SIDESTAND_API_URL') ?? process.env.EXPO_PUBLIC_API_URL;

const coreServices = { ...createStandIns(AsyncStorage), httpClient: createHttpClient(apiUrl) };
const pushServices = createPreviewPushServices(coreServices);
const services = { ...coreServices, ...pushServices };

services.connectivity.setIsOnline(navigator.onLine);
window.addEventListener('online', () => services.connectivity.setIsOnline(true));
window.addEventListener('offline', () => services.connectivity.setIsOnline(false));

// End-to-end tests and the browser console control the stand-ins through this global.
Object.assign(window, { standIns: services });

registerRootComponent(() => (
  <PreviewFrame standIns={services}>
    <App services={services} />
    <NotificationTray pushServices={pushServices} />
  </PreviewFrame>
));
