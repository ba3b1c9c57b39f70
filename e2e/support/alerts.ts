import { expect, type Page } from '@playwright/test';

import type { AlertStatus } from '@/services/push/pushServices';

export function getNotifications(page: Page) {
  return page.getByRole('list', { name: 'Notifications' }).getByRole('listitem');
}

/** Runs `loadApp` and waits until the server queues messages for this phone. */
export async function waitForPushRegistration(page: Page, loadApp: () => Promise<unknown>) {
  const response = page.waitForResponse('**/push/registration');
  await loadApp();
  expect((await response).ok()).toBe(true);
}

/** Sets the phone's notification and battery settings for every later launch. */
export async function setAlertStatus(page: Page, status: Partial<AlertStatus>) {
  await page.addInitScript((statusFields) => {
    let standIns: unknown;
    Object.defineProperty(window, 'standIns', {
      get: () => standIns,
      set(services) {
        Object.assign(services.alertSettings.status, statusFields);
        standIns = services;
      },
    });
  }, status);
}
