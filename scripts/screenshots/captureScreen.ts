import path from 'node:path';

import type { Page } from 'playwright-core';

import { listAccessibilityViolations } from './listAccessibilityViolations';

export const THEMES = ['light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

/** Longer than the app's sheet, image and theme transitions. */
const TRANSITION_DELAY_MS = 500;

export interface Screenshot {
  name: string;
  theme: Theme;
  path: string;
  accessibilityViolations: string[];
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

/** Chromium reports the change at the next frame, and drops it if the app reads the scheme first. */
async function setTheme(page: Page, theme: Theme | undefined): Promise<void> {
  await page.emulateMedia({ colorScheme: theme });
  await page.evaluate('new Promise(requestAnimationFrame)');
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
    await setTheme(page, theme);
    await waitForVisibleImages(page);
    await page.waitForTimeout(TRANSITION_DELAY_MS);
    const screenshotPath = path.join(outputDirectory, `${name}.${theme}.png`);
    await page.screenshot({ path: screenshotPath });
    const accessibilityViolations = await listAccessibilityViolations(page);
    screenshots.push({ name, theme, path: screenshotPath, accessibilityViolations });
  }
  await setTheme(page, themes[0]);
  return screenshots;
}
