import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAlarm, TEST_NOW } from '@dev/standInApi/factories';
import {
  advanceTime,
  createTestApp,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@dev/testing/renderApp';

const OTHER_IMEI = '990000000001026';

let app;

async function openAlarms(alarms) {
  app.api.state.alarms = alarms;
  await renderApp(app);
  await openTab('Alarms');
}

function buildAlarms(alarmCount) {
  return Array.from({ length: alarmCount }, (_alarm, index) =>
    buildAlarm({
      id: `alarm-${index}`,
      ts: new Date(Date.parse(TEST_NOW) - index * 60_000).toISOString(),
    }),
  );
}

async function triggerListEvent(eventName) {
  fireEvent(screen.getByLabelText('Alarm list'), eventName);
  await advanceTime(0);
}

async function emitSignal(signal) {
  await act(async () => app.services.pushGateway.emitSignal(signal));
  await advanceTime(0);
}

const getListedAlarms = () => screen.getByLabelText('Alarm list').props.data;
const getRows = () => screen.queryAllByRole('button', { name: /^(Wire cut|Vibration),/ });

beforeEach(() => {
  app = createTestApp();
  app.addDevice();
});

describe('rows', () => {
  it('groups alarms under local days', async () => {
    await openAlarms([
      buildAlarm({ id: 'first', ts: '2027-01-10T01:00:00Z' }),
      buildAlarm({ id: 'second', ts: '2027-01-09T23:30:00Z' }),
      buildAlarm({ id: 'third', ts: '2027-01-09T22:30:00Z' }),
    ]);
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Alarms',
      'Today',
      'Yesterday',
    ]);
  });

  it.each([
    [{}, '14 Market Street, Eastmoor'],
    [{ address: null }, '52.04043, -0.76021'],
    [{ isLastKnownPosition: true }, 'Last known position: 14 Market Street, Eastmoor'],
    [{ address: null, lat: null, lng: null }, 'Position unknown'],
  ])('shows the type, time and location of %j', async (overrides, expectedLocation) => {
    await openAlarms([buildAlarm(overrides)]);
    expect(getRows()[0]).toHaveTextContent(new RegExp(`Wire cut${expectedLocation}02:17$`));
  });

  it('names the device when the account has several', async () => {
    app.addDevice({ imei: OTHER_IMEI, nickname: 'Vespa' });
    await openAlarms([buildAlarm()]);
    expect(getRows()[0]).toHaveTextContent(/Street Triple/);
  });

  it('shows a new alarm without a refresh', async () => {
    await openAlarms([]);
    app.api.state.alarms = [buildAlarm()];
    await emitSignal('alarmsChanged');
    expect(getRows()).toHaveLength(1);
  });

  it('loads new alarms on pull to refresh', async () => {
    await openAlarms([]);
    app.api.state.alarms = [buildAlarm()];
    await triggerListEvent('refresh');
    expect(getRows()).toHaveLength(1);
  });
});

describe('filter', () => {
  it('lists only the chosen type', async () => {
    await openAlarms([buildAlarm(), buildAlarm({ id: 'other', type: 'vibration' })]);
    await user.press(screen.getByRole('radio', { name: 'Vibration' }));
    await advanceTime(0);
    expect(getListedAlarms().map(({ id }) => id)).toEqual(['other']);
  });

  it('has its own empty state', async () => {
    await openAlarms([buildAlarm()]);
    await user.press(screen.getByRole('radio', { name: 'Low voltage' }));
    await advanceTime(0);
    expect(screen.getByText('No low voltage alarms')).toBeOnTheScreen();
  });
});

describe('unread badge', () => {
  it('counts unread alarms', async () => {
    await openAlarms([...buildAlarms(2), buildAlarm({ id: 'read', read: true })]);
    expect(screen.getByRole('tab', { name: 'Alarms, 2 unread' })).toBeOnTheScreen();
  });

  it('is cleared by Mark all read', async () => {
    await openAlarms(buildAlarms(2));
    await pressButton('Mark all read');
    expect(screen.queryByRole('tab', { name: /unread/ })).not.toBeOnTheScreen();
  });

  it('limits Mark all read to the alarms that have loaded', async () => {
    await openAlarms(buildAlarms(2));
    await advanceTime(5_000);
    await pressButton('Mark all read');
    const [{ query }] = app.api.getRequests('POST /alarms/read-all');
    expect(Date.parse(query.receivedUntil) - Date.parse(TEST_NOW)).toBeLessThan(5_000);
  });

  it('stays when Mark all read fails', async () => {
    await openAlarms(buildAlarms(2));
    app.api.isReachable = false;
    await pressButton('Mark all read');
    expect(screen.getByRole('tab', { name: 'Alarms, 2 unread' })).toBeOnTheScreen();
  });
});

describe('paging', () => {
  beforeEach(() => openAlarms(buildAlarms(120)));

  it('appends the next page at the end of the list', async () => {
    await triggerListEvent('endReached');
    expect(getListedAlarms()).toEqual(app.api.state.alarms.slice(0, 100));
  });

  it('keeps the loaded pages when a new alarm arrives', async () => {
    await triggerListEvent('endReached');
    app.api.state.alarms.unshift(buildAlarm({ id: 'new', ts: TEST_NOW }));
    await emitSignal('alarmsChanged');
    expect(getListedAlarms()).toEqual(app.api.state.alarms.slice(0, 101));
  });

  it('leaves no gap when more than a page of alarms arrives', async () => {
    await triggerListEvent('endReached');
    app.api.state.alarms.unshift(
      ...buildAlarms(60).map((alarm) => ({ ...alarm, id: `new-${alarm.id}` })),
    );
    await emitSignal('alarmsChanged');
    expect(getListedAlarms()).toEqual(app.api.state.alarms.slice(0, 50));
  });

  it('retries a page that failed', async () => {
    app.api.isReachable = false;
    await triggerListEvent('endReached');
    app.api.isReachable = true;
    await pressButton('Load older alarms');
    expect(getListedAlarms()).toHaveLength(100);
  });
});

describe('states', () => {
  it('says when there are no alarms', async () => {
    await openAlarms([]);
    expect(screen.getByText('No alarms')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    app.api.delaysMs.set('GET /alarms', 1_000);
    await openAlarms([]);
    expect(screen.getByRole('progressbar', { name: 'Loading alarms' })).toBeOnTheScreen();
  });

  it('shows a failed request as an error and not as an empty list', async () => {
    app.api.overrides.set('GET /alarms', { status: 500 });
    await openAlarms([]);
    expect(screen.getByText('Couldn’t load your alarms')).toBeOnTheScreen();
  });

  it('shows cached alarms on a cold start without a network', async () => {
    await openAlarms([buildAlarm()]);
    await app.setAirplaneMode(true);
    await restartApp(app);
    await openTab('Alarms');
    expect(screen.getByText('You’re offline. Newer alarms may be missing.')).toBeOnTheScreen();
    expect(getRows()).toHaveLength(1);
  });

  it('replaces the list when the only device expires', async () => {
    await openAlarms([buildAlarm()]);
    app.api.state.devices[0].isExpired = true;
    await emitSignal('devicesChanged');
    expect(screen.getByText('Service expired')).toBeOnTheScreen();
  });

  it('drops only the cached alarms of the device that expired', async () => {
    const otherDevice = app.addDevice({ imei: OTHER_IMEI, nickname: 'Vespa' });
    await openAlarms([buildAlarm(), buildAlarm({ id: 'other', imei: OTHER_IMEI })]);
    otherDevice.isExpired = true;
    app.api.overrides.set('GET /alarms', { status: 500 });
    await emitSignal('devicesChanged');
    expect(getListedAlarms().map(({ id }) => id)).toEqual(['alarm-1']);
  });
});
