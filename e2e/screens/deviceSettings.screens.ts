import { expect, test } from '../support/fixtures';

let tracker;

test.beforeEach(async ({ page, bindTracker, openApp }) => {
  tracker = await bindTracker({ nickname: 'Moto Guzzi V85 TT 22' });
  await tracker.postPosition();
  await openApp();
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
});

test('commands', async ({ page, captureScreen }) => {
  test.setTimeout(120_000);
  await page.getByRole('switch', { name: 'ACC disarm' }).click();
  await expect(page.getByText('Synced')).toBeVisible();
  await tracker.withholdAcknowledgements();
  await page.getByRole('radio', { name: 'Dull' }).click();
  await captureScreen('device-settings-pending');

  await expect(page.getByText('Device did not respond', { exact: true })).toBeVisible({
    timeout: 80_000,
  });
  await captureScreen('device-settings-failed');
});

test('sheets and offline', async ({ page, context, captureScreen }) => {
  await captureScreen('device-settings');

  await page.getByRole('button', { name: 'Rename' }).click();
  await captureScreen('device-settings-rename');
  await page.getByRole('button', { name: 'Close' }).click();

  await context.setOffline(true);
  await expect(page.getByText('You’re offline. Check')).toBeVisible();
  await captureScreen('device-settings-offline');
  await context.setOffline(false);

  await page.getByRole('switch', { name: 'Low voltage alerts' }).click();
  await page.getByRole('button', { name: 'Unbind' }).scrollIntoViewIfNeeded();
  await captureScreen('device-settings-end');

  await page.getByRole('button', { name: 'Unbind' }).click();
  await captureScreen('device-settings-unbind');
});
