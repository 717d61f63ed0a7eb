import path from 'node:path';

import type { Browser } from 'playwright-core';

import type { EmulatorPorts } from '@/dev/emulators';

import { captureScreen, type Screenshot, type Theme } from './captureScreen';
import { createPreview } from './createPreview';
import type { Scenario } from './scenario';

const VIEWPORT_HEIGHT = 844;
const ACTION_TIMEOUT_MS = 45_000;

/** A callable reports an expected refusal with status 400, which Chromium logs as an error. */
const REFUSAL_PATTERN = /Failed to load resource: .* status of 400/;

export interface RunSettings {
  browser: Browser;
  previewUrl: string;
  ports: EmulatorPorts;
  themes: readonly Theme[];
  width: number;
}

/** Runs `scenario` in a new browser context. `errors` also has console and accessibility errors. */
export async function runScenario(
  { browser, previewUrl, ports, themes, width }: RunSettings,
  outputDirectory: string,
  scenarioName: string,
  scenario: Scenario,
): Promise<{ screenshots: Screenshot[]; errors: string[] }> {
  const page = await browser.newPage({
    baseURL: previewUrl,
    viewport: { width, height: VIEWPORT_HEIGHT },
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme: themes[0],
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const screenshots: Screenshot[] = [];
  const errors = new Set<string>();
  const expectedPatterns: RegExp[] = [];

  page.on('pageerror', (error) => errors.add(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const { url } = message.location();
    const isRefusal = REFUSAL_PATTERN.test(text) && url.includes(`:${ports.functions}/`);
    const isExpected = isRefusal || expectedPatterns.some((pattern) => pattern.test(text));
    if (message.type() === 'error' && !isExpected) errors.add(`${text} (${url})`);
  });

  const preview = createPreview({
    page,
    ports,
    async captureScreen(name) {
      screenshots.push(...(await captureScreen(page, outputDirectory, name, themes)));
    },
    expectConsoleError: (pattern) => expectedPatterns.push(pattern),
  });

  try {
    await scenario(preview);
  } catch (error) {
    const failurePath = path.join(outputDirectory, `${scenarioName}.failure.png`);
    await page.screenshot({ path: failurePath });
    errors.add(`${String(error)}\nScreen at the failure: ${failurePath}`);
  }

  for (const { name, theme, accessibilityViolations } of screenshots) {
    accessibilityViolations.forEach((violation) => errors.add(`${name}.${theme}: ${violation}`));
  }

  const result = { screenshots, errors: [...errors] };
  await page.close();
  return result;
}
