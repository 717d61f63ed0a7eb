import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** The rules whose result carries over from the browser to a phone: labels and contrast. */
const RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
];

/** Describes each control without a label, and each text with a contrast below 4.5:1. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { axe: pageAxe } = window as unknown as { axe: typeof axe };
    const { violations } = await pageAxe.run({ runOnly, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, any: [check] }) => `${id}: ${check?.message} in ${html}`),
    );
  }, RULE_IDS);
}
