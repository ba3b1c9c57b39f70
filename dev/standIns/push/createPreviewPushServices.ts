import type { CoreServices } from '@/services/AppServices';
import { loadDeviceToken } from '@/services/push/loadDeviceToken';
import type { PushIdentity } from '@/services/push/pushServices';
import { SocketPushGateway } from '@/services/push/SocketPushGateway';

import { createAlertSettingsStandIn } from './alertSettings';
import { NotificationDisplayStandIn } from './NotificationDisplayStandIn';

/** The production gateway over a stand-in display. A browser tab has no background delivery. */
export function createPreviewPushServices(coreServices: CoreServices) {
  const alertSettings = createAlertSettingsStandIn();
  const notificationDisplay = new NotificationDisplayStandIn(alertSettings);
  return {
    alertSettings,
    notificationDisplay,
    pushGateway: new SocketPushGateway({
      ...coreServices,
      display: notificationDisplay,
      backgroundDelivery: { start: async () => undefined, stop: async () => undefined },
    }),
    getPushIdentity: async (): Promise<PushIdentity> => ({
      deviceToken: await loadDeviceToken(coreServices.cacheStorage),
      platform: 'android',
    }),
  };
}

export type PreviewPushServices = ReturnType<typeof createPreviewPushServices>;
