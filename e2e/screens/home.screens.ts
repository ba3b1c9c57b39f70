import { expect, LOCATIONS, test } from '../support/fixtures';

const LONG_ADDRESS = '1284 Avenue of the Old Cathedral Gardens, Eastmoor-upon-Harbour';

function getMinutesAgo(minutes) {
  return new Date(Date.now() - minutes * 60_000);
}

const STATES = [
  {
    name: 'parked',
    text: 'Parked',
    fixes: Array.from({ length: 68 }, (_, index) => ({ ts: getMinutesAgo(134 - 2 * index) })),
  },
  {
    name: 'moving-expiring',
    text: 'Moving',
    remainingDays: 5,
    fixes: [{ ...LOCATIONS.work, speedKmh: 47, heading: 70, voltage: 14.1 }],
  },
  { name: 'tracker-offline', text: 'Offline', fixes: [{ ts: getMinutesAgo(38) }] },
  { name: 'low-voltage', text: 'Battery low', fixes: [{ voltage: 11.2 }] },
  { name: 'no-fix', text: 'Waiting for the first fix', fixes: [] },
  { name: 'expired', text: 'Service expired', remainingDays: -1, fixes: [] },
];

for (const { name, text, remainingDays, fixes } of STATES) {
  test(name, async ({ page, bindTracker, openApp, captureScreen }) => {
    const tracker = await bindTracker();
    if (fixes.length > 0) await tracker.postPositions(fixes);
    if (remainingDays) await tracker.setRemainingDays(remainingDays);
    await openApp();
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(`home-${name}`);
  });
}

test('reconnecting', async ({ page, context, bindTracker, openApp, captureScreen }) => {
  await (await bindTracker({ nickname: 'Moto Guzzi V85 TT WW', remainingDays: 1 })).postPosition();
  await bindTracker();
  await page.route('**/position', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), address: LONG_ADDRESS } });
  });
  await openApp();
  await expect(page.getByText(LONG_ADDRESS)).toBeVisible();
  await captureScreen('home-long-text');

  await page.unroute('**/position');
  await context.setOffline(true);
  await expect(page.getByText(/reconnecting/)).toBeVisible();
  await captureScreen('home-reconnecting');
});

test('switcher', async ({ page, seedDemoData, bindTracker, openApp, captureScreen }) => {
  await seedDemoData({ hasAlarms: false });
  await bindTracker({ nickname: 'Moto Guzzi V85 TT WW' });
  await openApp();
  await page.getByRole('button', { name: /switch device/ }).click();
  await expect(page.getByText('No fix yet')).toBeVisible();
  await captureScreen('home-switcher');
});

test('empty', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await expect(page.getByText('Add your first device')).toBeVisible();
  await captureScreen('home-empty');
});

test('loading', async ({ page, openApp, captureScreen }) => {
  await page.route('**/devices', () => undefined);
  await openApp();
  await expect(page.getByLabel('Loading your bike')).toBeVisible();
  await captureScreen('home-loading');
});

for (const resource of ['devices', 'position']) {
  test(`${resource} error`, async ({ page, bindTracker, openApp, captureScreen }) => {
    await bindTracker();
    await page.route(`**/${resource}`, (route) => route.abort());
    await openApp();
    await expect(page.getByText(/^Couldn’t load/)).toBeVisible();
    await captureScreen(`home-${resource}-error`);
  });
}
