import path from 'node:path';
import type { Page } from '@playwright/test';

import { languageSchema } from '../../../src/domain/users/user';
import { test as appTest } from '../../e2e/support/fixtures';

export const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const WIDTH = process.env.SCREENSHOT_WIDTH;
const LANGUAGE = languageSchema.optional().parse(process.env.SCREENSHOT_LANGUAGE);
const LAYOUT_DELAY_MS = 400;

async function setLanguage(page: Page, language: string) {
  await page.evaluate((value) => kalendsDevControls.previewLanguage(value), language);
}

/** Saves the current screen as `NAME-light.png` and `NAME-dark.png`. */
async function captureScreen(page: Page, name: string) {
  // Tests find controls by their English labels, so another language applies only while capturing.
  if (LANGUAGE) await setLanguage(page, LANGUAGE);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const fileName = [name, WIDTH, LANGUAGE, colorScheme].filter(Boolean).join('-');
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
  }
  await page.emulateMedia({ colorScheme: 'light' });
  if (LANGUAGE) await setLanguage(page, 'en');
}

export const test = appTest.extend<{ capture: (name: string) => Promise<void> }>({
  viewport: ({ viewport }, use) =>
    use(viewport && WIDTH ? { ...viewport, width: Number(WIDTH) } : viewport),
  capture: ({ page }, use) => use((name) => captureScreen(page, name)),
});

export { expect } from '@playwright/test';
