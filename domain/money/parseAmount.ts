import type { RefusalReason } from '@/domain/refusalReasons';

import { MAX_AMOUNT } from './amount';
import { stripCurrency } from './currencyMarks';

export type ParsedAmount = { amount: number } | { reason: RefusalReason };

/** The zero of each script's digits: Arabic, Persian, the Indic scripts, Thai, Lao and Myanmar. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040,
];

/** Western (125,000) or Indian (1,25,000) groups, with one separator throughout. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;
const MAX_TEXT_LENGTH = 40;
/** Admits the binary floating-point error in a spreadsheet's result: 14.990000000000002. */
const ROUNDING_TOLERANCE = 1e-9;

const decimalSeparators = new Map<string, string>();

/** Cached, because constructing a number format is slow on Hermes. */
export function getDecimalSeparator(locale: string): string {
  const separator =
    decimalSeparators.get(locale) ?? ((1.5).toLocaleString(locale).includes(',') ? ',' : '.');
  decimalSeparators.set(locale, separator);
  return separator;
}

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u061c]/g, '')
    .replace(/[\u0660-\u1049]/g, convertDigit)
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'")
    .replace(/[−–—]/g, '-')
    .trim();
}

function parseDigits(text: string, locale: string): ParsedAmount {
  const groupSeparator = GROUPED_PATTERN.exec(text)?.[1];
  if (groupSeparator !== undefined) {
    const groups = text.split(groupSeparator);
    const isAmbiguous = groups.length === 2 && groupSeparator === getDecimalSeparator(locale);
    return isAmbiguous ? { reason: 'amount_ambiguous' } : { amount: Number(groups.join('')) };
  }

  const [, integerPart = text, separator, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isValid =
    /^\d*$/.test(integerPart) ||
    (GROUPED_PATTERN.test(integerPart) && !(separator && integerPart.includes(separator)));
  if (!isValid || !/\d/.test(text)) return { reason: 'amount_invalid' };
  return { amount: Number(`${integerPart.replace(/\D/g, '')}.${fraction}`) };
}

/**
 * Reads an amount of money as people write it. `locale` matters only where one separator precedes
 * three digits: it is a group separator unless it is the locale's decimal separator.
 */
export function parseAmount(text: string, locale: string): ParsedAmount {
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') return { reason: 'amount_required' };
  if (normalizedText.length > MAX_TEXT_LENGTH) return { reason: 'amount_invalid' };
  if (/^\D*-\D*\d|^\(.*\d.*\)$/.test(normalizedText)) return { reason: 'amount_negative' };

  const result = parseDigits(stripCurrency(normalizedText), locale);
  if ('reason' in result) return result;
  if (result.amount > MAX_AMOUNT) return { reason: 'amount_too_large' };
  const amount = Number(result.amount.toFixed(2));
  const isExact = Math.abs(amount - result.amount) < ROUNDING_TOLERANCE;
  return isExact ? { amount } : { reason: 'amount_too_precise' };
}
