import { createErrorResponse } from '@dev/standInApi/route';
import { createMemoryStorage } from '@dev/standIns/storage';
import { createTestGateway, flushPromises } from '@dev/testing/push/createTestGateway';
import { FakeWebSocket } from '@dev/testing/push/FakeWebSocket';
import { buildAlarmMessage } from '@dev/testing/push/pushFactories';

import { loadDeviceToken } from './loadDeviceToken';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const REGISTRATION_ROUTE = 'PUT /push/registration';

let phone;

beforeEach(() => {
  phone = createTestGateway();
});

describe('registration', () => {
  it('sends the device token, platform and time zone', async () => {
    await phone.connect();
    expect(phone.api.getRequests(REGISTRATION_ROUTE)).toMatchObject([
      { body: { deviceToken: 'device-token', platform: 'android', timeZone: 'Europe/Berlin' } },
    ]);
  });

  it('is retried after a failure', async () => {
    phone.api.isReachable = false;
    await phone.gateway.register('user-1', 'device-token', 'android');
    phone.api.isReachable = true;
    await jest.advanceTimersByTimeAsync(1_000);
    expect(phone.api.getRequests(REGISTRATION_ROUTE)).toHaveLength(2);
  });

  it('is repeated when the server has lost it', async () => {
    await phone.connect();
    const notFound = createErrorResponse(404, 'push_registration_not_found');
    phone.api.overrides.set('GET /push/messages', notFound);
    await phone.pushMessages();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(phone.api.getRequests(REGISTRATION_ROUTE)).toHaveLength(2);
  });

  it('does not hold back messages while it fails', async () => {
    phone.api.overrides.set(REGISTRATION_ROUTE, { status: 500 });
    await phone.connect();
    await phone.pushMessages(buildAlarmMessage('1'));
    expect(phone.getSoundedIds()).toEqual(['1']);
  });

  it('uses the same device token on every launch', async () => {
    const storage = createMemoryStorage();
    expect(await loadDeviceToken(storage)).toBe(await loadDeviceToken(storage));
  });
});

describe('background launch', () => {
  it('delivers with the stored session token', async () => {
    phone.api.state.pushMessages.push(buildAlarmMessage('1'));
    expect(await phone.gateway.resumeDelivery()).toBe(true);
    expect(phone.getSoundedIds()).toEqual(['1']);
  });

  it('stops background delivery when no session is stored', async () => {
    await phone.tokenStorage.deleteToken();
    await phone.gateway.resumeDelivery();
    expect(phone.backgroundDelivery.stop).toHaveBeenCalled();
  });

  it('keeps background delivery while the keychain is locked', async () => {
    jest.spyOn(phone.tokenStorage, 'loadToken').mockRejectedValue(new Error('locked'));
    expect(await phone.gateway.resumeDelivery()).toBe(false);
    expect(phone.backgroundDelivery.stop).not.toHaveBeenCalled();
  });
});

describe('sign-out', () => {
  beforeEach(() => phone.connect());

  it('closes the socket and does not reconnect', async () => {
    await phone.gateway.unregister();
    await phone.setAppState('active');
    await jest.advanceTimersByTimeAsync(120_000);
    expect(phone.sockets).toMatchObject([{ readyState: FakeWebSocket.CLOSED }]);
  });

  it('stops background delivery', async () => {
    await phone.gateway.unregister();
    expect(phone.backgroundDelivery.stop).toHaveBeenCalled();
  });

  it('removes the displayed notifications', async () => {
    await phone.pushMessages(buildAlarmMessage('1'));
    await phone.gateway.unregister();
    expect(phone.display.notifications).toEqual([]);
  });

  it('displays nothing from a fetch that was in flight', async () => {
    phone.api.delaysMs.set('GET /push/messages', 500);
    await phone.pushMessages(buildAlarmMessage('1'));
    void phone.gateway.unregister();
    await jest.advanceTimersByTimeAsync(500);
    expect(phone.getSoundedIds()).toEqual([]);
  });

  it('delivers again after the next sign-in', async () => {
    await phone.gateway.unregister();
    phone.api.state.token = 'next-token';
    await phone.tokenStorage.saveToken('next-token');
    await phone.connect();
    await phone.pushMessages(buildAlarmMessage('1'));
    expect(phone.getSoundedIds()).toEqual(['1']);
  });
});

describe('revoked session', () => {
  beforeEach(() => phone.connect());

  async function revokeSession() {
    phone.api.state.token = null;
    phone.sockets.at(-1).close(4401);
    await flushPromises();
  }

  it('is signalled to the app', async () => {
    const listener = jest.fn();
    phone.gateway.onSignal(listener);
    await revokeSession();
    expect(listener).toHaveBeenCalledWith('sessionRevoked');
  });

  it('does not reconnect', async () => {
    await revokeSession();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(phone.sockets).toHaveLength(1);
  });

  it.each([
    ['background', ['You’ve been signed out']],
    ['active', []],
  ])('while the app is %s leaves the notifications %j', async (appState, expectedTitles) => {
    await phone.setAppState(appState);
    await revokeSession();
    await phone.gateway.unregister();
    expect(phone.display.notifications.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('has its notice removed by the next sign-in', async () => {
    await phone.setAppState('background');
    await revokeSession();
    phone.api.state.token = await phone.tokenStorage.loadToken();
    await phone.connect();
    expect(phone.display.notifications).toEqual([]);
  });

  it('is not assumed from a 401 that a proxy sent', async () => {
    phone.api.overrides.set('GET /push/messages', { status: 401, body: '<html>' });
    await phone.pushMessages();
    expect(phone.backgroundDelivery.stop).not.toHaveBeenCalled();
  });
});
