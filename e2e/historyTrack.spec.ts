import { subDays } from 'date-fns';

import { expect, test } from './support/fixtures';
import { chooseOption, enterRange, openHistoryTrack, seekToFraction } from './support/historyTrack';

const TRIP_NAME_PATTERN = /^\d\d:\d\d – /;

test.describe('a bike that has not moved', () => {
  test.beforeEach(async ({ page, bindTracker, openApp }) => {
    const tracker = await bindTracker();
    await tracker.postPosition();
    await openApp();
    await openHistoryTrack(page);
  });

  test('a range of 8 days is rejected', async ({ page }) => {
    await enterRange(page, subDays(new Date(), 8), new Date());

    await expect(page.getByText('Choose a period of 7 days or less.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Show track' })).toBeDisabled();
  });

  test('Yesterday shows the empty message', async ({ page }) => {
    await expect(page.getByText('No movement in this period')).toBeVisible();
    const response = page.waitForResponse(/\/track\?/);

    await chooseOption(page, 'Yesterday');

    expect((await response).status()).toBe(200);
    await expect(page.getByText('No movement in this period')).toBeVisible();
  });
});

test.describe('the demo account’s commute', () => {
  test.beforeEach(async ({ page, seedDemoData, openApp }) => {
    await seedDemoData({ hasAlarms: false });
    await openApp();
    await openHistoryTrack(page);
    await chooseOption(page, 'Last 7 days');
    await expect(page.getByRole('radio', { name: /^All trips, 1\d trips/ })).toBeVisible();
  });

  test('each trip is listed and drawn', async ({ page }) => {
    const tripCount = await page.getByRole('radio', { name: TRIP_NAME_PATTERN }).count();

    await expect(page.getByRole('img', { name: 'Trip line' })).toHaveCount(tripCount);
  });

  test('a chosen trip plays to its end pin and stops', async ({ page }) => {
    await chooseOption(page, '16×');
    await chooseOption(page, TRIP_NAME_PATTERN);
    await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();

    await seekToFraction(page, 0.85);

    await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
    const marker = (await page.getByRole('img', { name: 'Playback position' }).boundingBox())!;
    const endPin = (await page.getByRole('img', { name: 'End pin' }).boundingBox())!;
    expect(marker.x + marker.width / 2).toBeCloseTo(endPin.x + endPin.width / 2, 0);
    expect(marker.y + marker.height / 2).toBeCloseTo(endPin.y + endPin.height / 2, 0);
  });
});

test('renewal restores the track that expiry hid', async ({ page, bindTracker, openApp }) => {
  const tracker = await bindTracker();
  await tracker.postRide();
  await openApp();
  await openHistoryTrack(page);
  await chooseOption(page, 'Last 7 days');
  const tripLine = page.getByRole('img', { name: 'Trip line' });
  await expect(tripLine).toBeVisible();

  await tracker.setRemainingDays(-1);
  await expect(page.getByRole('heading', { name: 'Service expired' })).toBeVisible();
  await expect(tripLine).toBeHidden();

  await tracker.setRemainingDays(365);
  await expect(tripLine).toBeVisible();
});
