import { screen } from '@testing-library/react-native';

import { buildAlarm } from '@dev/standInApi/factories';
import { advanceTime, createTestApp, renderApp, restartApp } from '@dev/testing/renderApp';

let app;

async function restartAt(time, { isOffline }) {
  await app.setAirplaneMode(isOffline);
  jest.setSystemTime(Date.parse(time));
  await restartApp(app);
  await advanceTime(100);
}

beforeEach(async () => {
  app = createTestApp();
  app.addDevice({ expiresAt: '2027-01-10', remainingDays: 0 });
  app.api.state.alarms = [buildAlarm()];
  await renderApp(app);
});

it('shows Service expired on an offline start after the last day', async () => {
  await restartAt('2027-01-11T12:01:00Z', { isOffline: true });
  expect(screen.getByRole('heading', { name: 'Service expired' })).toBeOnTheScreen();
});

it('deletes the cached position and alarms after the last day', async () => {
  await restartAt('2027-01-15T12:00:00Z', { isOffline: true });
  await advanceTime(100);
  expect(app.services.cacheStorage.items.get('persist:cache')).not.toContain('Market Street');
});

it.each([
  ['while the last day may still be running', '2027-01-11T11:59:00Z', true],
  ['when the server disagrees with the phone’s clock', '2035-01-01T00:00:00Z', false],
])('keeps the data %s', async (_condition, time, isOffline) => {
  await restartAt(time, { isOffline });
  expect(screen.getByText('14 Market Street, Eastmoor')).toBeOnTheScreen();
});
