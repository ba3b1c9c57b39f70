import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  BIKE_COORDINATE,
  changeAccessInBackground,
  createFindVehicleApp,
  getRoute,
  LOCATION_OFF_MESSAGE,
  openFindVehicle,
} from '@dev/testing/findVehicle';
import { advanceTime, pressButton, renderApp, setAppState } from '@dev/testing/renderApp';

describe('the permission prompt', () => {
  it('is not shown before Find Vehicle opens', async () => {
    const app = createFindVehicleApp('undetermined');
    await renderApp(app);

    expect(app.services.phoneLocation.promptCount).toBe(0);
  });

  it('is explained while it is open', async () => {
    const app = createFindVehicleApp('undetermined');
    app.services.phoneLocation.promptAnswer = null;
    await openFindVehicle(app);

    expect(screen.getByText('Allow location to get a route')).toBeOnTheScreen();
  });

  it('leads to the route when allowed', async () => {
    const app = createFindVehicleApp('undetermined');
    await openFindVehicle(app);

    expect(getRoute(app)).toBeDefined();
  });

  it('is not repeated when it sends the app to the background and back', async () => {
    const app = createFindVehicleApp('undetermined');
    app.services.phoneLocation.promptAnswer = null;
    await openFindVehicle(app);

    await setAppState('background');
    await setAppState('active');
    await act(async () => app.services.phoneLocation.setAccess('denied'));
    await advanceTime(5_000);

    expect(app.services.phoneLocation.promptCount).toBe(1);
    expect(screen.getByText(LOCATION_OFF_MESSAGE)).toBeOnTheScreen();
  });

  it('is not shown on a later visit after a refusal', async () => {
    const app = createFindVehicleApp('undetermined');
    app.services.phoneLocation.promptAnswer = 'denied';
    await openFindVehicle(app);

    await pressButton('Back');
    await pressButton('Find Vehicle');

    expect(app.services.phoneLocation.promptCount).toBe(1);
  });

  it('can be reopened while the system allows it', async () => {
    const app = createFindVehicleApp('denied');
    await openFindVehicle(app);

    await pressButton('Allow location');

    expect(getRoute(app)).toBeDefined();
  });

  it('is not offered once the permission is blocked', async () => {
    await openFindVehicle(createFindVehicleApp('blocked'));

    expect(screen.queryByRole('button', { name: 'Allow location' })).not.toBeOnTheScreen();
  });

  it('counts as refused when the request fails', async () => {
    const app = createFindVehicleApp('undetermined');
    jest.spyOn(app.services.phoneLocation, 'requestAccess').mockRejectedValue(new Error('failed'));
    await openFindVehicle(app);

    expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
  });
});

describe.each([
  { access: 'denied', settingsPage: 'app-settings' },
  { access: 'blocked', settingsPage: 'app-settings' },
  { access: 'servicesOff', settingsPage: 'location-settings' },
] as const)('with access $access', ({ access, settingsPage }) => {
  it('shows the device pin and the message, and no route', async () => {
    const app = createFindVehicleApp(access);
    await openFindVehicle(app);

    expect(screen.getByText(LOCATION_OFF_MESSAGE)).toBeOnTheScreen();
    expect(app.services.map.getMarkerCoordinate('Street Triple on the map')).toEqual(
      BIKE_COORDINATE,
    );
    expect(getRoute(app)).toBeUndefined();
    expect(app.services.phoneLocation.subscriptionCount).toBe(0);
  });

  it(`opens ${settingsPage}`, async () => {
    const app = createFindVehicleApp(access);
    await openFindVehicle(app);

    await pressButton('Open Settings');

    expect(app.services.externalApps.openedTargets).toEqual([settingsPage]);
  });

  it('reports that Settings did not open', async () => {
    const app = createFindVehicleApp(access);
    app.services.externalApps.canOpen = false;
    await openFindVehicle(app);

    await pressButton('Open Settings');

    expect(screen.getByText('Couldn’t open Settings.')).toBeOnTheScreen();
  });

  it('draws the route on return with access granted', async () => {
    const app = createFindVehicleApp(access);
    await openFindVehicle(app);

    await changeAccessInBackground(app, 'precise');

    expect(getRoute(app)).toBeDefined();
  });

  it('removes the route on return with access revoked', async () => {
    const app = createFindVehicleApp('precise');
    await openFindVehicle(app);

    await changeAccessInBackground(app, access);

    expect(getRoute(app)).toBeUndefined();
    expect(screen.getByText(LOCATION_OFF_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a change of settings', () => {
  it('is noticed when the app never left the foreground', async () => {
    const app = createFindVehicleApp('servicesOff');
    await openFindVehicle(app);

    app.services.phoneLocation.setAccess('precise');
    await advanceTime(3_000);

    expect(getRoute(app)).toBeDefined();
  });

  it.each(['undetermined', 'blocked'] as const)(
    'to "Ask every time", which reads as %s, leads to one request',
    async (access) => {
      const app = createFindVehicleApp('blocked');
      const requestAccess = jest.spyOn(app.services.phoneLocation, 'requestAccess');
      await openFindVehicle(app);
      await pressButton('Open Settings');

      await changeAccessInBackground(app, access);
      await setAppState('background');
      await setAppState('active');

      expect(requestAccess).toHaveBeenCalledTimes(1);
    },
  );

  it('is described for the platform when location services are off', async () => {
    await openFindVehicle(createFindVehicleApp('servicesOff'));

    const expected = Platform.OS === 'ios' ? /Privacy & Security/ : /switched off for the whole/;
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('with approximate location', () => {
  it('offers the settings for precise location', async () => {
    const app = createFindVehicleApp('approximate');
    await openFindVehicle(app);

    await pressButton('Settings');

    expect(screen.getByText('Precise location is off for Sidestand.')).toBeOnTheScreen();
    expect(app.services.externalApps.openedTargets).toEqual(['app-settings']);
  });

  it('gives an upper bound and no direction when the bike is inside the accuracy circle', async () => {
    await openFindVehicle(createFindVehicleApp('approximate'));

    expect(screen.getByText('Within 2.8 km')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Your vehicle is/ })).not.toBeOnTheScreen();
  });

  it('qualifies the distance to a bike outside the accuracy circle', async () => {
    await openFindVehicle(createFindVehicleApp('approximate', { lat: 52.14 }));

    expect(screen.getByText('About 11.7 km')).toBeOnTheScreen();
  });

  it('becomes exact on return with precise location', async () => {
    const app = createFindVehicleApp('approximate');
    await openFindVehicle(app);

    await changeAccessInBackground(app, 'precise');

    expect(screen.getByText('0.8 km')).toBeOnTheScreen();
  });
});
