import path from 'node:path';

import type { BrowserContext, Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '@dev/scripts/lib/paths';

const TEXT_SCALE = Number(process.env.TEXT_SCALE || 1);
const SETTLE_INTERVAL_MS = 400;
const MAX_CAPTURE_COUNT = 3;

/**
 * Imitates the phone's large text setting by multiplying the stylesheet's font sizes and line
 * heights by TEXT_SCALE. Icons have inline sizes, so they keep them, as on a phone.
 */
export async function applyTextScale(context: BrowserContext) {
  if (TEXT_SCALE === 1) return;
  await context.route('**/*.css', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /(font-size|line-height):\s*([\d.]+)(px|rem)/g,
      (_match, property, value, unit) => `${property}:${Number(value) * TEXT_SCALE}${unit}`,
    );
    await route.fulfill({ contentType: 'text/css', body });
  });
}

/** Captures until two consecutive images are equal, or MAX_CAPTURE_COUNT times: a clock ticks on. */
export async function captureSettledScreen(page: Page, name: string) {
  const { width, height } = page.viewportSize()!;
  const directoryName = `${width}x${height}${TEXT_SCALE === 1 ? '' : `-text-${TEXT_SCALE}x`}`;
  const file = path.join(REPOSITORY_DIRECTORY, 'screenshots', directoryName, `${name}.png`);

  await page.evaluate(() => document.fonts.ready);
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({ path: file, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}
