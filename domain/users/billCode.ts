import * as z from 'zod';

/** Upper-case letters and digits without the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const BILL_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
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
