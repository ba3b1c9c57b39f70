import { act } from '@testing-library/react-native';

import type { DevicePosition } from '@/api/generated';
import type { LocationAccess } from '@/services/phoneLocation';
import { getCoordinate, getDestination, type Coordinate } from '@/utils/geodesy';

import { buildPosition } from '../standInApi/factories';
import { createTestApp, pressButton, renderApp, setAppState, type TestApp } from './renderApp';

export const BIKE_COORDINATE = getCoordinate(buildPosition())!;
export const LOCATION_OFF_MESSAGE = 'Location is off; enable it in Settings to get a route';
export const ARRIVAL_MESSAGE = 'You are next to your vehicle';

/** Returns the coordinate from which the bike is `distanceMeters` to the north-east. */
export function getPhoneCoordinate(distanceMeters: number): Coordinate {
  return getDestination(BIKE_COORDINATE, { bearingDegrees: 225, distanceMeters });
}

/** Returns an app with one bike, and a phone 800 m from BIKE_COORDINATE. */
export function createFindVehicleApp(
  access: LocationAccess = 'precise',
  position: Partial<DevicePosition> = {},
): TestApp {
  const app = createTestApp();
  app.addDevice(position, position);
  app.services.phoneLocation.setAccess(access);
  app.services.phoneLocation.moveTo(getPhoneCoordinate(800));
  return app;
}

export async function openFindVehicle(app: TestApp): Promise<void> {
  await renderApp(app);
  await pressButton('Find Vehicle');
}

export function getRoute({ services }: TestApp): readonly Coordinate[] | undefined {
  return services.map.getLineCoordinates('Route to your vehicle');
}

export async function movePhone(
  { services }: TestApp,
  distanceMeters: number,
  accuracyMeters?: number | null,
): Promise<void> {
  const coordinate = getPhoneCoordinate(distanceMeters);
  await act(async () => services.phoneLocation.moveTo(coordinate, accuracyMeters));
}

export async function changeAccessInBackground(
  { services }: TestApp,
  access: LocationAccess,
): Promise<void> {
  await setAppState('background');
  services.phoneLocation.setAccess(access);
  await setAppState('active');
}
