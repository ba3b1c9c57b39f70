import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function openProfile(page: Page) {
  return page.getByRole('tab', { name: 'Profile' }).click();
}

test('profile', async ({ page, context, openApp, captureScreen }) => {
  await openApp();
  await openProfile(page);
  await captureScreen('profile');

  await clickButton(page, /Edit name/);
  await page.getByLabel('Your name').fill('A display name of thirty chars');
  await captureScreen('profile-name');
  await clickButton(page, 'Save');
  await expect(page.getByLabel('Your name')).toBeHidden();
  await context.setOffline(true);
  await captureScreen('profile-offline');
  await context.setOffline(false);

  await clickButton(page, 'Delete account');
  await captureScreen('profile-delete');
  await clickButton(page, 'Cancel');
  await captureScreen('profile-end');
  await clickButton(page, 'Sign out');
  await captureScreen('profile-sign-out');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'About');
  await captureScreen('about');
  await clickButton(page, 'Back');

  await clickButton(page, 'Change password');
  await page.getByLabel('Current password').fill('wrong password');
  await page.getByLabel('New password').fill('a new password');
  await clickButton(page, 'Save password');
  await expect(page.getByText('That isn’t your current password.')).toBeVisible();
  await captureScreen('change-password');
});

test('profile without data', async ({ page, openApp, captureScreen }) => {
  await page.route('**/account', () => {});
  await openApp();
  await openProfile(page);
  await captureScreen('profile-loading');

  await expect(page.getByText('Couldn’t load your profile.')).toBeVisible({ timeout: 30_000 });
  await captureScreen('profile-error');
});

test('avatar picker', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openProfile(page);
  await clickButton(page, 'Change photo');
  await captureScreen('avatar-source');

  await page.evaluate(() => (window.standIns.imagePicker.isCameraPermissionGranted = false));
  await clickButton(page, 'Take photo');
  await captureScreen('avatar-denied');

  await page.evaluate(() => (window.standIns.imagePicker.isCameraPermissionGranted = true));
  await clickButton(page, 'Take photo');
  await captureScreen('avatar-camera');
  await clickButton(page, 'Take photo');
  await captureScreen('avatar-review');

  const heldRoutes = [];
  await page.route('**/avatar', (route) => heldRoutes.push(route), { times: 1 });
  await clickButton(page, 'Use photo');
  await captureScreen('avatar-uploading');
  await heldRoutes[0].abort();
  await captureScreen('avatar-failed');

  await clickButton(page, 'Try again');
  await expect(page.getByText('Photo updated.')).toBeVisible();
  await captureScreen('avatar-updated');
});

test('forgot password', async ({ page, account, captureScreen }) => {
  await page.goto('/');
  await page.getByLabel('Phone number or e-mail').fill(account.identifier);
  await clickButton(page, 'Forgot password?');
  await captureScreen('forgot-password');

  await clickButton(page, 'Send code');
  await page.getByLabel('Code', { exact: true }).fill('123456');
  await page.getByLabel('New password').fill('a new password');
  await clickButton(page, 'Save and sign in');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await captureScreen('forgot-password-code');
});
