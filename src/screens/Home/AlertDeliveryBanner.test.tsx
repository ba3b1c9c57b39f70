import { screen } from '@testing-library/react-native';

import { createTestApp, renderApp, setAppState } from '@dev/testing/renderApp';

function createAppWithAlertStatus(status, isEmailConfirmed = false) {
  const app = createTestApp();
  app.addDevice();
  app.api.state.user.isEmailConfirmed = isEmailConfirmed;
  Object.assign(app.services.alertSettings.status, status);
  return app;
}

it.each([
  [{ permission: 'requestable' }, 'Alerts are off'],
  [{ permission: 'blocked' }, 'Alerts are off'],
  [{ permission: 'muted' }, 'Alerts are silent'],
  [{ backgroundMode: 'unavailable' }, 'Alerts need the app open'],
  [{ backgroundMode: 'batteryRestricted' }, 'Alerts may be late'],
])('warns about %j without e-mail backup', async (status, expectedWarning) => {
  await renderApp(createAppWithAlertStatus(status));
  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

it.each([
  [{ permission: 'granted', backgroundMode: 'unrestricted' }, false],
  [{ permission: 'granted', backgroundMode: 'unavailable' }, true],
])('does not warn about %j when the e-mail confirmation is %s', async (status, isConfirmed) => {
  await renderApp(createAppWithAlertStatus(status, isConfirmed));
  expect(screen.queryByRole('button', { name: 'Set up' })).toBeNull();
});

it('does not count a confirmed address when the server sends no mail', async () => {
  const app = createAppWithAlertStatus({ permission: 'blocked' }, true);
  app.api.state.serverConfig.isMailEnabled = false;
  await renderApp(app);
  expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
});

it('goes away on return from the system settings', async () => {
  const app = createAppWithAlertStatus({ permission: 'blocked' });
  await renderApp(app);
  await setAppState('background');
  app.services.alertSettings.status.permission = 'granted';
  await setAppState('active');
  expect(screen.queryByText('Alerts are off')).toBeNull();
});
