import { act, screen } from '@testing-library/react-native';

import { buildAlarm } from '@dev/standInApi/factories';
import {
  createFindVehicleApp,
  getPhoneCoordinate,
  getRoute,
  movePhone,
  openFindVehicle,
} from '@dev/testing/findVehicle';
import { buildAlarmPayload } from '@dev/testing/push/pushFactories';
import { advanceTime, pressButton, setAppState } from '@dev/testing/renderApp';

const WAITING_MESSAGE = 'Finding your location…';
const TIMEOUT_MESSAGE = 'Can’t find your location';
const STALE_MESSAGE = 'No GPS signal. Using your last location.';

async function openWithoutSignal() {
  const app = createFindVehicleApp();
  app.services.phoneLocation.moveTo(null);
  await openFindVehicle(app);
  return app;
}

async function openWithCachedFix(ageMs: number) {
  const app = createFindVehicleApp();
  const timestampMs = Date.now() - ageMs;
  jest.spyOn(app.services.phoneLocation, 'watchPosition').mockImplementation(async (listener) => {
    listener({ coordinate: getPhoneCoordinate(10), accuracyMeters: 5, timestampMs });
    return { remove: jest.fn() };
  });
  await openFindVehicle(app);
  return app;
}

describe('the first fix', () => {
  it.each([
    { elapsedMs: 14_000, expected: WAITING_MESSAGE },
    { elapsedMs: 15_000, expected: TIMEOUT_MESSAGE },
  ])('missing for $elapsedMs ms shows "$expected"', async ({ elapsedMs, expected }) => {
    await openWithoutSignal();

    await advanceTime(elapsedMs);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is awaited again after a retry', async () => {
    await openWithoutSignal();
    await advanceTime(15_000);

    await pressButton('Try again');

    expect(screen.getByText(WAITING_MESSAGE)).toBeOnTheScreen();
  });

  it('draws the route when it arrives after the timeout', async () => {
    const app = await openWithoutSignal();
    await advanceTime(16_000);

    await movePhone(app, 800);

    expect(screen.getByText('0.8 km')).toBeOnTheScreen();
  });

  it('arrives although the first subscription failed to start', async () => {
    const app = createFindVehicleApp();
    jest.spyOn(app.services.phoneLocation, 'watchPosition').mockRejectedValueOnce(new Error());
    await openFindVehicle(app);

    await advanceTime(15_000);

    expect(getRoute(app)).toBeDefined();
  });

  it.each([-3_600_000, 3_600_000])('is used with a clock error of %d ms', async (offsetMs) => {
    const app = createFindVehicleApp();
    app.services.phoneLocation.timestampOffsetMs = offsetMs;
    await openFindVehicle(app);

    await advanceTime(1_000);

    expect(screen.getByText('0.8 km')).toBeOnTheScreen();
  });
});

describe('a cached fix', () => {
  it('is not shown while a fresh one may arrive', async () => {
    await openWithCachedFix(120_000);

    expect(screen.getByText(WAITING_MESSAGE)).toBeOnTheScreen();
  });

  it('gives a qualified distance, not an arrival, after the timeout', async () => {
    await openWithCachedFix(120_000);

    await advanceTime(15_000);

    expect(screen.getByText('About 10 m')).toBeOnTheScreen();
    expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
  });

  it('gives no arrival when it is 6 s old', async () => {
    await openWithCachedFix(6_000);

    expect(screen.getByText('10 m')).toBeOnTheScreen();
  });

  it('is ignored when it is an hour old', async () => {
    await openWithCachedFix(3_600_000);

    await advanceTime(15_000);

    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the latest fix', () => {
  it('is marked as the last known one 30 s after the signal is lost', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    app.services.phoneLocation.moveTo(null);
    await advanceTime(31_000);

    expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Your last known location' })).toBeOnTheScreen();
  });

  it.each([
    { event: 'a retry', interruptTracking: () => pressButton('Retry') },
    {
      event: 'a locked screen',
      interruptTracking: () => setAppState('background').then(() => setAppState('active')),
    },
  ])('keeps the route through $event without a signal', async ({ interruptTracking }) => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);
    app.services.phoneLocation.moveTo(null);
    await advanceTime(31_000);

    await interruptTracking();

    expect(getRoute(app)).toBeDefined();
  });

  it('stays fresh on a stationary phone that sends no updates', async () => {
    const app = createFindVehicleApp();
    app.services.phoneLocation.isRepeatingFixes = false;
    await openFindVehicle(app);

    await advanceTime(60_000);

    expect(screen.getByText('0.8 km')).toBeOnTheScreen();
    expect(app.services.phoneLocation.subscriptionCount).toBe(2);
  });

  it('is neither sent to the server nor stored', async () => {
    const app = createFindVehicleApp();
    const handleRequest = jest.spyOn(app.api, 'handleRequest');
    const setItem = jest.spyOn(app.services.cacheStorage, 'setItem');
    app.services.phoneLocation.moveTo({ lat: 51.98765, lng: -0.7 });
    await openFindVehicle(app);

    await advanceTime(11_000);

    expect(getRoute(app)).toBeDefined();
    expect(JSON.stringify([handleRequest.mock.calls, setItem.mock.calls])).not.toContain('51.98');
  });
});

describe('the location and compass subscriptions', () => {
  it.each([
    { event: 'the screen closes', leaveScreen: () => pressButton('Back') },
    { event: 'the app enters the background', leaveScreen: () => setAppState('background') },
  ])('stop when $event', async ({ leaveScreen }) => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);
    expect(app.services.phoneLocation.subscriptionCount).toBe(2);

    await leaveScreen();
    await advanceTime(16_000);

    expect(app.services.phoneLocation.subscriptionCount).toBe(0);
  });

  it('stop when another screen opens on top', async () => {
    const app = createFindVehicleApp();
    app.api.state.alarms.push(buildAlarm());
    await openFindVehicle(app);

    act(() => app.services.pushGateway.tapNotification(buildAlarmPayload()));
    await advanceTime(0);

    expect(screen.getByText(WAITING_MESSAGE, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(app.services.phoneLocation.subscriptionCount).toBe(0);
  });

  it('resume in the foreground', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    await setAppState('background');
    await setAppState('active');

    expect(app.services.phoneLocation.subscriptionCount).toBe(2);
  });

  it.each([
    { sensor: 'location', openDurationMs: 0 },
    { sensor: 'compass', openDurationMs: 2_000 },
  ])('stop when the screen closes before $sensor has started', async ({ openDurationMs }) => {
    const app = createFindVehicleApp();
    app.services.phoneLocation.startDelayMs = 2_000;
    await openFindVehicle(app);
    await advanceTime(openDurationMs);

    await pressButton('Back');
    await advanceTime(3_000);

    expect(app.services.phoneLocation.subscriptionCount).toBe(0);
  });
});
