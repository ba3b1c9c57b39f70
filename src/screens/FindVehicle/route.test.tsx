import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildPosition, TEST_IMEI } from '@dev/standInApi/factories';
import {
  BIKE_COORDINATE,
  createFindVehicleApp,
  getPhoneCoordinate,
  getRoute,
  movePhone,
  openFindVehicle,
} from '@dev/testing/findVehicle';
import { advanceTime, pressButton } from '@dev/testing/renderApp';

describe('the route', () => {
  it('is a line from the phone to the bike, with its distance, direction and walking time', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    expect(getRoute(app)).toEqual([getPhoneCoordinate(800), BIKE_COORDINATE]);
    expect(screen.getByText('0.8 km')).toBeOnTheScreen();
    expect(screen.getByText('North-east · straight line · about 10 min')).toBeOnTheScreen();
  });

  it('follows the phone', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    await movePhone(app, 240);

    expect(getRoute(app)?.[0]).toEqual(getPhoneCoordinate(240));
    expect(screen.getByText('240 m')).toBeOnTheScreen();
  });

  it('follows the bike on the next poll', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    app.api.state.positions[TEST_IMEI] = buildPosition({ lat: 52.05, lng: -0.75 });
    await advanceTime(10_000);

    expect(getRoute(app)?.[1]).toEqual({ lat: 52.05, lng: -0.75 });
  });

  it('takes the short way across the antimeridian', async () => {
    const app = createFindVehicleApp('precise', { lat: -16.8, lng: -179.999 });
    app.services.phoneLocation.moveTo({ lat: -16.8, lng: 179.999 });
    await openFindVehicle(app);

    expect(screen.getByText('213 m')).toBeOnTheScreen();
    expect(screen.getByText(/^East · /)).toBeOnTheScreen();
  });

  it('shows the accuracy of the phone’s fix', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    await movePhone(app, 800, 35);

    expect(screen.getByRole('img', { name: 'Accurate to 35 m' })).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('frames the phone and the bike', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    expect(app.services.map.getFocus()).toEqual([getPhoneCoordinate(800), BIKE_COORDINATE]);
  });

  it('stays where the rider panned it when the phone moves', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    act(() => app.services.map.simulatePan());
    await movePhone(app, 700);

    expect(app.services.map.isFollowing()).toBe(false);
  });

  it('follows again after the round button is pressed', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);
    act(() => app.services.map.simulatePan());

    await pressButton('Recentre the map');

    expect(app.services.map.isFollowing()).toBe(true);
  });
});

describe('other apps', () => {
  it.each(['precise', 'blocked'] as const)(
    'get walking directions with access %s',
    async (access) => {
      const app = createFindVehicleApp(access);
      await openFindVehicle(app);

      await pressButton('Open in maps');

      expect(app.services.externalApps.openedTargets).toEqual([
        Platform.OS === 'ios'
          ? 'https://maps.apple.com/?daddr=52.040430%2C-0.760210&dirflg=w'
          : 'https://www.google.com/maps/dir/?api=1&destination=52.040430%2C-0.760210&travelmode=walking&dir_action=navigate',
      ]);
    },
  );

  it('get the bike’s address, fix time and link from the share button', async () => {
    const app = createFindVehicleApp();
    await openFindVehicle(app);

    await pressButton('Share your bike’s position');

    expect(app.services.externalApps.sharedMessages).toEqual([
      'Street Triple: 14 Market Street, Eastmoor\n' +
        'Position at 13:04 on 10 Jan 2027\n' +
        'https://www.google.com/maps/search/?api=1&query=52.040430%2C-0.760210',
    ]);
  });

  it.each([
    { button: 'Open in maps', expected: 'Couldn’t open a maps app.' },
    { button: 'Share your bike’s position', expected: 'Couldn’t share the position.' },
  ])('that fail to open give "$expected"', async ({ button, expected }) => {
    const app = createFindVehicleApp();
    app.services.externalApps.canOpen = false;
    await openFindVehicle(app);

    await pressButton(button);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
