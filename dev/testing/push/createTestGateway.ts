import { AppState, type AppStateStatus } from 'react-native';

import type { PushMessage } from '@/api/generated';
import { createHttpClient } from '@/services/httpClient';
import { SocketPushGateway } from '@/services/push/SocketPushGateway';

import { createAxiosAdapter } from '../../standInApi/createAxiosAdapter';
import { TEST_TOKEN } from '../../standInApi/factories';
import { StandInApi } from '../../standInApi/StandInApi';
import { createConnectivityStandIn } from '../../standIns/connectivity';
import { createMemoryStorage, createTokenStorageStandIn } from '../../standIns/storage';
import { createAlertSettingsStandIn } from '../../standIns/push/alertSettings';
import { installFakeWebSocket } from './FakeWebSocket';
import { NotificationDisplayStandIn } from '../../standIns/push/NotificationDisplayStandIn';

export const flushPromises = (): Promise<void> => jest.advanceTimersByTimeAsync(0);

/**
 * The production gateway on a signed-in phone, with everything around it replaced. Passing the
 * `api` and `cacheStorage` of an earlier one is a restart of the app.
 */
export function createTestGateway({
  api = new StandInApi(),
  cacheStorage = createMemoryStorage(),
} = {}) {
  const sockets = installFakeWebSocket();
  const httpClient = createHttpClient('https://api.example.com');
  httpClient.defaults.adapter = createAxiosAdapter(api);
  const alertSettings = createAlertSettingsStandIn();
  const options = {
    httpClient,
    cacheStorage,
    tokenStorage: createTokenStorageStandIn(createMemoryStorage()),
    connectivity: createConnectivityStandIn(),
    display: new NotificationDisplayStandIn(alertSettings),
    backgroundDelivery: { start: jest.fn(async () => {}), stop: jest.fn(async () => {}) },
  };
  void options.tokenStorage.saveToken(TEST_TOKEN);
  AppState.currentState = 'active';
  const gateway = new SocketPushGateway(options);
  const [, appStateListener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  return {
    ...options,
    api,
    alertSettings,
    gateway,
    sockets,
    async connect(): Promise<void> {
      await gateway.register('user-1', 'device-token', 'android');
      sockets.at(-1)!.acceptConnection();
      await flushPromises();
    },
    /** Queues the messages on the server and signals them. */
    async pushMessages(...messages: PushMessage[]): Promise<void> {
      api.state.pushMessages.push(...messages);
      sockets.at(-1)!.emitEvent('pushAvailable');
      await flushPromises();
    },
    async setAppState(appState: AppStateStatus): Promise<void> {
      AppState.currentState = appState;
      appStateListener(appState);
      await flushPromises();
    },
    getSoundedIds: () => options.display.soundedNotifications.map(({ message }) => message?.id),
  };
}
