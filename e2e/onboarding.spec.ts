import { createEmailAddress, expect, test } from './support/fixtures';

const IMEI_LABEL = 'Or type the device ID (IMEI)';

test('a new account sees the empty state', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByText('Add your first device')).toBeVisible();
});

test('the preview is styled', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByRole('button', { name: 'Add Device' })).toHaveCSS(
    'background-color',
    'rgb(15, 23, 42)',
  );
});

test('a rider signs up, binds a tracker and sees it on Home', async ({
  page,
  provisionTracker,
}) => {
  const tracker = await provisionTracker();
  await page.goto('/');
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByLabel('Your name').fill('Test Rider');
  await page.keyboard.press('Enter');
  await page.keyboard.type(createEmailAddress());
  await page.keyboard.press('Enter');
  await page.keyboard.type('a long password');
  await page.keyboard.press('Enter');

  await page.getByLabel(IMEI_LABEL).fill(tracker.imei);
  await page.getByLabel('Nickname').fill('Street Triple');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
  await tracker.postPosition({ speedKmh: 42, accOn: true });
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByLabel('Street Triple on the map')).toBeVisible({ timeout: 15_000 });
  await expect(page.getByText('Moving', { exact: true })).toBeVisible();
});

test('a rider signs in with a phone number in national form', async ({ page, createAccount }) => {
  const subscriberNumber = String(Date.now()).slice(-6);
  const { password } = await createAccount({ identifier: `+447400${subscriberNumber}` });
  await page.goto('/');

  await page.getByLabel('Phone number or e-mail').fill(`07400 ${subscriberNumber}`);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Add Device' })).toBeVisible();
});

test.describe('Add Device', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('button', { name: 'Add Device' }).click();
  });

  test('rejects a 14-digit ID', async ({ page }) => {
    await page.getByLabel(IMEI_LABEL).fill('86123405123456');
    await page.getByLabel('Nickname').fill('Street Triple');

    await expect(page.getByText('The device ID has 15 digits. You entered 14.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('rejects an unknown ID', async ({ page }) => {
    await page.getByLabel(IMEI_LABEL).fill('012345000000120');
    await page.getByLabel('Nickname').fill('Street Triple');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Device not found')).toBeVisible();
  });

  test('rejects the tracker of another account', async ({ page, bindTracker, createAccount }) => {
    const tracker = await bindTracker({ owner: await createAccount() });

    await page.getByLabel(IMEI_LABEL).fill(tracker.imei);
    await page.getByLabel('Nickname').fill('Street Triple');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Already bound to another account')).toBeVisible();
  });
});
