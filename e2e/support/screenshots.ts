import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '@dev/scripts/lib/paths';

const TEXT_SCALE = Number(process.env.TEXT_SCALE || 1);
const SETTLE_INTERVAL_MS = 400;
const MAX_CAPTURE_COUNT = 3;

/**
 * Runs in the page. Imitates the phone's large text setting with each text's own limit, which
 * react-native-web drops, so the limit is read from the props in React's tree.
 */
function scaleText(textScale: number) {
  function getScale(element: HTMLElement) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
    for (let fiber = Reflect.get(element, fiberKey); fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(textScale, maxFontSizeMultiplier);
    }
    return 1;
  }

  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], span, input')) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      // The data attribute keeps the unscaled value for the next call.
      const value = (element.dataset[property] ??= getComputedStyle(element)[property]);
      if (value !== 'normal') element.style[property] = `calc(${value} * ${getScale(element)})`;
    }
  }
}

/** Captures until two consecutive images are equal, or MAX_CAPTURE_COUNT times: a clock ticks on. */
export async function captureSettledScreen(page: Page, name: string) {
  const { width, height } = page.viewportSize()!;
  const directoryName = `${width}x${height}${TEXT_SCALE === 1 ? '' : `-text-${TEXT_SCALE}x`}`;
  const file = path.join(REPOSITORY_DIRECTORY, 'screenshots', directoryName, `${name}.png`);

  await page.evaluate(() => document.fonts.ready);
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    if (TEXT_SCALE !== 1) await page.evaluate(scaleText, TEXT_SCALE);
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({ path: file, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}
