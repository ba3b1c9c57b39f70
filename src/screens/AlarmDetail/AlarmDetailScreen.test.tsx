import { screen } from '@testing-library/react-native';

import { buildAlarm } from '@dev/standInApi/factories';
import { createErrorResponse } from '@dev/standInApi/route';
import { createTestApp, openTab, pressButton, renderApp } from '@dev/testing/renderApp';

let app;

async function renderAlarmList(overrides) {
  app.api.state.alarms = [buildAlarm(overrides)];
  await renderApp(app);
  await openTab('Alarms');
}

const openAlarm = () => pressButton(/^Wire cut,/);

beforeEach(() => {
  app = createTestApp();
  app.addDevice();
});

it.each(['Street Triple', 'Today, 02:17:44', '14 Market Street, Eastmoor', '52.04043, -0.76021'])(
  'shows the field %p',
  async (expectedText) => {
    await renderAlarmList();
    await openAlarm();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('pins the alarm on the map', async () => {
  await renderAlarmList();
  await openAlarm();
  expect(screen.getByLabelText('Wire cut alarm on the map')).toBeOnTheScreen();
});

it('marks the alarm read once', async () => {
  await renderAlarmList();
  await openAlarm();
  expect(app.api.getRequests('POST /alarms/alarm-1/read')).toHaveLength(1);
});

it('marks an alarm that was opened offline as read on reconnect', async () => {
  await renderAlarmList();
  await app.setAirplaneMode(true);
  await openAlarm();
  await app.setAirplaneMode(false);
  expect(app.api.state.alarms[0].read).toBe(true);
});

it('shows the cached alarm while offline', async () => {
  await renderAlarmList();
  await app.setAirplaneMode(true);
  await openAlarm();
  expect(screen.getByText('Today, 02:17:44')).toBeOnTheScreen();
});

it('labels a last known position', async () => {
  await renderAlarmList({ isLastKnownPosition: true });
  await openAlarm();
  expect(screen.getByText('This is the last known position.')).toBeOnTheScreen();
});

it('says when the alarm has no position', async () => {
  await renderAlarmList({ lat: null, lng: null, address: null });
  await openAlarm();
  expect(screen.getByText('The tracker sent no position with this alarm.')).toBeOnTheScreen();
});

it('says when the alarm has been deleted', async () => {
  await renderAlarmList();
  app.api.state.alarms = [];
  await openAlarm();
  expect(screen.getByText('This alarm is gone')).toBeOnTheScreen();
});

it('replaces a cached alarm when the service has expired', async () => {
  await renderAlarmList();
  app.api.overrides.set('GET /alarms/:id', createErrorResponse(403, 'service_expired'));
  await openAlarm();
  expect(screen.getByText('Service expired')).toBeOnTheScreen();
});

it('opens Find Vehicle', async () => {
  await renderAlarmList();
  await openAlarm();
  await pressButton('Find Vehicle');
  expect(screen.getByRole('heading', { name: 'Find Vehicle' })).toBeOnTheScreen();
});
