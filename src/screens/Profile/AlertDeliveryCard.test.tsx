import { act, screen } from '@testing-library/react-native';

import { TEST_NOW } from '@dev/standInApi/factories';
import {
  advanceTime,
  createTestApp,
  openTab,
  pressButton,
  renderApp,
} from '@dev/testing/renderApp';

let app;

beforeEach(() => {
  app = createTestApp();
});

async function openProfile(status = {}) {
  Object.assign(app.services.alertSettings.status, status);
  await renderApp(app);
  await openTab('Profile');
}

it.each([
  [{ permission: 'blocked' }, /Notifications/, 'notifications'],
  [{ permission: 'muted' }, /Notifications/, 'notifications'],
  [{ backgroundMode: 'batteryRestricted' }, /Battery use/, 'battery'],
])('opens the settings that fix %j', async (status, rowName, expectedSettings) => {
  await openProfile(status);
  await pressButton(rowName);
  expect(app.services.alertSettings.openedSettings).toEqual([expectedSettings]);
});

it.each([
  ['unavailable', /An iPhone can’t wake Sidestand/],
  ['unrestricted', /A battery saver or Do Not Disturb/],
])('states the limits of the %s background mode', async (backgroundMode, expectedText) => {
  await openProfile({ backgroundMode });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [{}, 'On for alarms unread after a minute'],
  [{ isEmailConfirmed: false }, 'Confirm your address to turn it on'],
  [{ isEmailConfirmed: false, email: null }, 'Add an address to turn it on'],
])('describes the e-mail backup of a user with %j', async (userFields, expectedText) => {
  Object.assign(app.api.state.user, userFields);
  await openProfile();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers no e-mail backup when the server sends no mail', async () => {
  app.api.state.serverConfig.isMailEnabled = false;
  await openProfile();
  expect(screen.getByText('Not available on this service')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /E-mail backup/ })).toBeNull();
});

describe('test alert', () => {
  it('is confirmed only once it has been displayed', async () => {
    await openProfile();
    await pressButton(/Send a test alert/);
    expect(screen.getByText('Waiting for it to arrive…')).toBeOnTheScreen();

    await act(async () => app.services.pushGateway.emitPayload({ kind: 'test', ts: TEST_NOW }));
    expect(screen.getByText('It arrived on this phone')).toBeOnTheScreen();
  });

  it('is reported missing after 20 s', async () => {
    await openProfile();
    await pressButton(/Send a test alert/);
    await advanceTime(20_000);
    expect(screen.getByText(/It hasn’t arrived/)).toBeOnTheScreen();
  });

  it('shows why it could not be sent', async () => {
    await openProfile();
    app.api.isReachable = false;
    await pressButton(/Send a test alert/);
    expect(screen.getByText(/Can’t reach Sidestand/)).toBeOnTheScreen();
  });

  it('is not sent while notifications are blocked', async () => {
    await openProfile({ permission: 'blocked' });
    await pressButton(/Send a test alert/);
    expect(screen.getByText('Allow notifications first.')).toBeOnTheScreen();
    expect(app.api.getRequests('POST /push/test')).toEqual([]);
  });
});
