import { expect, test } from './support/fixtures';

let tracker;

test.beforeEach(async ({ page, bindTracker, openApp }) => {
  tracker = await bindTracker();
  await tracker.postPosition();
  await openApp();
  await page.getByRole('tab', { name: 'Alarms' }).click();
  await expect(page.getByText('No alarms')).toBeVisible();
});

test('a new alarm appears in the open list with its address', async ({ page }) => {
  await tracker.postAlarm('vibration');

  await expect(page.getByRole('button', { name: /^Vibration, .*Eastmoor, unread$/ })).toBeVisible();
});

test('Mark all read clears the badge', async ({ page }) => {
  await tracker.postAlarm('vibration');
  await expect(page.getByRole('tab', { name: 'Alarms, 1 unread' })).toBeVisible();

  await page.getByRole('button', { name: 'Mark all read' }).click();

  await expect(page.getByRole('tab', { name: 'Alarms', exact: true })).toBeVisible();
});

test('renewal restores the alarms that expiry hid', async ({ page }) => {
  await tracker.postAlarm('vibration');
  await tracker.setRemainingDays(-1);
  await expect(page.getByRole('heading', { name: 'Service expired' })).toBeVisible();

  await tracker.setRemainingDays(365);

  await expect(page.getByRole('button', { name: /^Vibration, .*unread$/ })).toBeVisible();
});
