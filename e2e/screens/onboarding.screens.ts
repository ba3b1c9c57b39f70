import { expect, test } from '../support/fixtures';

test('sign in', async ({ page, context, account, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await captureScreen('sign-in');

  await page.getByLabel('Phone number or e-mail').fill(account.identifier);
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('password isn’t right')).toBeVisible();
  await captureScreen('sign-in-refused');

  await context.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('sign up', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create an account' }).click();
  await captureScreen('sign-up');

  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen('sign-up-invalid');
});

test.describe('add device', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('button', { name: 'Add Device' }).click();
  });

  test('typed', async ({ page, context, captureScreen }) => {
    await captureScreen('add-device');

    await page.getByLabel('device ID').fill('86 123405 123456');
    await page.getByLabel('Nickname').fill('Street Triple');
    await captureScreen('add-device-invalid');

    await page.getByLabel('device ID').fill('86 123405 123456 7');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Device not found')).toBeVisible();
    await captureScreen('add-device-not-found');

    await context.setOffline(true);
    await expect(page.getByText('You’re offline')).toBeVisible();
    await captureScreen('add-device-offline');
  });

  test('scanning', async ({ page, captureScreen }) => {
    await page.getByRole('button', { name: 'Scan the barcode' }).click();
    await page.getByRole('button', { name: 'Turn torch on' }).click();
    await page.evaluate(() => window.standIns.barcodeScanner.scanBarcode('89990000000000123456'));
    await expect(page.getByText('not the device ID')).toBeVisible();
    await captureScreen('add-device-scanning');
  });

  test('camera denied', async ({ page, captureScreen }) => {
    await page.evaluate(() => (window.standIns.barcodeScanner.isPermissionGranted = false));
    await page.getByRole('button', { name: 'Scan the barcode' }).click();
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await captureScreen('add-device-camera-denied');
  });

  test('error boundary', async ({ page, captureScreen }) => {
    await page.evaluate(() => {
      // React logs each error that a boundary catches.
      console.error = () => undefined;
      window.standIns.barcodeScanner.ScannerView = undefined;
    });
    await page.getByRole('button', { name: 'Scan the barcode' }).click();
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await captureScreen('error-boundary');
  });
});
