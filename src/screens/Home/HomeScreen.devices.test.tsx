import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createTestApp,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@dev/testing/renderApp';

const POSITION_ROUTE = 'GET /devices/:id/position';
const VESPA_ADDRESS = '3 Mill Street, Eastmoor';

let app;

function addVespa() {
  return app.addDevice({ imei: '990000000001026', nickname: 'Vespa' }, { address: VESPA_ADDRESS });
}

async function selectDevice(name) {
  await pressButton(/switch device/);
  await user.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}

beforeEach(() => {
  app = createTestApp();
});

describe('before there is a position', () => {
  it('invites an empty account to add a device', async () => {
    await renderApp(app);

    expect(screen.getByText('Add your first device')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Device' })).toBeOnTheScreen();
  });

  it.each(['GET /devices', POSITION_ROUTE])('shows a skeleton while %s loads', async (route) => {
    app.addDevice();
    app.api.delaysMs.set(route, 2_000);

    await renderApp(app);

    expect(screen.getByRole('progressbar', { name: 'Loading your bike' })).toBeOnTheScreen();
  });

  describe.each([
    ['GET /devices', 'Couldn’t load your devices'],
    [POSITION_ROUTE, 'Couldn’t load the position'],
  ])('when %s fails', (route, expectedTitle) => {
    beforeEach(async () => {
      app.addDevice();
      app.api.overrides.set(route, { status: 500 });
      await renderApp(app);
    });

    it('shows an error, not an empty state', () => {
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.queryByText(/first (device|fix)/)).toBeNull();
    });

    it('recovers with Try again', async () => {
      app.api.overrides.clear();

      await pressButton('Try again');

      expect(screen.getByText('Parked')).toBeOnTheScreen();
    });
  });
});

it('offers no switcher for one device', async () => {
  app.addDevice();

  await renderApp(app);

  expect(screen.getByText('Street Triple')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /switch device/ })).toBeNull();
});

describe('with two devices', () => {
  let vespa;

  beforeEach(() => {
    app.addDevice();
    vespa = addVespa();
  });

  it('shows the selected device', async () => {
    await renderApp(app);

    await selectDevice(/Vespa/);

    expect(screen.getByText(VESPA_ADDRESS)).toBeOnTheScreen();
    expect(screen.getByLabelText('Vespa on the map')).toBeOnTheScreen();
  });

  it('remembers the selection after a restart', async () => {
    await renderApp(app);
    await selectDevice(/Vespa/);

    await restartApp(app);

    expect(screen.getByText(VESPA_ADDRESS)).toBeOnTheScreen();
  });

  it('lists fresh statuses', async () => {
    await renderApp(app);
    vespa.status = 'moving';

    await pressButton(/switch device/);

    expect(screen.getByRole('radio', { name: /Vespa/ })).toHaveTextContent(/Moving/);
  });

  it('lists no stored status while the fresh ones load', async () => {
    await renderApp(app);
    app.api.delaysMs.set('GET /devices', 2_000);

    await pressButton(/switch device/);

    expect(screen.getByRole('radio', { name: /Vespa/ })).not.toHaveTextContent(/Parked/);
  });

  it('lists the statuses as unknown without a connection', async () => {
    await renderApp(app);
    await app.setAirplaneMode(true);

    await pressButton(/switch device/);

    expect(screen.getByRole('radio', { name: /Vespa/ })).toHaveTextContent(/Status unknown/);
  });

  it('keeps a slow reply off the newly selected device', async () => {
    app.api.delaysMs.set(POSITION_ROUTE, 5_000);
    await renderApp(app);
    app.api.delaysMs.clear();
    await selectDevice(/Vespa/);

    await advanceTime(6_000);

    expect(screen.getByText(VESPA_ADDRESS)).toBeOnTheScreen();
  });

  it('polls only the selected device', async () => {
    await renderApp(app);
    await selectDevice(/Vespa/);

    await advanceTime(20_000);

    const laterPaths = app.api.getRequests(POSITION_ROUTE).map(({ path }) => path);
    expect(laterPaths.slice(1)).toEqual(Array(3).fill(`/devices/${vespa.imei}/position`));
  });

  it('follows again after switching away from a panned map and back', async () => {
    await renderApp(app);
    act(() => app.services.map.simulatePan());

    await selectDevice(/Vespa/);
    await selectDevice(/Street Triple/);

    expect(app.services.map.isFollowing()).toBe(true);
  });

  it('moves to the other device when the selected one leaves the account', async () => {
    await renderApp(app);

    app.api.state.devices = [vespa];
    await advanceTime(11_000);

    expect(screen.getByText(VESPA_ADDRESS)).toBeOnTheScreen();
  });

  it('shows the other device when the selected one has expired', async () => {
    app.api.state.devices[0].isExpired = true;
    await renderApp(app);

    await selectDevice(/Vespa/);

    expect(screen.getByText(VESPA_ADDRESS)).toBeOnTheScreen();
    expect(screen.queryByText('Service expired')).toBeNull();
  });
});
