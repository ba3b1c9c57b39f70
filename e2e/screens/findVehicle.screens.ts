import type { Page } from '@playwright/test';
import { subMinutes, subSeconds } from 'date-fns';

import { expect, LOCATIONS, test } from '../support/fixtures';
import {
  getPhoneCoordinate,
  openFindVehicle,
  setPhoneLocation,
  type PhoneSettings,
} from '../support/phoneLocation';

const BIKE = LOCATIONS.townCenter;
const START = getPhoneCoordinate(BIKE, 800);
const NEAR_BIKE = getPhoneCoordinate(BIKE, 15);
const POSITION_URL = '**/devices/*/position';
const LONG_ADDRESS =
  '1284 Llanfairpwllgwyngyll Industrial Estate Road, Upper Eastmoor-on-the-Water';

const PHONE_STATES: { name: string; settings: PhoneSettings; text: string }[] = [
  { name: 'asking', settings: { promptAnswer: null }, text: 'Allow location to get a route' },
  { name: 'waiting', settings: { coordinate: null }, text: 'Finding your location' },
  { name: 'timeout', settings: { coordinate: null }, text: 'Can’t find your location' },
  { name: 'denied', settings: { access: 'denied' }, text: 'Location is off' },
  { name: 'blocked', settings: { access: 'blocked' }, text: 'Location is off' },
  { name: 'services-off', settings: { access: 'servicesOff' }, text: 'for the whole phone' },
  { name: 'approximate', settings: { access: 'approximate' }, text: 'Within 2.8 km' },
  { name: 'route', settings: { headingDegrees: 10, accuracyMeters: 40 }, text: '0.8 km' },
  { name: 'north-up', settings: { coordinate: getPhoneCoordinate(BIKE, 140) }, text: '140 m' },
  { name: 'arrival', settings: { coordinate: NEAR_BIKE }, text: 'You are next to your vehicle' },
];

function waitForText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true })).toBeVisible({ timeout: 45_000 });
}

for (const { name, settings, text } of PHONE_STATES) {
  test(`phone: ${name}`, async ({ page, bindTracker, openApp, captureScreen }) => {
    const tracker = await bindTracker();
    await tracker.postPosition({ ...BIKE, ts: subSeconds(new Date(), 8) });
    await openApp();
    await openFindVehicle(page, { coordinate: START, ...settings });
    await waitForText(page, text);
    await captureScreen(`find-vehicle-${name}`);
  });
}

test('offline tracker', async ({ page, bindTracker, openApp, captureScreen }) => {
  const tracker = await bindTracker();
  await tracker.postPosition({ ...BIKE, ts: subMinutes(new Date(), 134) });
  await openApp();
  await openFindVehicle(page, { coordinate: START });
  await waitForText(page, '0.8 km');
  await captureScreen('find-vehicle-tracker-offline');

  await setPhoneLocation(page, { coordinate: NEAR_BIKE });
  await waitForText(page, 'You are at its last known position');
  await captureScreen('find-vehicle-arrival-qualified');
});

test('moving bike, then no signal and no network', async ({
  page,
  context,
  bindTracker,
  openApp,
  captureScreen,
}) => {
  const tracker = await bindTracker();
  await tracker.postPosition({ ...BIKE, speedKmh: 42, heading: 70, accOn: true });
  await openApp();
  await openFindVehicle(page, { coordinate: START, headingDegrees: 90 });
  await waitForText(page, '0.8 km');
  await captureScreen('find-vehicle-moving');

  await context.setOffline(true);
  await setPhoneLocation(page, { coordinate: null });
  await waitForText(page, 'Showing the last known position');
  await captureScreen('find-vehicle-no-network');

  await waitForText(page, 'No GPS signal');
  await captureScreen('find-vehicle-no-signal');
});

test('long address, then expiry and removal', async ({
  page,
  account,
  bindTracker,
  openApp,
  captureScreen,
}) => {
  const tracker = await bindTracker();
  await tracker.postPosition(BIKE);
  await page.route(POSITION_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), address: LONG_ADDRESS } });
  });
  await openApp();
  await openFindVehicle(page, { coordinate: START, headingDegrees: 0 });
  await waitForText(page, '0.8 km');
  await captureScreen('find-vehicle-long-address');
  await page.unrouteAll({ behavior: 'wait' });

  await tracker.setRemainingDays(-1);
  await waitForText(page, 'Service expired');
  await captureScreen('find-vehicle-expired');

  await account.api.delete(`/devices/${tracker.imei}`);
  await waitForText(page, 'no longer on your account');
  await captureScreen('find-vehicle-removed');
});

test('no position', async ({ page, bindTracker, openApp, captureScreen }) => {
  await bindTracker({ nickname: 'Wolverhampton Wander' });
  let failRequest = () => {};
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  await page.route(POSITION_URL, (route) => failure.then(() => route.abort()));
  await openApp();
  await openFindVehicle(page, {});
  await expect(page.getByRole('progressbar', { name: 'Loading the position' })).toBeVisible();
  await captureScreen('find-vehicle-loading');

  failRequest();
  await waitForText(page, 'Couldn’t get your bike’s position');
  await captureScreen('find-vehicle-error');

  await page.unrouteAll({ behavior: 'wait' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await waitForText(page, 'No position yet');
  await captureScreen('find-vehicle-no-position');
});
