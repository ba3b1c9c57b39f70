import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createTestApp,
  pressButton,
  renderApp,
  restartApp,
} from '@dev/testing/renderApp';

const ADDRESS = '14 Market Street, Eastmoor';
const EXPIRED = { isExpired: true, remainingDays: -1, expiresAt: '2027-01-09' };

async function renderHome(deviceOverrides) {
  const app = createTestApp();
  const device = app.addDevice(deviceOverrides);
  await renderApp(app);
  return { app, device };
}

describe('the banner', () => {
  it.each([
    [30, '30 days left'],
    [5, '5 days left'],
    [1, '1 day left'],
    [0, 'Expires today'],
  ])('at %d days reads "%s"', async (remainingDays, expectedText) => {
    await renderHome({ remainingDays });

    expect(screen.getByRole('alert', { name: expectedText })).toBeOnTheScreen();
  });

  it('is hidden at 31 days', async () => {
    await renderHome({ remainingDays: 31 });

    expect(screen.getByLabelText('Service: 31 days')).toBeOnTheScreen();
    expect(screen.queryByText(/days left/)).toBeNull();
  });

  it('gives the date once expired', async () => {
    await renderHome(EXPIRED);

    expect(screen.getByRole('alert', { name: 'Expired on 9 Jan 2027' })).toBeOnTheScreen();
  });

  it('opens the renewal page', async () => {
    const { app } = await renderHome({ remainingDays: 5 });

    await pressButton('Renew');

    expect(app.services.externalApps.openedTargets).toEqual(['https://example.com/renew']);
  });
});

describe('expiry', () => {
  it('replaces the data at the next poll', async () => {
    const { device } = await renderHome({ remainingDays: 0 });

    Object.assign(device, EXPIRED);
    await advanceTime(10_000);

    expect(screen.getByText('Service expired')).toBeOnTheScreen();
    expect(screen.queryByText(ADDRESS)).toBeNull();
    expect(screen.queryByLabelText('Street Triple on the map')).toBeNull();
  });

  it('keeps the cached data hidden on a cold start without a network', async () => {
    const { app, device } = await renderHome();
    Object.assign(device, EXPIRED);
    await advanceTime(10_000);
    await app.setAirplaneMode(true);

    await restartApp(app);

    expect(screen.getByText('Service expired')).toBeOnTheScreen();
    expect(screen.queryByText(ADDRESS)).toBeNull();
  });

  it('does not reload the device list at each poll', async () => {
    const { app } = await renderHome(EXPIRED);
    const initialCount = app.api.getRequests('GET /devices').length;

    await advanceTime(60_000);

    expect(app.api.getRequests('GET /devices')).toHaveLength(initialCount);
  });

  it('ends within one poll of a renewal', async () => {
    const { device } = await renderHome(EXPIRED);
    await advanceTime(40_000);

    Object.assign(device, { isExpired: false, remainingDays: 365 });
    await advanceTime(11_000);

    expect(screen.getByText(ADDRESS)).toBeOnTheScreen();
    expect(screen.getByLabelText('Service: 365 days')).toBeOnTheScreen();
  });
});
