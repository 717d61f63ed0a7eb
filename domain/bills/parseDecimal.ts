import { getDecimalSeparator, parseAmount } from '@/domain/money/parseAmount';

const THREE_DECIMALS_PATTERN = /^(\d*)[.,](\d{3})$/;

/** Reads a quantity or a rate as `parseAmount` reads money, but also with three decimals. */
export function parseDecimal(text: string, locale: string): number | null {
  const result = parseAmount(text, locale);
  if ('amount' in result) return result.amount;
  const [, integerPart, fraction] = THREE_DECIMALS_PATTERN.exec(text.trim()) ?? [];
  return fraction === undefined ? null : Number(`${integerPart}.${fraction}`);
}

/** Returns the text that pre-fills a quantity field. */
export function formatDecimalInput(value: number, locale: string): string {
  return String(value).replace('.', getDecimalSeparator(locale));
}
