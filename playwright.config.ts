import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/lib/chromium';
import type { PhoneOptions } from './e2e/support/browserFixtures';

// The demo town's time zone, for the tests, the server and the browser alike.
const TIME_ZONE = 'Europe/London';
process.env.TZ = TIME_ZONE;

// Workers inherit the value, and concurrent runs do not clear each other's output.
process.env.E2E_RUN_ID ??= String(process.pid);

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

function createScreenshotProject(phone: typeof LARGE_PHONE) {
  return {
    name: `screenshots-${phone.viewport.width}x${phone.viewport.height}`,
    testMatch: 'screens/*.screens.ts',
    use: { ...phone, deviceScaleFactor: 2 },
  };
}

export default defineConfig<PhoneOptions>({
  testDir: 'e2e',
  tsconfig: 'tsconfig.json',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  // Longer than Home's 10 s polling interval.
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    hasTouch: true,
    screenshot: 'only-on-failure',
    // Phones do not hint fonts; hinting distorts the spacing of words.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.ts', use: LARGE_PHONE },
    createScreenshotProject(LARGE_PHONE),
    createScreenshotProject(SMALL_PHONE),
  ],
});
