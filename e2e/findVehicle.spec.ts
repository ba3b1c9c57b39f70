import { expect, LOCATIONS, test, type TestTracker } from './support/fixtures';
import { getPhoneCoordinate, openFindVehicle, setPhoneLocation } from './support/phoneLocation';

const BIKE = LOCATIONS.townCenter;
const START = getPhoneCoordinate(BIKE, 800);
const ROUTE = { name: 'Route to your vehicle' };

let tracker: TestTracker;

test.beforeEach(async ({ bindTracker, openApp }) => {
  tracker = await bindTracker();
  await tracker.postPosition({ ...BIKE, ts: new Date(Date.now() - 30_000) });
  await openApp();
});

test('denied location shows the pin, the message and a settings button, and no route', async ({
  page,
}) => {
  await openFindVehicle(page, { promptAnswer: 'blocked' });

  await expect(
    page.getByText('Location is off; enable it in Settings to get a route'),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: 'Bonneville on the map' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeInViewport();
  await expect(page.getByRole('img', ROUTE)).toHaveCount(0);
});

test('a device 800 m away has a route of 0.8 km', async ({ page }) => {
  await openFindVehicle(page, { promptAnswer: 'precise', coordinate: START });

  await expect(page.getByText('0.8 km')).toBeVisible();
  await expect(page.getByRole('img', ROUTE).locator('path')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
  await expect(page.getByRole('img', { name: 'Bonneville on the map' })).toBeInViewport();
});

test('granting location in Settings draws the route', async ({ page }) => {
  await openFindVehicle(page, { access: 'blocked', coordinate: START });
  await page.getByRole('button', { name: 'Open Settings' }).click();

  await setPhoneLocation(page, { access: 'precise' });

  await expect(page.getByText('0.8 km')).toBeVisible();
});

test('walking to the bike ends with the arrival message', async ({ page }) => {
  await openFindVehicle(page, { coordinate: START });
  await expect(page.getByText('0.8 km')).toBeVisible();

  await setPhoneLocation(page, { coordinate: getPhoneCoordinate(BIKE, 12) });

  await expect(page.getByText('You are next to your vehicle')).toBeVisible();
});

test('the distance follows the tracker', async ({ page }) => {
  await openFindVehicle(page, { coordinate: START });
  await expect(page.getByText('0.8 km')).toBeVisible();

  await tracker.postPosition(getPhoneCoordinate(BIKE, 500));

  await expect(page.getByText('300 m')).toBeVisible();
});

test('the route still follows the phone without a network', async ({ page, context }) => {
  await openFindVehicle(page, { coordinate: START });
  await expect(page.getByText('0.8 km')).toBeVisible();

  await context.setOffline(true);
  await setPhoneLocation(page, { coordinate: getPhoneCoordinate(BIKE, 250) });

  await expect(page.getByText('Showing the last known position.')).toBeVisible();
  await expect(page.getByText('250 m')).toBeVisible();
});

test('the preview’s panel walks the phone to the bike', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 844 });
  await openFindVehicle(page, { coordinate: getPhoneCoordinate(BIKE, 40) });
  await expect(page.getByText('40 m', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Walk towards the bike' }).click();

  await expect(page.getByText('You are next to your vehicle')).toBeVisible();
});
