import path from 'node:path';

import type { Page } from 'playwright-core';

export const THEMES = ['light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

/** Longer than the app's sheet, image and theme transitions. */
const TRANSITION_DELAY_MS = 500;

export interface Screenshot {
  name: string;
  theme: Theme;
  path: string;
}

async function waitForVisibleImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top >= window.innerHeight ||
        image.getBoundingClientRect().left >= window.innerWidth,
    ),
  );
}

/** Writes `<name>.<theme>.png` for each theme, by switching the emulated colour scheme. */
export async function captureScreen(
  page: Page,
  outputDirectory: string,
  name: string,
  themes: readonly Theme[],
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  for (const theme of themes) {
    await page.emulateMedia({ colorScheme: theme });
    await waitForVisibleImages(page);
    await page.waitForTimeout(TRANSITION_DELAY_MS);
    // On a busy machine, rendering the new theme can outlast the delay.
    await page.evaluate(
      'new Promise((resolve) => requestIdleCallback(resolve, { timeout: 3000 }))',
    );
    const screenshotPath = path.join(outputDirectory, `${name}.${theme}.png`);
    await page.screenshot({ path: screenshotPath });
    screenshots.push({ name, theme, path: screenshotPath });
  }
  await page.emulateMedia({ colorScheme: themes[0] });
  return screenshots;
}
