import { expect, test } from '../support/fixtures';

const LIST_URL = /\/alarms\?/;
const DETAIL_URL = /\/alarms\/[\w-]+$/;

async function openAlarms(page, openApp) {
  await openApp();
  await page.getByRole('tab', { name: 'Alarms' }).click();
}

const getFirstRow = (page) => page.getByLabel('Alarm list').getByRole('button').first();

test('list and detail', async ({ page, context, openApp, seedDemoData, captureScreen }) => {
  const { riding, parked } = await seedDemoData({ hasAlarms: true });
  await parked.postAlarm('wireCut');
  await openAlarms(page, openApp);
  await expect(getFirstRow(page)).toBeVisible();
  await captureScreen('alarms');

  await getFirstRow(page).click();
  await expect(page.getByText('Coordinates')).toBeVisible();
  await captureScreen('alarm-detail');
  await page.getByRole('button', { name: 'Back' }).click();

  await riding.setRemainingDays(-1);
  await expect(page.getByText('Service expired: ')).toBeVisible();
  await captureScreen('alarms-one-device-expired');

  await context.setOffline(true);
  await expect(page.getByText('Newer alarms may be missing')).toBeVisible();
  await captureScreen('alarms-offline');
});

test('empty and expired', async ({ page, openApp, bindTracker, captureScreen }) => {
  const tracker = await bindTracker();
  await openAlarms(page, openApp);
  await expect(page.getByText('No alarms')).toBeVisible();
  await captureScreen('alarms-empty');

  await page.getByRole('radio', { name: 'Wire cut' }).click();
  await expect(page.getByText('No wire cut alarms')).toBeVisible();
  await captureScreen('alarms-filtered-empty');

  await tracker.setRemainingDays(-1);
  await expect(page.getByRole('heading', { name: 'Service expired' })).toBeVisible();
  await captureScreen('alarms-expired');
});

test('loading', async ({ page, openApp, captureScreen }) => {
  await page.route(LIST_URL, () => undefined);
  await openAlarms(page, openApp);
  await captureScreen('alarms-loading');
});

test('error', async ({ page, openApp, captureScreen }) => {
  await page.route(LIST_URL, (route) => route.abort());
  await openAlarms(page, openApp);
  await expect(page.getByText('Couldn’t load your alarms')).toBeVisible();
  await captureScreen('alarms-error');
});

test('detail without a position of its own', async ({
  page,
  openApp,
  bindTracker,
  captureScreen,
}) => {
  const tracker = await bindTracker({ nickname: 'Moto Guzzi V85 TT 22' });
  await tracker.postAlarm('wireCut', { lat: 0, lng: 0 });
  await openAlarms(page, openApp);
  await getFirstRow(page).click();
  await expect(page.getByText('sent no position')).toBeVisible();
  await captureScreen('alarm-detail-no-position');
  await page.getByRole('button', { name: 'Back' }).click();

  await tracker.postPosition();
  await tracker.postAlarm('vibration', { lat: 0, lng: 0 });
  await page.getByRole('button', { name: /^Vibration, .*unread$/ }).click();
  await expect(page.getByText('This is the last known position')).toBeVisible();
  await captureScreen('alarm-detail-last-known');
});

for (const [name, status, code, expectedText] of [
  ['deleted', 404, 'alarm_not_found', 'This alarm is gone'],
  ['expired', 403, 'service_expired', 'Service expired'],
]) {
  test(`detail ${name}`, async ({ page, openApp, bindTracker, captureScreen }) => {
    await (await bindTracker()).postAlarm('wireCut');
    await page.route(DETAIL_URL, (route) => route.fulfill({ status, json: { code } }));
    await openAlarms(page, openApp);
    await getFirstRow(page).click();
    await expect(page.getByRole('heading', { name: expectedText })).toBeVisible();
    await captureScreen(`alarm-detail-${name}`);
  });
}
