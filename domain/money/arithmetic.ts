import Big from 'big.js';

export const AMOUNT_DECIMAL_COUNT = 2;

export function roundAmount(amount: Big | number): number {
  return new Big(amount).round(AMOUNT_DECIMAL_COUNT, Big.roundHalfUp).toNumber();
}

/** Adds decimal values without binary rounding errors: 0.1 + 0.2 is 0.3. */
export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toNumber();
}

export function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return new Big(value).round(decimalCount).eq(value);
}
