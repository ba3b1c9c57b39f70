/* eslint-disable no-empty-pattern -- Playwright requires a fixture to destructure its first parameter. */
import { expect, test, type ConsoleMessage } from '@playwright/test';

import { getTestEnvironment } from './environment';
import { captureSettledScreen } from './screenshots';

// Chromium logs these itself for a 4xx status or a lost connection, which tests cause on purpose.
const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

export interface PhoneOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface BrowserFixtures {
  /** Off by default: the server pushes at any moment, and a notification covers the header. */
  isNotificationTrayShown: boolean;
  captureScreen: (name: string) => Promise<void>;
}

function isConsoleError(message: ConsoleMessage) {
  const isWarningOrError = ['warning', 'error'].includes(message.type());
  return isWarningOrError && !FAILED_REQUEST_PATTERN.test(message.text());
}

function hideNotificationTray() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('[role=list][aria-label=Notifications] { display: none !important }');
  document.adoptedStyleSheets = [styleSheet];
}

export const browserTest = test.extend<PhoneOptions & BrowserFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  isNotificationTrayShown: [false, { option: true }],

  baseURL: ({}, provide) => provide(getTestEnvironment().previewUrl),

  context: async ({ context }, provide) => {
    const consoleErrors: string[] = [];
    context.on('console', (message) => {
      if (isConsoleError(message)) consoleErrors.push(`${message.type()}: ${message.text()}`);
    });
    context.on('weberror', (webError) => {
      consoleErrors.push(`uncaught: ${webError.error().stack || webError.error().message}`);
    });
    await context.addInitScript((apiUrl) => {
      Object.assign(window, { SIDESTAND_API_URL: apiUrl });
    }, getTestEnvironment().apiUrl);

    await provide(context);

    expect(consoleErrors, 'console warnings, console errors and uncaught exceptions').toEqual([]);
  },

  page: async ({ page, safeAreaInsets, isNotificationTrayShown }, provide) => {
    if (!isNotificationTrayShown) await page.addInitScript(hideNotificationTray);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(page);
  },

  captureScreen: ({ page }, provide) => provide((name) => captureSettledScreen(page, name)),
});
