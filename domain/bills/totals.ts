import Big from 'big.js';

import { roundAmount, sumAmounts } from '@/domain/money/arithmetic';

interface PricedLine {
  qty: number;
  unitPrice: number;
}

function sumExactLines(items: PricedLine[]): Big {
  return items.reduce((sum, item) => sum.plus(new Big(item.qty).times(item.unitPrice)), new Big(0));
}

/** The exact sum of qty × unitPrice plus tax, rounded once, half up, to 2 decimals. */
export function calculateBillTotal(items: PricedLine[], tax: number): number {
  return roundAmount(sumExactLines(items).plus(tax));
}

export function calculateLineAmount(item: PricedLine): number {
  return calculateBillTotal([item], 0);
}

export function calculateTax(items: PricedLine[], taxPercent: number): number {
  return roundAmount(sumExactLines(items).times(taxPercent).div(100));
}

/** The rows under a bill's lines. `subtotal + tax + rounding` always equals `total`. */
export interface BillTotals {
  /** The sum of the lines as they are displayed, each rounded. */
  subtotal: number;
  tax: number;
  rounding: number;
  total: number;
}

export function calculateBillTotals(items: PricedLine[], tax: number): BillTotals {
  const subtotal = sumAmounts(items.map(calculateLineAmount));
  const total = calculateBillTotal(items, tax);
  return { subtotal, tax, rounding: sumAmounts([total, -subtotal, -tax]), total };
}
