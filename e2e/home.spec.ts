import { formatTimeWithSeconds } from '@/utils/formatTime';

import { expect, LOCATIONS, test } from './support/fixtures';

const MARKER_LABEL = 'Bonneville on the map';

test('updates the marker and the time with the next poll', async ({
  page,
  bindTracker,
  openApp,
}) => {
  const tracker = await bindTracker();
  await tracker.postPosition({ ...LOCATIONS.home, ts: new Date(Date.now() - 60_000) });
  await Promise.all([page.waitForResponse('**/position'), openApp()]);
  const polls = [];
  page.on('request', (request) => request.url().endsWith('/position') && polls.push(request));
  const ts = new Date();

  await tracker.postPosition({ ...LOCATIONS.work, ts, speedKmh: 42 });

  await expect(page.getByText(`Last fix ${formatTimeWithSeconds(ts)}`)).toBeVisible();
  const markerCoordinate = await page.evaluate(
    (label) => window.standIns.map.getMarkerCoordinate(label),
    MARKER_LABEL,
  );
  expect(markerCoordinate).toEqual(LOCATIONS.work);
  expect(polls).toHaveLength(1);
});

test('warns of an expiry in 5 days', async ({ page, bindTracker, openApp }) => {
  await bindTracker({ remainingDays: 5 });

  await openApp();

  await expect(page.getByText('5 days left')).toBeVisible();
});

test.describe('a service that expires while Home is open', () => {
  let tracker;

  test.beforeEach(async ({ page, bindTracker, openApp }) => {
    tracker = await bindTracker({ remainingDays: 5 });
    await tracker.postPosition();
    await openApp();
    await expect(page.getByText(/Eastmoor/)).toBeVisible();
    await tracker.setRemainingDays(-1);
    await expect(page.getByText('Service expired')).toBeVisible();
  });

  test('hides the position', async ({ page }) => {
    await expect(page.getByText(/Eastmoor/)).toBeHidden();
    await expect(page.getByLabel(MARKER_LABEL)).toBeHidden();
  });

  test('is restored by a renewal', async ({ page }) => {
    await tracker.setRemainingDays(365);

    await expect(page.getByText(/Eastmoor/)).toBeVisible();
    await expect(page.getByLabel(MARKER_LABEL)).toBeInViewport();
  });
});

test('keeps the last data under the reconnecting label in airplane mode', async ({
  page,
  context,
  bindTracker,
  openApp,
}) => {
  await (await bindTracker()).postPosition();
  await openApp();
  await expect(page.getByText('Parked', { exact: true })).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByText(/^Updated \d\d:\d\d:\d\d, reconnecting…$/)).toBeVisible();
  await expect(page.getByText(/Eastmoor/)).toBeVisible();
  await expect(page.getByLabel(MARKER_LABEL)).toBeInViewport();

  await context.setOffline(false);

  await expect(page.getByText(/reconnecting/)).toBeHidden();
});

test('returns to the bike after a pan', async ({ page, bindTracker, openApp }) => {
  await (await bindTracker()).postPosition();
  await openApp();
  const marker = page.getByLabel(MARKER_LABEL);
  await marker.hover();
  await page.mouse.down();
  await page.mouse.move(0, 300, { steps: 5 });
  await page.mouse.up();
  await expect(marker).not.toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Follow the bike' }).click();

  await expect(marker).toBeInViewport({ ratio: 1 });
});

test.describe('on a 320x568 phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } });

  test('shows the bike and Find Vehicle under a banner', async ({ page, bindTracker, openApp }) => {
    await (await bindTracker({ remainingDays: 5 })).postPosition();

    await openApp();

    await expect(page.getByRole('button', { name: 'Find Vehicle' })).toBeInViewport({ ratio: 1 });
    // A trial click fails when the sheet or a banner covers the marker's centre.
    await page.getByLabel(MARKER_LABEL).click({ trial: true });
  });

  for (const name of ['History', 'Settings']) {
    test(`shows ${name} without scrolling`, async ({ page, bindTracker, openApp }) => {
      await (await bindTracker()).postPosition();

      await openApp();

      await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
    });
  }
});
