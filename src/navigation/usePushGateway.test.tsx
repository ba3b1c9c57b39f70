import { act, screen } from '@testing-library/react-native';

import { buildAlarm } from '@dev/standInApi/factories';
import { buildAlarmPayload, buildExpiryPayload } from '@dev/testing/push/pushFactories';
import {
  advanceTime,
  createTestApp,
  openTab,
  renderApp,
  setAppState,
} from '@dev/testing/renderApp';

let app;
let pushGateway;

beforeEach(() => {
  app = createTestApp();
  app.addDevice();
  app.api.state.alarms.push(buildAlarm());
  pushGateway = app.services.pushGateway;
});

async function runGatewayAction(action) {
  await act(async () => action());
  await advanceTime(100);
}

it('registers the signed-in phone', async () => {
  await renderApp(app);
  expect(pushGateway.registration).toEqual({
    userId: 'user-1',
    token: 'test-device-token',
    platform: 'android',
  });
});

it('stays registered when the app is swiped away', async () => {
  await renderApp(app);
  screen.unmount();
  expect(pushGateway.registration).not.toBeNull();
});

it('unregisters when the session ends', async () => {
  await renderApp(app);
  app.api.state.token = null;
  await setAppState('active');
  expect(pushGateway.registration).toBeNull();
});

it('returns to Sign in when the session is revoked', async () => {
  await renderApp(app);
  app.api.state.token = null;
  await runGatewayAction(() => pushGateway.emitSignal('sessionRevoked'));
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

it.each([
  ['alarmsChanged', 'GET /alarms'],
  ['devicesChanged', 'GET /devices'],
  ['connected', 'GET /alarms'],
  ['connected', 'GET /devices'],
])('on %s repeats %s', async (signal, route) => {
  await renderApp(app);
  const requestCount = app.api.getRequests(route).length;
  await runGatewayAction(() => pushGateway.emitSignal(signal));
  expect(app.api.getRequests(route).length).toBeGreaterThan(requestCount);
});

it('opens a tapped alarm and marks it read', async () => {
  await renderApp(app);
  await runGatewayAction(() => pushGateway.tapNotification(buildAlarmPayload()));
  expect(screen.getByRole('heading', { name: 'Wire cut' })).toBeOnTheScreen();
  expect(app.api.state.alarms).toMatchObject([{ read: true }]);
});

it('opens the alarm whose tap launched the app', async () => {
  pushGateway.tapNotification(buildAlarmPayload());
  await renderApp(app);
  await advanceTime(100);
  expect(screen.getByRole('heading', { name: 'Wire cut' })).toBeOnTheScreen();
});

it('opens Home on the device of a tapped expiry reminder', async () => {
  const { imei } = app.addDevice({ imei: '990000000001026', nickname: 'Vespa' });
  await renderApp(app);
  await openTab('Profile');
  await runGatewayAction(() => pushGateway.tapNotification(buildAlarmPayload()));

  await runGatewayAction(() => pushGateway.tapNotification(buildExpiryPayload({ imei })));

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Vespa')).toBeOnTheScreen();
});
