import { subDays, subHours } from 'date-fns';

import { expect, LOCATIONS, test } from '../support/fixtures';
import {
  chooseOption,
  enterRange,
  openHistoryTrack,
  seekToFraction,
} from '../support/historyTrack';

const TRACK_URL_PATTERN = /\/track\?/;

test('one ride', async ({ page, bindTracker, openApp, captureScreen }) => {
  const tracker = await bindTracker();
  await tracker.postRide();
  await openApp();
  await openHistoryTrack(page);
  await expect(page.getByRole('img', { name: 'Trip line' })).toBeVisible();
  await captureScreen('history-track');

  await chooseOption(page, '4×');
  await seekToFraction(page, 0.55);
  await captureScreen('history-playback');

  await page.context().setOffline(true);
  await captureScreen('history-offline-track');
  await chooseOption(page, 'Yesterday');
  await captureScreen('history-offline');
});

test('several trips', async ({ page, seedDemoData, openApp, captureScreen }) => {
  await seedDemoData({ hasAlarms: false });
  await openApp();
  await openHistoryTrack(page);
  await chooseOption(page, 'Last 7 days');
  await expect(page.getByRole('radio', { name: /^All trips, 1\d trips/ })).toBeAttached();
  await captureScreen('history-trips');

  await enterRange(page, subDays(new Date(), 8), new Date());
  await captureScreen('history-range-rejected');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await enterRange(page, subDays(new Date(), 2), new Date());
  await page.getByRole('button', { name: 'Show track' }).click();
  await chooseOption(page, /^\d\d:\d\d – /);
  await page.getByRole('button', { name: 'Pause' }).click();
  await seekToFraction(page, 0.4);
  await captureScreen('history-custom-range-trip');
});

test('single positions', async ({ page, bindTracker, openApp, captureScreen }) => {
  const tracker = await bindTracker();
  await tracker.postPositions([{ ...LOCATIONS.home, ts: subHours(new Date(), 2) }, LOCATIONS.work]);
  await openApp();
  await openHistoryTrack(page);
  await chooseOption(page, 'Last 7 days');
  await captureScreen('history-single-positions');
});

test('no track', async ({ page, bindTracker, openApp, account, captureScreen }) => {
  const tracker = await bindTracker();
  await tracker.postPosition();
  await openApp();
  await openHistoryTrack(page);
  await expect(page.getByText('No movement in this period')).toBeVisible();
  await captureScreen('history-empty');

  await page.route(TRACK_URL_PATTERN, (route) => route.abort());
  await chooseOption(page, 'Yesterday');
  await captureScreen('history-error');

  // A handler that never replies keeps the request pending.
  await page.route(TRACK_URL_PATTERN, () => {});
  await chooseOption(page, 'Last 7 days');
  await captureScreen('history-loading');

  await tracker.setRemainingDays(-1);
  await expect(page.getByRole('heading', { name: 'Service expired' })).toBeVisible();
  await captureScreen('history-expired');

  await account.api.delete(`/devices/${tracker.imei}`);
  await expect(page.getByText('Device removed')).toBeVisible();
  await captureScreen('history-unbound');
});
