import { act, screen } from '@testing-library/react-native';

import { buildPosition, TEST_IMEI, TEST_NOW } from '@dev/standInApi/factories';
import { advanceTime, createTestApp, pressButton, renderApp } from '@dev/testing/renderApp';

const HOUR_MS = 3_600_000;
const MARKER_LABEL = 'Street Triple on the map';
const MOVING = { status: 'moving', speedKmh: 47.4, heading: 90 };
const OFFLINE = {
  ...MOVING,
  status: 'offline',
  statusSince: '2027-01-10T11:27:00Z',
  lastFixAt: '2027-01-10T11:27:00Z',
};
const NO_FIX = {
  status: 'offline',
  statusSince: null,
  lastFixAt: null,
  lat: null,
  lng: null,
  speedKmh: null,
  voltage: null,
  address: null,
};

async function renderHome(position, device) {
  const app = createTestApp();
  app.addDevice(device, position);
  await renderApp(app);
  return app;
}

describe('the card', () => {
  it('shows every field of a parked bike', async () => {
    await renderHome();

    expect(screen.getByText('Parked')).toBeOnTheScreen();
    expect(screen.getByText('for 2 h 14 min')).toBeOnTheScreen();
    expect(screen.getByText('14 Market Street, Eastmoor')).toBeOnTheScreen();
    expect(screen.getByText('Last fix 13:04:52 · 8 s ago')).toBeOnTheScreen();
    expect(screen.getByText('ACC disarm off')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed: 0 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery: 12.7 V')).toBeOnTheScreen();
    expect(screen.getByLabelText('Service: 214 days')).toBeOnTheScreen();
  });

  it('shows the speed of a moving bike', async () => {
    await renderHome(MOVING);

    expect(screen.getByText('Moving')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed: 47 km/h')).toBeOnTheScreen();
  });

  it('shows an offline tracker’s position as the last known, with no speed', async () => {
    await renderHome(OFFLINE);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('for 38 min')).toBeOnTheScreen();
    expect(screen.getByText('Last known position')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed: – km/h')).toBeOnTheScreen();
    expect(screen.queryByText(/reconnecting/)).toBeNull();
  });

  it('dates a fix from an earlier day', async () => {
    await renderHome({ ...OFFLINE, lastFixAt: '2027-01-08T08:00:00Z' });

    expect(screen.getByText('Last fix 8 Jan 2027, 09:00:00 · 2 d 4 h ago')).toBeOnTheScreen();
  });

  it('waits for a tracker that has no fix yet', async () => {
    await renderHome(NO_FIX);

    expect(screen.getByText('Waiting for the first fix')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
    expect(screen.queryByLabelText(MARKER_LABEL)).toBeNull();
  });

  it('shows the coordinates when there is no address', async () => {
    await renderHome({ address: null });

    expect(screen.getByText('52.04043, -0.76021')).toBeOnTheScreen();
  });

  it('shows that ACC disarm is on', async () => {
    await renderHome({}, { accDisarm: true });

    expect(screen.getByText('ACC disarm on')).toBeOnTheScreen();
  });

  it.each([
    { voltage: 11.49, isLowVoltage: true, expectedLabel: 'Battery: 11.4 V' },
    { voltage: 11.5, isLowVoltage: false, expectedLabel: 'Battery: 11.5 V' },
    { voltage: null, isLowVoltage: false, expectedLabel: 'Battery: – V' },
  ])('shows $voltage V with warning $isLowVoltage', async ({ expectedLabel, ...position }) => {
    await renderHome(position);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByText(/^Battery low/) !== null).toBe(position.isLowVoltage);
  });
});

describe('the age of the fix', () => {
  it('ticks between polls', async () => {
    await renderHome();

    await advanceTime(3_000);

    expect(screen.getByText('Last fix 13:04:52 · 11 s ago')).toBeOnTheScreen();
  });

  it.each([-30, 30])('ignores a phone clock that is wrong by %d h', async (offsetHours) => {
    jest.setSystemTime(Date.parse(TEST_NOW) + offsetHours * HOUR_MS);

    await renderHome();

    expect(screen.getByText('Parked')).toBeOnTheScreen();
    expect(screen.getByText('Last fix 13:04:52 · 8 s ago')).toBeOnTheScreen();
  });

  it.each([-3, 3])('ignores a phone clock that changes by %d h', async (offsetHours) => {
    await renderHome();

    jest.setSystemTime(Date.now() + offsetHours * HOUR_MS);
    await advanceTime(3_000);

    expect(screen.getByText('Parked')).toBeOnTheScreen();
    expect(screen.getByText('Last fix 13:04:52 · 11 s ago')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it.each([
    ['moving', true],
    ['parked', false],
    ['offline', false],
  ])('for a %s bike has a heading arrow: %s', async (status, hasArrow) => {
    await renderHome({ status, heading: 90 });

    expect(screen.queryByLabelText('Heading 90°') !== null).toBe(hasArrow);
  });

  it('moves the marker and the camera to a new fix', async () => {
    const { api, services } = await renderHome();
    const coordinate = { lat: 52.05, lng: -0.75 };

    api.state.positions[TEST_IMEI] = buildPosition(coordinate);
    await advanceTime(10_000);

    expect(services.map.getMarkerCoordinate(MARKER_LABEL)).toEqual(coordinate);
    expect(services.map.getFocus()).toEqual([coordinate]);
  });

  it('stops following after a pan', async () => {
    const { services } = await renderHome();

    act(() => services.map.simulatePan());
    await advanceTime(10_000);

    expect(services.map.isFollowing()).toBe(false);
  });

  it('resumes following with the round button', async () => {
    const { services } = await renderHome();
    act(() => services.map.simulatePan());

    await pressButton('Follow the bike');

    expect(services.map.isFollowing()).toBe(true);
  });
});
