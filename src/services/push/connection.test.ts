import { TEST_TOKEN } from '@dev/standInApi/factories';
import { createTestGateway, flushPromises } from '@dev/testing/push/createTestGateway';
import { FakeWebSocket } from '@dev/testing/push/FakeWebSocket';
import { buildAlarmMessage } from '@dev/testing/push/pushFactories';

import { getBackoffDelayMs } from './backoff';

let phone;

beforeEach(async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  phone = createTestGateway();
  await phone.connect();
});

it('sends the session token in the first message and not in the URL', () => {
  expect(phone.sockets).toMatchObject([
    { url: 'wss://api.example.com/events', sentMessages: [{ token: TEST_TOKEN }] },
  ]);
});

it.each([
  ['ready', 'connected'],
  ['alarmsChanged', 'alarmsChanged'],
  ['devicesChanged', 'devicesChanged'],
])('reports the %s event as the %s signal', (event, signal) => {
  const listener = jest.fn();
  phone.gateway.onSignal(listener);
  phone.sockets[0].emitEvent(event);
  expect(listener.mock.calls).toEqual([[signal]]);
});

it('keeps the socket while heartbeats arrive', async () => {
  await jest.advanceTimersByTimeAsync(30_000);
  phone.sockets[0].emitEvent('heartbeat');
  await jest.advanceTimersByTimeAsync(30_000);
  expect(phone.sockets).toMatchObject([{ readyState: FakeWebSocket.OPEN }]);
});

it('replaces a socket that misses a heartbeat', async () => {
  await jest.advanceTimersByTimeAsync(41_000);
  expect(phone.sockets).toMatchObject([
    { readyState: FakeWebSocket.CLOSED },
    { readyState: FakeWebSocket.CONNECTING },
  ]);
});

it('replaces a socket that never connects', async () => {
  phone.sockets[0].close(1006);
  await jest.advanceTimersByTimeAsync(1_000 + 15_000 + 2_000);
  expect(phone.sockets).toHaveLength(3);
});

it('closes a replaced socket that connects late', async () => {
  await phone.setAppState('active');
  await phone.setAppState('active');
  phone.sockets[1].acceptConnection();
  expect(phone.sockets[1]).toMatchObject({ readyState: FakeWebSocket.CLOSED, sentMessages: [] });
});

it('waits longer after a second failure', async () => {
  phone.sockets[0].close(1006);
  await jest.advanceTimersByTimeAsync(1_000);
  phone.sockets[1].close(1006);
  await jest.advanceTimersByTimeAsync(1_999);
  expect(phone.sockets).toHaveLength(2);
});

it('resets the backoff after a successful connection', async () => {
  phone.sockets[0].close(1006);
  await jest.advanceTimersByTimeAsync(1_000);
  phone.sockets[1].acceptConnection();
  phone.sockets[1].close(1006);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(phone.sockets).toHaveLength(3);
});

it.each([
  [0, 0, 1_000],
  [3, 0, 8_000],
  [3, 1, 4_000],
  [5_000, 0, 30_000],
])('delays retry %i with random value %i by %i ms', (retryCount, randomValue, expectedMs) => {
  jest.mocked(Math.random).mockReturnValue(randomValue);
  expect(getBackoffDelayMs(retryCount)).toBe(expectedMs);
});

it('reconnects at once when the network changes', async () => {
  phone.connectivity.setIsOnline(true);
  await flushPromises();
  expect(phone.sockets).toHaveLength(2);
});

it('shows an alarm from a 35-minute outage once, with its own time', async () => {
  jest.setSystemTime(Date.parse('2027-01-10T02:45:00+01:00'));
  phone.api.isReachable = false;
  phone.api.state.pushMessages.push(buildAlarmMessage('1', { ts: '2027-01-10T03:00:00+01:00' }));
  await jest.advanceTimersByTimeAsync(35 * 60_000);

  phone.api.isReachable = true;
  phone.connectivity.setIsOnline(true);
  await flushPromises();
  phone.sockets.at(-1).acceptConnection();
  await flushPromises();

  expect(phone.display.soundedNotifications).toMatchObject([
    { title: 'Wire cut', body: '03:00 · 14 Market Street, Eastmoor' },
  ]);
});

it('fetches what was queued while the socket was down', async () => {
  phone.sockets[0].close(1006);
  phone.api.state.pushMessages.push(buildAlarmMessage('1'));
  await jest.advanceTimersByTimeAsync(1_000);
  phone.sockets[1].acceptConnection();
  await flushPromises();
  expect(phone.getSoundedIds()).toEqual(['1']);
});
