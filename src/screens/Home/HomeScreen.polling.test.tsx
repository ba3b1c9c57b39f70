import { screen } from '@testing-library/react-native';

import { TEST_NOW } from '@dev/standInApi/factories';
import {
  advanceTime,
  createTestApp,
  openTab,
  renderApp,
  restartApp,
  setAppState,
} from '@dev/testing/renderApp';

const POSITION_ROUTE = 'GET /devices/:id/position';
const RECONNECTING_TEXT = 'Updated 13:05:00, reconnecting…';
const DAY_MS = 86_400_000;

let app;

function getPollCount() {
  return app.api.getRequests(POSITION_ROUTE).length;
}

/** Returns the number of polls that start in the next `durationMs`. */
async function countPollsDuring(durationMs) {
  const initialCount = getPollCount();
  await advanceTime(durationMs);
  return getPollCount() - initialCount;
}

beforeEach(() => {
  app = createTestApp();
  app.addDevice({}, { status: 'moving', speedKmh: 47, heading: 90 });
});

describe('the schedule', () => {
  it.each([
    [9_999, 1],
    [10_000, 2],
    [60_000, 7],
  ])('has sent after %d ms %d requests', async (elapsedMs, expectedCount) => {
    await renderApp(app);

    await advanceTime(elapsedMs);

    expect(getPollCount()).toBe(expectedCount);
  });

  it('keeps 10 s between requests when replies take 3 s', async () => {
    app.api.delaysMs.set(POSITION_ROUTE, 3_000);
    await renderApp(app);

    expect(await countPollsDuring(30_000)).toBe(3);
  });

  it('sends no request while a reply is outstanding', async () => {
    app.api.delaysMs.set(POSITION_ROUTE, 25_000);
    await renderApp(app);

    expect(await countPollsDuring(24_999)).toBe(0);
  });

  it('joins the outstanding request on return to the foreground', async () => {
    app.api.delaysMs.set(POSITION_ROUTE, 5_000);
    await renderApp(app);

    await setAppState('background');
    await setAppState('active');
    await advanceTime(5_000);

    expect(getPollCount()).toBe(1);
    expect(screen.getByText('Moving')).toBeOnTheScreen();
  });

  it('keeps 10 s after 2 failures', async () => {
    await renderApp(app);
    app.api.isReachable = false;
    await advanceTime(20_000);

    expect(await countPollsDuring(10_000)).toBe(1);
  });

  it('backs off to 30 s after 3 failures', async () => {
    await renderApp(app);
    app.api.isReachable = false;
    await advanceTime(30_000);

    expect(await countPollsDuring(29_999)).toBe(0);
    expect(await countPollsDuring(1)).toBe(1);
  });

  it('returns to 10 s after one success', async () => {
    await renderApp(app);
    app.api.isReachable = false;
    await advanceTime(30_000);
    app.api.isReachable = true;
    await advanceTime(30_000);

    expect(await countPollsDuring(10_000)).toBe(1);
    expect(screen.queryByText(/reconnecting/)).toBeNull();
  });
});

describe.each([
  ['on another tab', () => openTab('Profile'), () => openTab('Home')],
  ['in the background', () => setAppState('background'), () => setAppState('active')],
])('%s', (_name, leaveHome, returnHome) => {
  it('pauses', async () => {
    await renderApp(app);

    await leaveHome();

    expect(await countPollsDuring(60_000)).toBe(0);
  });

  it('polls once, at once, on return', async () => {
    await renderApp(app);
    await leaveHome();
    await advanceTime(2_000);

    await returnHome();

    expect(getPollCount()).toBe(2);
  });

  it('marks the old status as past until the reply arrives', async () => {
    await renderApp(app);
    await leaveHome();
    await advanceTime(120_000);
    app.api.delaysMs.set(POSITION_ROUTE, 5_000);

    await returnHome();

    expect(screen.getByText('Was moving')).toBeOnTheScreen();
    expect(screen.getByText(/2 min ago/)).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  it('keeps the data under the reconnecting label when a poll fails', async () => {
    await renderApp(app);

    app.api.isReachable = false;
    await advanceTime(10_000);

    expect(screen.getByText(RECONNECTING_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('14 Market Street, Eastmoor')).toBeOnTheScreen();
    expect(screen.getByLabelText('Street Triple on the map')).toBeOnTheScreen();
  });

  it('shows neither a live status nor an offline tracker in airplane mode', async () => {
    await renderApp(app);

    await app.setAirplaneMode(true);

    expect(screen.getByText('Was moving')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Moving|Offline)$/)).toBeNull();
    expect(screen.getByLabelText('Speed: – km/h')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Heading 90°')).toBeNull();
  });

  it('recovers at once when the connection returns', async () => {
    await renderApp(app);
    await app.setAirplaneMode(true);
    await advanceTime(40_000);

    await app.setAirplaneMode(false);

    expect(screen.getByText('Moving')).toBeOnTheScreen();
    expect(screen.queryByText(/reconnecting/)).toBeNull();
  });
});

describe('a cold start', () => {
  it('shows the cached data, dated, without a network', async () => {
    await renderApp(app);
    await app.setAirplaneMode(true);
    jest.setSystemTime(Date.parse(TEST_NOW) + DAY_MS);

    await restartApp(app);

    expect(screen.getByText('Updated 10 Jan 2027, 13:05:00, reconnecting…')).toBeOnTheScreen();
    expect(screen.getByText('Was moving')).toBeOnTheScreen();
    expect(screen.getByText(/1 d ago/)).toBeOnTheScreen();
  });

  it('marks the cached status as past when the phone’s clock was set back', async () => {
    await renderApp(app);
    app.api.delaysMs.set(POSITION_ROUTE, 5_000);
    jest.setSystemTime(Date.parse(TEST_NOW) - DAY_MS);

    await restartApp(app);

    expect(screen.getByText('Was moving')).toBeOnTheScreen();
  });
});
