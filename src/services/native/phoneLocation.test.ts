import * as Location from 'expo-location';

import { nativePhoneLocation } from './phoneLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;

function buildPermission(
  fields: Partial<Location.LocationPermissionResponse>,
): Location.LocationPermissionResponse {
  const { status = GRANTED } = fields;
  return { status, granted: status === GRANTED, canAskAgain: true, expires: 'never', ...fields };
}

describe('access', () => {
  beforeEach(() => library.hasServicesEnabledAsync.mockResolvedValue(true));

  it.each<[string, Partial<Location.LocationPermissionResponse>]>([
    ['undetermined', { status: UNDETERMINED }],
    ['denied', { status: DENIED, android: { accuracy: 'none' } }],
    ['blocked', { status: DENIED, canAskAgain: false, android: { accuracy: 'none' } }],
    ['blocked', { status: DENIED, canAskAgain: false, ios: { scope: 'none', accuracy: 'full' } }],
    ['approximate', { android: { accuracy: 'coarse' } }],
    ['approximate', { ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
    ['precise', { android: { accuracy: 'fine' } }],
    ['precise', { ios: { scope: 'whenInUse', accuracy: 'full' } }],
  ])('is %s for %j', async (expected, fields) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(fields));

    expect(await nativePhoneLocation.getAccess()).toBe(expected);
    expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([GRANTED, DENIED])('is servicesOff with services off and status %s', async (status) => {
    library.hasServicesEnabledAsync.mockResolvedValue(false);
    library.getForegroundPermissionsAsync.mockResolvedValue(buildPermission({ status }));

    expect(await nativePhoneLocation.getAccess()).toBe('servicesOff');
  });

  it('is the answer to the foreground prompt after a request', async () => {
    const permission = buildPermission({ android: { accuracy: 'coarse' } });
    library.requestForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await nativePhoneLocation.requestAccess()).toBe('approximate');
  });
});

describe('watchPosition', () => {
  async function collectFixes(accuracy: number | null) {
    const listener = jest.fn();
    await nativePhoneLocation.watchPosition(listener);
    const unusedFields = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
    library.watchPositionAsync.mock.calls[0]![1]({
      coords: { latitude: 48.1, longitude: 11.5, accuracy, ...unusedFields },
      timestamp: 1_000,
    });
    return listener.mock.calls.flat();
  }

  it('asks for every fix and for no system dialog', async () => {
    await nativePhoneLocation.watchPosition(jest.fn());

    expect(library.watchPositionAsync.mock.calls[0]![0]).toMatchObject({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  it.each([
    { accuracy: 12, accuracyMeters: 12 },
    { accuracy: 0, accuracyMeters: null },
    { accuracy: null, accuracyMeters: null },
  ])('reports accuracy $accuracy as $accuracyMeters', async ({ accuracy, accuracyMeters }) => {
    expect(await collectFixes(accuracy)).toEqual([
      { coordinate: { lat: 48.1, lng: 11.5 }, accuracyMeters, timestampMs: 1_000 },
    ]);
  });

  it('reports the system’s cached fix', async () => {
    const listener = jest.fn();
    const coords = { latitude: 48.1, longitude: 11.5, accuracy: 12 };
    library.getLastKnownPositionAsync.mockResolvedValueOnce({ coords, timestamp: 1_000 });

    await nativePhoneLocation.watchPosition(listener);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ timestampMs: 1_000 }));
  });

  it('drops a fix with a negative accuracy', async () => {
    expect(await collectFixes(-1)).toEqual([]);
  });
});

describe('watchHeading', () => {
  it('reports no heading after an error', async () => {
    const listener = jest.fn();
    await nativePhoneLocation.watchHeading(listener);

    library.watchHeadingAsync.mock.calls[0][1]('Heading failure');

    expect(listener).toHaveBeenCalledWith(null);
  });

  it.each([
    { trueHeading: 92, magHeading: 90, accuracy: 3, expected: 92 },
    { trueHeading: -1, magHeading: 90, accuracy: 3, expected: 90 },
    { trueHeading: -8, magHeading: 4, accuracy: 1, expected: 352 },
    { trueHeading: 92, magHeading: 90, accuracy: 0, expected: null },
  ])(
    'reports true heading $trueHeading at accuracy $accuracy as $expected',
    async ({ expected, ...heading }) => {
      const listener = jest.fn();
      await nativePhoneLocation.watchHeading(listener);

      library.watchHeadingAsync.mock.calls[0]![0](heading);

      expect(listener).toHaveBeenCalledWith(expected);
    },
  );
});

it.each([
  ['watchPosition', 'watchPositionAsync'],
  ['watchHeading', 'watchHeadingAsync'],
] as const)('%s returns the subscription of %s', async (method, libraryFunction) => {
  const subscription = { remove: jest.fn() };
  library[libraryFunction].mockResolvedValue(subscription);

  expect(await nativePhoneLocation[method](jest.fn())).toBe(subscription);
});
