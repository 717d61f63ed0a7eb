import type { Page } from 'playwright-core';

/** Most of the sample stores have opened by this hour, and some have not. */
const LOCAL_HOUR = 10;
const SAMPLE_TIME_ZONE = 'Asia/Kolkata';

/**
 * Makes the app evaluate opening hours at `LOCAL_HOUR`, by replacing the sample stores' time
 * zone in formatters. Changing the clock instead would shift every offer and token. Call it before
 * `openApp`.
 */
export async function setStoreDaytime(page: Page): Promise<void> {
  // offsetHours is from -12 to 11.
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc zone is the opposite of its offset's.
  const timeZone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  await page.addInitScript(`
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct: (Format, [locale, options]) =>
        new Format(locale, options?.timeZone === '${SAMPLE_TIME_ZONE}'
          ? { ...options, timeZone: '${timeZone}' }
          : options),
    });
  `);
}
