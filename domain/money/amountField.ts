import * as z from 'zod';

import { getDecimalSeparator, parseAmount } from './parseAmount';

function convertText(text: string, locale: string, context: z.RefinementCtx): number {
  const result = parseAmount(text, locale);
  if ('amount' in result) return result.amount;
  context.addIssue({ code: 'custom', params: { reason: result.reason } });
  return z.NEVER;
}

/** A form field that turns typed text into an amount. */
export function createAmountField(locale: string): z.ZodType<number, string> {
  return z.string().transform((text, context) => convertText(text, locale, context));
}

/** A form field that turns typed text into an amount, and blank text into `null`. */
export function createOptionalAmountField(locale: string): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : convertText(text, locale, context)));
}

/** Returns the text that pre-fills an amount field: `2500`, `14,90`, or empty for `null`. */
export function formatAmountInput(amount: number | null, locale: string): string {
  if (amount === null) return '';
  if (Number.isInteger(amount)) return String(amount);
  return amount.toFixed(2).replace('.', getDecimalSeparator(locale));
}
