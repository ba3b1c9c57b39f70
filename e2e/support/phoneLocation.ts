import type { Page } from '@playwright/test';

import { getDestination, type Coordinate } from '@/utils/geodesy';
import type { PhoneLocationStandIn } from '@dev/standIns/phoneLocation';

export type PhoneSettings = Partial<
  Pick<
    PhoneLocationStandIn,
    'access' | 'promptAnswer' | 'coordinate' | 'accuracyMeters' | 'headingDegrees'
  >
>;

/** Changes the location stand-in of the open app. The next fix or access check reports it. */
export async function setPhoneLocation(page: Page, settings: PhoneSettings) {
  await page.evaluate((fields) => {
    Object.assign(Reflect.get(window, 'standIns').phoneLocation, fields);
  }, settings);
}

/** Returns the coordinate from which `bike` is `distanceMeters` to the north-east. */
export function getPhoneCoordinate(bike: Coordinate, distanceMeters: number) {
  return getDestination(bike, { bearingDegrees: 215, distanceMeters });
}

export async function openFindVehicle(page: Page, settings: PhoneSettings) {
  await setPhoneLocation(page, settings);
  await page.getByRole('button', { name: 'Find Vehicle' }).click();
}
