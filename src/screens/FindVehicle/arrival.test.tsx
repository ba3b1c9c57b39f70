import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { TEST_IMEI } from '@dev/standInApi/factories';
import {
  ARRIVAL_MESSAGE,
  createFindVehicleApp,
  movePhone,
  openFindVehicle,
} from '@dev/testing/findVehicle';
import { advanceTime, setAppState } from '@dev/testing/renderApp';

const QUALIFIED_MESSAGE = 'You are at its last known position';

async function walkToBike(app = createFindVehicleApp()) {
  await openFindVehicle(app);
  await movePhone(app, 19);
  return app;
}

describe('arrival', () => {
  it('is shown under 20 m, with the remaining distance and direction', async () => {
    await walkToBike();

    expect(screen.getByText(ARRIVAL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('About 19 m to the north-east')).toBeOnTheScreen();
  });

  it('plays one haptic and makes one announcement', async () => {
    await walkToBike();

    await advanceTime(12_000);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      [ARRIVAL_MESSAGE],
    ]);
  });

  it.each([
    { distanceMeters: 20.1, accuracyMeters: 5, expected: '20 m' },
    { distanceMeters: 10, accuracyMeters: 65, expected: 'Within 75 m' },
    { distanceMeters: 10, accuracyMeters: null, expected: '10 m' },
  ])(
    'is not claimed at $distanceMeters m with accuracy $accuracyMeters',
    async ({ distanceMeters, accuracyMeters, expected }) => {
      const app = createFindVehicleApp();
      await openFindVehicle(app);

      await movePhone(app, distanceMeters, accuracyMeters);

      expect(screen.getByText(expected)).toBeOnTheScreen();
      expect(notificationAsync).not.toHaveBeenCalled();
    },
  );

  it('is not claimed with approximate location', async () => {
    await walkToBike(createFindVehicleApp('approximate'));

    expect(screen.getByText('Within 2.0 km')).toBeOnTheScreen();
  });

  it('is withdrawn when the phone’s fix becomes coarse', async () => {
    const app = await walkToBike();

    await movePhone(app, 25, 28);

    expect(screen.queryByText(ARRIVAL_MESSAGE)).not.toBeOnTheScreen();
  });

  it('is announced without a second haptic when the tracker confirms it', async () => {
    const app = await walkToBike(createFindVehicleApp('precise', { status: 'offline' }));

    app.api.state.positions[TEST_IMEI].status = 'parked';
    await advanceTime(10_100);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(ARRIVAL_MESSAGE);
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('is withdrawn when the phone’s fix becomes stale', async () => {
    const app = await walkToBike();

    app.services.phoneLocation.moveTo(null);
    await advanceTime(31_000);

    expect(screen.queryByText(ARRIVAL_MESSAGE)).not.toBeOnTheScreen();
  });

  it.each([
    { distanceMeters: 27, expected: ARRIVAL_MESSAGE },
    { distanceMeters: 31, expected: '31 m' },
  ])(
    'followed by a fix at $distanceMeters m shows "$expected"',
    async ({ distanceMeters, expected }) => {
      const app = await walkToBike();

      await movePhone(app, distanceMeters);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it.each([
    { cause: 'jitter', distanceMeters: 22, accuracyMeters: 8, expectedCount: 1 },
    { cause: 'strong jitter', distanceMeters: 38, accuracyMeters: 8, expectedCount: 1 },
    { cause: 'one coarse fix', distanceMeters: 120, accuracyMeters: 100, expectedCount: 1 },
    { cause: 'walking away', distanceMeters: 120, accuracyMeters: 8, expectedCount: 2 },
  ])(
    'regained after $cause has $expectedCount haptic(s) in total',
    async ({ distanceMeters, accuracyMeters, expectedCount }) => {
      const app = await walkToBike();

      await movePhone(app, distanceMeters, accuracyMeters);
      await movePhone(app, 18, 8);

      expect(notificationAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('is not announced again on return from the background', async () => {
    await walkToBike();

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByText(ARRIVAL_MESSAGE)).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it.each(['offline', 'moving'] as const)('is qualified while the bike is %s', async (status) => {
    await walkToBike(createFindVehicleApp('precise', { status }));

    expect(screen.getByText(QUALIFIED_MESSAGE)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(QUALIFIED_MESSAGE);
  });

  it('is qualified once the position is a minute old without the server', async () => {
    const app = createFindVehicleApp('precise', { lastFixAt: '2027-01-10T12:04:05Z' });
    await walkToBike(app);
    await app.setAirplaneMode(true);
    expect(screen.getByText(ARRIVAL_MESSAGE)).toBeOnTheScreen();

    await advanceTime(7_000);

    expect(screen.getByText(QUALIFIED_MESSAGE)).toBeOnTheScreen();
  });
});
