import { format, subMinutes } from 'date-fns';

import { getNotifications, setAlertStatus, waitForPushRegistration } from './support/alerts';
import { expect, test as baseTest, waitForMailedCode, type TestTracker } from './support/fixtures';

const test = baseTest.extend<{ tracker: TestTracker }>({
  tracker: async ({ bindTracker }, provide) => {
    const tracker = await bindTracker();
    await tracker.postPosition();
    await provide(tracker);
  },
});

test.use({ isNotificationTrayShown: true });

test.describe('with the app open', () => {
  test.beforeEach(async ({ page, openApp, tracker }) => {
    await waitForPushRegistration(page, openApp);
  });

  test('a wire cut is pushed with its type, time and address', async ({
    page,
    account,
    tracker,
  }) => {
    const ts = new Date();
    await tracker.postAlarm('wireCut', { ts });

    const [{ address }] = (await account.api.get('/alarms')).data.items;
    expect(address).toBeTruthy();
    await expect(getNotifications(page)).toContainText(['Wire cut']);
    await expect(getNotifications(page)).toContainText(`${format(ts, 'HH:mm')} · ${address}`);
  });

  test('a tap opens Alarm Detail and marks the alarm read', async ({ page, account, tracker }) => {
    await tracker.postAlarm('wireCut');
    await getNotifications(page).getByText('Wire cut').click();

    await expect(page.getByRole('heading', { name: 'Wire cut' })).toBeVisible();
    await expect
      .poll(async () => (await account.api.get('/alarms')).data.items)
      .toMatchObject([{ read: true }]);
  });

  test('ACC disarm drops a vibration and passes low voltage', async ({
    page,
    account,
    tracker,
  }) => {
    await account.api.post(`/devices/${tracker.imei}/commands`, {
      kind: 'setAccDisarm',
      value: 'true',
    });
    await expect.poll(async () => (await account.api.get('/devices')).data[0].accDisarm).toBe(true);
    await tracker.postPosition({ accOn: true });

    await tracker.postAlarm('vibration');
    await tracker.postAlarm('lowVoltage');

    // The queue is ordered, so a vibration push would have arrived first.
    await expect(getNotifications(page)).toHaveText([/Low voltage/]);
    await page.getByRole('button', { name: 'Dismiss notification' }).click();
    await page.getByRole('tab', { name: /^Alarms/ }).click();
    await expect(page.getByRole('button', { name: /Low voltage.*\d\d:\d\d/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Vibration.*\d\d:\d\d/ })).toHaveCount(0);
  });

  test('an alarm raised while offline sounds once, with its own time', async ({
    page,
    context,
    account,
    tracker,
  }) => {
    const ts = subMinutes(new Date(), 20);
    await context.setOffline(true);
    await tracker.postAlarm('wireCut', { ts });
    await context.setOffline(false);

    await expect(getNotifications(page)).toContainText(format(ts, 'HH:mm'));
    await expect.poll(async () => (await account.api.get('/push/messages')).data).toEqual([]);
    expect(await page.evaluate('standIns.notificationDisplay.soundedNotifications.length')).toBe(1);
  });

  test('a burst of vibrations keeps the wire-cut notification', async ({
    page,
    platformApi,
    tracker,
  }) => {
    await platformApi.postAlarms(
      Array.from({ length: 120 }, (_, index) => ({
        imei: tracker.imei,
        type: 'vibration' as const,
        ts: new Date(Date.now() - (120 - index) * 5_000),
      })),
    );
    await tracker.postAlarm('wireCut');

    await expect(getNotifications(page)).toHaveText([/Wire cut/, /Vibration/]);
  });

  test('a test alert is delivered through the queue and socket', async ({ page }) => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await page.getByRole('button', { name: 'Send a test alert' }).click();

    await expect(getNotifications(page)).toHaveText([/Test alert/]);
    await expect(page.getByText('It arrived on this phone')).toBeVisible();
  });

  test('a revoked session signs out and removes its notifications', async ({
    page,
    account,
    tracker,
  }) => {
    await tracker.postAlarm('wireCut');
    await expect(getNotifications(page)).toHaveCount(1);
    await account.api.post('/auth/signout');

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    await expect(getNotifications(page)).toHaveCount(0);
  });

  test('a mailed code turns e-mail backup on', async ({ page, account }) => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await page.getByRole('button', { name: 'E-mail backup' }).click();
    await page.getByRole('button', { name: 'Send code' }).click();
    await page
      .getByLabel('Code', { exact: true })
      .fill(await waitForMailedCode(account.identifier));
    await page.getByRole('button', { name: 'Confirm', exact: true }).click();

    await expect(page.getByText('On for alarms unread after a minute')).toBeVisible();
  });
});

test('an alarm waits until notifications are allowed', async ({ page, openApp, tracker }) => {
  await setAlertStatus(page, { permission: 'requestable' });
  await waitForPushRegistration(page, openApp);
  await tracker.postAlarm('wireCut');

  await page.getByRole('button', { name: 'Set up' }).click();
  await expect(getNotifications(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Allow notifications' }).click();

  await expect(getNotifications(page)).toHaveText([/Wire cut/]);
});
