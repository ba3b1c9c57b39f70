import { act, screen } from '@testing-library/react-native';

import { TEST_NOW } from '@dev/standInApi/factories';
import { createTestApp, pressButton, renderApp } from '@dev/testing/renderApp';

let app;

beforeEach(() => {
  app = createTestApp();
  app.addDevice();
  app.api.state.user.isEmailConfirmed = false;
  app.services.alertSettings.status.permission = 'requestable';
});

async function openAlertSetup() {
  await renderApp(app);
  await pressButton('Set up');
}

it('can be skipped without a permission prompt', async () => {
  await openAlertSetup();
  await pressButton('Not now');
  expect(screen.queryByText('Set up alerts')).toBeNull();
  expect(app.services.alertSettings.status.permission).toBe('requestable');
});

it('delivers the queued messages once notifications are allowed', async () => {
  await openAlertSetup();
  await pressButton('Allow notifications');
  expect(screen.getByText('Allowed on this phone')).toBeOnTheScreen();
  expect(app.services.pushGateway.resumeCount).toBe(1);
});

it('offers to confirm the address after the permission', async () => {
  await openAlertSetup();
  await pressButton('Allow notifications');
  await pressButton('Confirm e-mail');
  expect(screen.getByRole('heading', { name: 'Confirm your address' })).toBeOnTheScreen();
});

it('offers the system settings after a refusal', async () => {
  app.services.alertSettings.isPromptAccepted = false;
  await openAlertSetup();
  await pressButton('Allow notifications');
  await pressButton('Open Settings');
  expect(app.services.alertSettings.openedSettings).toEqual(['notifications']);
});

it('ends with a test alert when nothing is left to fix', async () => {
  app.api.state.serverConfig.isMailEnabled = false;
  await openAlertSetup();
  await pressButton('Allow notifications');
  await pressButton('Send a test alert');
  await act(async () => app.services.pushGateway.emitPayload({ kind: 'test', ts: TEST_NOW }));
  await pressButton('Done');
  expect(screen.queryByText('Set up alerts')).toBeNull();
});
