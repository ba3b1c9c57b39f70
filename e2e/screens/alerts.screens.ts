import { getNotifications, setAlertStatus, waitForPushRegistration } from '../support/alerts';
import { expect, test, waitForMailedCode } from '../support/fixtures';

test.use({ isNotificationTrayShown: true });

test.beforeEach(async ({ bindTracker }) => {
  await (await bindTracker()).postPosition();
});

test('notifications', async ({ page, openApp, bindTracker, captureScreen }) => {
  const tracker = await bindTracker({ nickname: 'Weekend Scrambler XL' });
  await waitForPushRegistration(page, openApp);
  await tracker.postAlarm('vibration');
  await tracker.postAlarm('wireCut');
  await expect(getNotifications(page)).toHaveCount(2);
  await captureScreen('alerts-notifications');
});

test('alert setup on Android', async ({ page, openApp, captureScreen }) => {
  await setAlertStatus(page, { permission: 'requestable', backgroundMode: 'batteryRestricted' });
  await openApp();
  await expect(page.getByText('Alerts are off')).toBeVisible();
  await captureScreen('alerts-home-warning');

  await page.getByRole('button', { name: 'Set up' }).click();
  await captureScreen('alerts-setup-android');

  await page.evaluate('standIns.alertSettings.isPromptAccepted = false');
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await captureScreen('alerts-setup-refused');

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen('alerts-delivery-problems');
});

test('alert setup on iOS', async ({ page, account, openApp, captureScreen }) => {
  await setAlertStatus(page, { backgroundMode: 'unavailable' });
  await waitForPushRegistration(page, openApp);
  await page.getByRole('button', { name: 'Set up' }).click();
  await captureScreen('alerts-setup-ios');

  await page.getByRole('button', { name: 'Confirm e-mail' }).click();
  await captureScreen('alerts-email-unconfirmed');

  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Code', { exact: true });
  await codeField.fill('12');
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await captureScreen('alerts-email-code-error');

  await codeField.fill(await waitForMailedCode(account.identifier));
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScreen('alerts-setup-done');
});

test('new e-mail address', async ({ page, context, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'E-mail backup' }).click();
  await page.getByRole('button', { name: 'Use a different address' }).click();
  await captureScreen('alerts-email-new-address');

  await context.setOffline(true);
  await captureScreen('alerts-email-offline');
});
