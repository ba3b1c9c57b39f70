import { expect, test } from './support/fixtures';

let tracker;

test.beforeEach(async ({ page, bindTracker, openApp }) => {
  tracker = await bindTracker();
  await tracker.postPosition();
  await tracker.withholdAcknowledgements();
  await openApp();
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
});

test('a sensitivity is Pending until the tracker acknowledges it', async ({ page }) => {
  await page.getByRole('radio', { name: 'Dull' }).click();
  await expect(page.getByText('Pending')).toBeVisible();

  await tracker.resumeAcknowledgements();

  await expect(page.getByText('Synced')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dull' })).toBeChecked();
});

test('a sensitivity reverts after 60 s without an acknowledgement', async ({ page }) => {
  test.setTimeout(120_000);

  await page.getByRole('radio', { name: 'Dull' }).click();

  await expect(page.getByText('Device did not respond', { exact: true })).toBeVisible({
    timeout: 80_000,
  });
  await expect(page.getByRole('radio', { name: 'Medium' })).toBeChecked();
});

test('an alert switch is stored on the server', async ({ page, account }) => {
  await page.getByRole('switch', { name: 'Low voltage alerts' }).click();

  await expect
    .poll(async () => (await account.api.get('/devices')).data[0].alertPrefs)
    .toEqual({ vibration: true, wireCut: true, offline: true, lowVoltage: false });
});

test('unbinding the only device returns to the empty Home', async ({ page }) => {
  await page.getByRole('button', { name: 'Unbind' }).click();
  await page.getByRole('button', { name: 'Unbind and delete' }).click();

  await expect(page.getByText('Add your first device')).toBeVisible();
});
