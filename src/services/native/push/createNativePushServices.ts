import { Platform } from 'react-native';

import type { CoreServices } from '../../AppServices';
import { loadDeviceToken } from '../../push/loadDeviceToken';
import type { PushGateway, PushServices } from '../../push/pushServices';
import { SocketPushGateway } from '../../push/SocketPushGateway';
import { createBackgroundDelivery } from './createBackgroundDelivery';
import { nativeAlertSettings } from './nativeAlertSettings';
import { nativeNotificationDisplay } from './nativeNotificationDisplay';

/** Must be called at module load, so that a background launch finds its handlers. */
export function createNativePushServices(coreServices: CoreServices): PushServices {
  const pushGateway: PushGateway = new SocketPushGateway({
    ...coreServices,
    display: nativeNotificationDisplay,
    backgroundDelivery: createBackgroundDelivery(() => pushGateway.resumeDelivery()),
  });
  return {
    pushGateway,
    alertSettings: nativeAlertSettings,
    getPushIdentity: async () => ({
      deviceToken: await loadDeviceToken(coreServices.cacheStorage),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    }),
  };
}
