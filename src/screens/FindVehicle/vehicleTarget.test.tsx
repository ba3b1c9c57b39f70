import { screen } from '@testing-library/react-native';

import { buildPosition, TEST_IMEI } from '@dev/standInApi/factories';
import { createErrorResponse } from '@dev/standInApi/route';
import { createFindVehicleApp, getRoute, openFindVehicle } from '@dev/testing/findVehicle';
import { advanceTime, pressButton, renderApp, restartApp } from '@dev/testing/renderApp';

const POSITION_ROUTE = 'GET /devices/:id/position';
const RECONNECTING_MESSAGE = 'Can’t reach Sidestand. Showing the last known position.';
const UNAVAILABLE_RESPONSE = createErrorResponse(503, 'database_unavailable');
const NO_FIX = { status: 'offline', lastFixAt: null, lat: null, lng: null, address: null } as const;

describe('the bike’s position', () => {
  it('is shown with its address, age and status', async () => {
    await openFindVehicle(createFindVehicleApp());

    expect(screen.getByText('14 Market Street, Eastmoor')).toBeOnTheScreen();
    expect(screen.getByText('Last fix 8 s ago')).toBeOnTheScreen();
    expect(screen.getByText('Parked')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('is shown as coordinates when it has no address', async () => {
    await openFindVehicle(createFindVehicleApp('precise', { address: null }));

    expect(screen.getByText('52.04043, -0.76021')).toBeOnTheScreen();
  });

  it('is aged by the server’s clock when the phone’s is wrong', async () => {
    jest.setSystemTime(Date.parse('2027-01-10T15:00:00Z'));
    await openFindVehicle(createFindVehicleApp());

    expect(screen.getByText('Last fix 8 s ago')).toBeOnTheScreen();
  });

  it('is called the last known one, with its age, while the tracker is offline', async () => {
    const position = { status: 'offline', lastFixAt: '2027-01-10T09:51:00Z' } as const;
    await openFindVehicle(createFindVehicleApp('precise', position));

    expect(
      screen.getByText('Tracker offline. Last known position, 2 h 14 min ago.'),
    ).toBeOnTheScreen();
  });

  it('has a warning and no walking time while the bike is moving', async () => {
    await openFindVehicle(createFindVehicleApp('precise', { status: 'moving', speedKmh: 40 }));

    expect(screen.getByText(/^Your bike is moving/)).toBeOnTheScreen();
    expect(screen.getByText('North-east · straight line')).toBeOnTheScreen();
  });
});

describe('without the server', () => {
  it('guides to the cached position after a cold start', async () => {
    const app = createFindVehicleApp();
    await renderApp(app);
    await app.setAirplaneMode(true);
    await restartApp(app);

    await pressButton('Find Vehicle');

    expect(screen.getByText('0.8 km')).toBeOnTheScreen();
    expect(screen.getByText(RECONNECTING_MESSAGE)).toBeOnTheScreen();
  });

  it('guides to the device list’s position when no poll has succeeded', async () => {
    const app = createFindVehicleApp();
    app.api.overrides.set(POSITION_ROUTE, UNAVAILABLE_RESPONSE);
    await openFindVehicle(app);

    expect(screen.getByText('0.8 km')).toBeOnTheScreen();
    expect(screen.getByText('Last fix 8 s ago')).toBeOnTheScreen();
  });

  it('shows the cached status in the past tense', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    await app.setAirplaneMode(true);

    expect(screen.getByText('Was parked')).toBeOnTheScreen();
  });

  it('removes the notice on reconnect', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);
    await app.setAirplaneMode(true);

    await app.setAirplaneMode(false);

    expect(screen.queryByText(RECONNECTING_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('before the tracker’s first fix', () => {
  it('shows a skeleton until the server answers', async () => {
    const app = createFindVehicleApp('precise', NO_FIX);
    app.api.delaysMs.set(POSITION_ROUTE, 5_000);
    await openFindVehicle(app);

    expect(screen.getByRole('progressbar', { name: 'Loading the position' })).toBeOnTheScreen();
  });

  it('says that there is no position', async () => {
    const app = createFindVehicleApp('precise', NO_FIX);
    await openFindVehicle(app);

    expect(screen.getByText('No position yet')).toBeOnTheScreen();
  });

  it('leaves the phone’s location off', async () => {
    const app = createFindVehicleApp('precise', NO_FIX);
    await openFindVehicle(app);

    expect(app.services.phoneLocation.subscriptionCount).toBe(0);
  });

  it('draws the route once the fix arrives', async () => {
    const app = createFindVehicleApp('precise', NO_FIX);
    await openFindVehicle(app);

    app.api.state.positions[TEST_IMEI] = buildPosition();
    await advanceTime(10_000);

    expect(getRoute(app)).toBeDefined();
  });

  it('offers a retry when the request fails', async () => {
    const app = createFindVehicleApp('precise', NO_FIX);
    app.api.overrides.set(POSITION_ROUTE, UNAVAILABLE_RESPONSE);
    await openFindVehicle(app);

    app.api.overrides.clear();
    await pressButton('Try again');

    expect(screen.getByText('No position yet')).toBeOnTheScreen();
  });
});

describe('the device’s service', () => {
  async function openAndExpireService() {
    const app = createFindVehicleApp();
    await openFindVehicle(app);
    app.api.state.devices[0]!.isExpired = true;
    await advanceTime(10_000);
    return app;
  }

  it('replaces the data when it expires', async () => {
    await openAndExpireService();

    expect(screen.getByText('Service expired')).toBeOnTheScreen();
    expect(screen.queryByText(/Market Street/)).not.toBeOnTheScreen();
  });

  it('stops the phone’s location when it expires', async () => {
    const app = await openAndExpireService();

    expect(app.services.phoneLocation.subscriptionCount).toBe(0);
  });

  it('can be renewed from the screen', async () => {
    const app = await openAndExpireService();

    await pressButton('Renew service');

    expect(app.services.externalApps.openedTargets).toEqual(['https://example.com/renew']);
  });

  it('restores the route once renewed', async () => {
    const app = await openAndExpireService();

    app.api.state.devices[0]!.isExpired = false;
    await advanceTime(30_000);

    expect(screen.getByText('0.8 km')).toBeOnTheScreen();
  });

  it('ends the guidance when the device leaves the account', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    app.api.state.devices = [];
    await advanceTime(10_000);

    expect(screen.getByText(/no longer on your account/)).toBeOnTheScreen();
  });
});
