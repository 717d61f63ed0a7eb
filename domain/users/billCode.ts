import * as z from 'zod';

/** Upper-case letters and digits without the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const BILL_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const BILL_CODE_LENGTH = 6;

export const billCodeSchema = z
  .string()
  .regex(new RegExp(`^[${BILL_CODE_ALPHABET}]{${BILL_CODE_LENGTH}}$`));

/** `getRandomIndex(count)` returns an integer in the range [0, count). */
export function generateBillCode(getRandomIndex: (count: number) => number): string {
  return Array.from({ length: BILL_CODE_LENGTH }, () =>
    BILL_CODE_ALPHABET.charAt(getRandomIndex(BILL_CODE_ALPHABET.length)),
  ).join('');
}

/** Returns typed or scanned text in upper case, without spaces and punctuation. */
export function normalizeBillCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the code after its input changes to `text`. A whole code pasted at the end replaces it. */
export function applyBillCodeInput(code: string, text: string): string {
  const normalizedText = normalizeBillCode(text);
  const appendedText = normalizedText.slice(code.length);
  const isPasted = appendedText.length >= BILL_CODE_LENGTH;
  return (isPasted ? appendedText : normalizedText).slice(0, BILL_CODE_LENGTH);
}

export function isBillCode(text: string): boolean {
  return billCodeSchema.safeParse(text).success;
}

/** Returns the first character of normalized `text` that no bill code contains. */
export function findInvalidCharacter(text: string): string | undefined {
  return [...text].find((character) => !BILL_CODE_ALPHABET.includes(character));
}
