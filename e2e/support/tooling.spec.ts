import { subDays } from 'date-fns';

import { expect, test, waitForMailedCode } from './fixtures';

const SENSITIVITY_COMMAND = { kind: 'setSensitivity', value: 'dull' };

test.describe('demo data', () => {
  test('has a bike in each status', async ({ account, seedDemoData }) => {
    await seedDemoData();

    const { data: devices } = await account.api.get('/devices');

    expect(devices).toMatchObject([
      { nickname: 'Bonneville', status: 'moving' },
      { nickname: 'Vespa', status: 'parked' },
      { nickname: 'Himalayan', status: 'offline' },
    ]);
  });

  test('has two trips a day for a week', async ({ account, seedDemoData }) => {
    const { riding } = await seedDemoData();
    const to = new Date();

    const { data: track } = await account.api.get(`/devices/${riding.imei}/track`, {
      params: { from: subDays(to, 7), to },
    });

    expect(track.segments).toHaveLength(2 * 7 + 1);
  });
});

test('the platform acknowledges a withheld command on resuming', async ({
  account,
  bindTracker,
}) => {
  const tracker = await bindTracker();
  await tracker.withholdAcknowledgements();
  await account.api.post(`/devices/${tracker.imei}/commands`, SENSITIVITY_COMMAND);
  await expect.poll(() => tracker.listCommands()).toMatchObject([SENSITIVITY_COMMAND]);

  await tracker.resumeAcknowledgements();

  await expect
    .poll(async () => (await account.api.get('/devices')).data)
    .toMatchObject([{ sensitivity: 'dull', settingsSync: 'synced' }]);
});

test("the SMTP sink receives the server's mail", async ({ account }) => {
  await account.api.post('/account/email/code', {});
  const code = await waitForMailedCode(account.identifier);

  const { data: user } = await account.api.post('/account/email/confirm', { code });

  expect(user.isEmailConfirmed).toBe(true);
});
