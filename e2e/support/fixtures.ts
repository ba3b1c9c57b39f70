import { mergeTests } from '@playwright/test';

import type { Account } from '@dev/seed/account';

import { browserTest } from './browserFixtures';
import { dataTest } from './dataFixtures';

export { expect } from '@playwright/test';

export { LOCATIONS } from '@dev/trackerPlatform/routes';

export { createEmailAddress } from './dataFixtures';
export { getTestEnvironment } from './environment';
export { waitForMailedCode } from './mail';
export type { TestTracker } from './testTracker';

interface AppFixtures {
  /** Opens the app signed in to `account`, or to the given account. */
  openApp: (signedInAccount?: Account) => Promise<void>;
}

/** Stores the token on the first load only, so that a reload after sign-out stays signed out. */
function storeTokenOnce(token: string) {
  if (location.protocol !== 'http:' || sessionStorage.getItem(token)) return;
  sessionStorage.setItem(token, 'stored');
  localStorage.setItem('sidestand.token', token);
}

export const test = mergeTests(dataTest, browserTest).extend<AppFixtures>({
  openApp: ({ page, account }, provide) =>
    provide(async ({ token } = account) => {
      await page.addInitScript(storeTokenOnce, token);
      await page.goto('/');
    }),
});
