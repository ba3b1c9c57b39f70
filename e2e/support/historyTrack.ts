import type { Page } from '@playwright/test';
import { format } from 'date-fns';

export async function openHistoryTrack(page: Page) {
  await page.getByRole('button', { name: 'History', exact: true }).click();
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).first().click();
}

export async function enterRange(page: Page, start: Date, end: Date) {
  await page.getByRole('button', { name: 'Choose a period' }).click();
  await page.getByRole('textbox', { name: 'Start' }).fill(format(start, 'yyyy-MM-dd HH:mm'));
  await page.getByRole('textbox', { name: 'End' }).fill(format(end, 'yyyy-MM-dd HH:mm'));
}

export async function seekToFraction(page: Page, fraction: number) {
  const slider = page.getByRole('slider', { name: 'Playback time' });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height - 24 } });
}
