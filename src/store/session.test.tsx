import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildAlarm, TEST_TOKEN } from '@dev/standInApi/factories';
import { advanceTime, createTestApp, renderApp, restartApp } from '@dev/testing/renderApp';

let app;

function getStoredText() {
  return app.services.cacheStorage.items.get('persist:cache');
}

async function revokeSession() {
  app.api.state.token = null;
  await advanceTime(10_100);
  await advanceTime(100);
}

beforeEach(async () => {
  app = createTestApp();
  app.addDevice();
  app.api.state.alarms = [buildAlarm()];
  await renderApp(app);
  await advanceTime(100);
});

it('keeps the token out of the cache storage', () => {
  expect(getStoredText()).not.toContain(TEST_TOKEN);
});

it('stays signed in on a cold start without a network', async () => {
  await app.setAirplaneMode(true);
  await restartApp(app);
  expect(screen.getByRole('button', { name: 'Find Vehicle' })).toBeOnTheScreen();
});

it('returns to Sign in on a 401', async () => {
  await revokeSession();
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

it('deletes the token when the session ends', async () => {
  await revokeSession();
  expect(await app.services.tokenStorage.loadToken()).toBeNull();
});

it('purges the cached account, devices and alarms when the session ends', async () => {
  const accountData = /Market Street|Street Triple|rider@example\.com/;
  expect(getStoredText()).toMatch(accountData);
  await revokeSession();
  expect(getStoredText()).not.toMatch(accountData);
});

it('purges cached photos when the session ends', async () => {
  jest.spyOn(Image, 'clearDiskCache');
  await revokeSession();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('discards a reply that arrives after the session has ended', async () => {
  app.api.delaysMs.set('GET /devices', 15_000);
  await restartApp(app);
  await revokeSession();
  await advanceTime(10_000);
  await advanceTime(100);
  expect(getStoredText()).not.toContain('Street Triple');
});
