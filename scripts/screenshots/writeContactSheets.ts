import { readFileSync } from 'node:fs';
import path from 'node:path';

import { splitIntoChunks } from '@/domain/collections/chunk';

import type { Screenshot } from './captureScreen';
import type { RunSettings } from './runScenario';

const SCREENS_PER_SHEET = 5;

function createSheetHtml(screenshots: Screenshot[]): string {
  const figures = screenshots.map(
    (screenshot) => `<figure style="margin: 0">
      <figcaption style="padding-bottom: 6px">${screenshot.name}</figcaption>
      <img style="zoom: 0.5" src="data:image/png;base64,${readFileSync(screenshot.path, 'base64')}">
    </figure>`,
  );
  return `<body style="margin: 0"><main style="display: inline-flex; gap: 8px; padding: 8px;
    background: #666; color: white; font: 14px sans-serif">${figures.join('')}</main></body>`;
}

/** Writes `sheet-<n>.<theme>.png` files that show the screens side by side; returns their paths. */
export async function writeContactSheets(
  { browser, themes }: RunSettings,
  outputDirectory: string,
  screenshots: Screenshot[],
): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: 2400, height: 1000 } });
  const sheetPaths: string[] = [];
  for (const theme of themes) {
    const themeScreenshots = screenshots.filter((screenshot) => screenshot.theme === theme);
    for (const [index, chunk] of splitIntoChunks(themeScreenshots, SCREENS_PER_SHEET).entries()) {
      const sheetPath = path.join(outputDirectory, `sheet-${index + 1}.${theme}.png`);
      await page.setContent(createSheetHtml(chunk));
      await page.locator('main').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  await page.close();
  return sheetPaths;
}
