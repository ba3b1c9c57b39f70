import type { Locator, Page } from '@playwright/test';

import { expect, test, waitForMailedCode } from './support/fixtures';

const NEW_PASSWORD = 'a new password';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function expectUploadedAvatar(container: Locator) {
  const image = container.locator('img[src*="/avatars/"]');
  await expect(image).toHaveJSProperty('naturalWidth', 512);
}

async function getSignInStatus({ api, identifier }, password: string) {
  const options = { validateStatus: null };
  return (await api.post('/auth/signin', { identifier, password }, options)).status;
}

test('a library photo for a device shows on its marker', async ({ page, bindTracker, openApp }) => {
  await (await bindTracker()).postPosition();
  await openApp();
  await clickButton(page, 'Settings');

  await clickButton(page, 'Change photo');
  await clickButton(page, 'Choose from library');
  await expectUploadedAvatar(page.getByRole('button', { name: 'Change photo' }));
  await clickButton(page, 'Back');

  await expectUploadedAvatar(page.getByLabel('Bonneville on the map'));
});

test('a mailed code resets the password and signs in', async ({ page, account }) => {
  await account.api.post('/account/email/code', {});
  const confirmationCode = await waitForMailedCode(account.identifier);
  await account.api.post('/account/email/confirm', { code: confirmationCode });
  await page.goto('/');

  await page.getByLabel('Phone number or e-mail').fill(account.identifier);
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send code');
  await page
    .getByLabel('Code', { exact: true })
    .fill(await waitForMailedCode(account.identifier, 1));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await clickButton(page, 'Save and sign in');

  await expect(page.getByRole('heading', { name: 'Add Device' })).toBeVisible();
  expect(await getSignInStatus(account, NEW_PASSWORD)).toBe(200);
});

test.describe('on Profile', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('tab', { name: 'Profile' }).click();
  });

  test('a camera photo becomes the avatar of the account', async ({ page }) => {
    await clickButton(page, 'Change photo');
    await clickButton(page, 'Take photo');
    await expect(page.getByRole('button', { name: 'Switch camera' })).toBeVisible();
    await clickButton(page, 'Take photo');
    await clickButton(page, 'Use photo');

    await expectUploadedAvatar(page.getByRole('button', { name: 'Change photo' }));
  });

  test('a new name is stored on the server', async ({ page, account }) => {
    await clickButton(page, /Edit name/);
    await page.getByLabel('Your name').fill('New Name');
    await clickButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Edit name: New Name' })).toBeVisible();
    expect((await account.api.get('/account')).data.displayName).toBe('New Name');
  });

  test('a password change keeps this phone signed in', async ({ page, account }) => {
    await clickButton(page, 'Change password');
    await page.getByLabel('Current password').fill(account.password);
    await page.getByLabel('New password').fill(NEW_PASSWORD);
    await clickButton(page, 'Save password');

    await expect(page.getByText('Password changed.')).toBeVisible();
    expect(await getSignInStatus(account, NEW_PASSWORD)).toBe(200);
    expect((await account.api.get('/account')).status).toBe(200);
  });

  test('signing out revokes the session', async ({ page, account }) => {
    await clickButton(page, 'Sign out');
    await clickButton(page, 'Sign out and stop alerts');

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    expect((await account.api.get('/account', { validateStatus: null })).status).toBe(401);
  });

  test('a deleted account cannot sign in', async ({ page, account }) => {
    await clickButton(page, 'Delete account');
    await clickButton(page, 'Delete everything');

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    expect(await getSignInStatus(account, account.password)).toBe(401);
  });
});
