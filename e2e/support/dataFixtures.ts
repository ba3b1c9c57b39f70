/* eslint-disable no-empty-pattern -- Playwright requires a fixture to destructure its first parameter. */
import { randomBytes, randomInt } from 'node:crypto';

import { test } from '@playwright/test';

import type { SignUpRequest } from '@/api/generated';
import { signUp, type Account } from '@dev/seed/account';
import { DEMO_BIKES, seedDemoAlarms, seedDemoBikes } from '@dev/seed/demoData';
import { PlatformApi } from '@dev/trackerPlatform/platformApi';

import { getTestEnvironment } from './environment';
import { TestTracker } from './testTracker';

const DEFAULT_REMAINING_DAYS = 214;

type DemoTrackers = Record<keyof typeof DEMO_BIKES, TestTracker>;

interface DataFixtures {
  platformApi: PlatformApi;
  createAccount: (fields?: Partial<SignUpRequest>) => Promise<Account>;
  account: Account;
  provisionTracker: (options?: { remainingDays?: number }) => Promise<TestTracker>;
  bindTracker: (options?: {
    nickname?: string;
    remainingDays?: number;
    owner?: Account;
  }) => Promise<TestTracker>;
  seedDemoData: (options?: { hasAlarms?: boolean }) => Promise<DemoTrackers>;
}

export function createEmailAddress(): string {
  return `rider.${randomBytes(4).toString('hex')}@example.com`;
}

// The callbacks are named `provide`, since ESLint takes `use` for a React hook.
export const dataTest = test.extend<DataFixtures>({
  platformApi: ({}, provide) => provide(new PlatformApi(getTestEnvironment().apiUrl)),

  createAccount: ({}, provide) =>
    provide((fields) => {
      const defaults = {
        identifier: createEmailAddress(),
        password: 'test-password',
        displayName: 'Test Rider',
      };
      // Rate limits are per client address, which the server reads from a loopback proxy's header.
      const headers = { 'X-Forwarded-For': `127.1.${randomInt(256)}.${randomInt(1, 255)}` };
      return signUp(getTestEnvironment().apiUrl, { ...defaults, ...fields }, headers);
    }),

  account: async ({ createAccount }, provide) => provide(await createAccount()),

  provisionTracker: ({ platformApi }, provide) =>
    provide(async ({ remainingDays = DEFAULT_REMAINING_DAYS } = {}) => {
      const tracker = new TestTracker(platformApi);
      await tracker.setRemainingDays(remainingDays);
      return tracker;
    }),

  bindTracker: ({ account, provisionTracker }, provide) =>
    provide(async ({ nickname = 'Bonneville', remainingDays, owner = account } = {}) => {
      const tracker = await provisionTracker({ remainingDays });
      await owner.api.post('/devices', { imei: tracker.imei, nickname });
      return tracker;
    }),

  seedDemoData: ({ account, platformApi }, provide) =>
    provide(async ({ hasAlarms = true } = {}) => {
      const riding = new TestTracker(platformApi);
      const parked = new TestTracker(platformApi);
      const offline = new TestTracker(platformApi);
      const imeis = { riding: riding.imei, parked: parked.imei, offline: offline.imei };
      await seedDemoBikes(platformApi, account, imeis);
      if (hasAlarms) await seedDemoAlarms(platformApi, account, imeis);
      return { riding, parked, offline };
    }),
});
