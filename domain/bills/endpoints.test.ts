import { MAX_AMOUNT } from '@/domain/money/amount';
import { buildBillRequest } from '@/tests/support/builders/bill';

import { BILL_MAX_ITEM_COUNT } from './bill';
import { createBillEndpoint } from './endpoints';

const ITEM = { name: 'Tea', qty: 1, unitPrice: 10 };

function isAccepted(overrides: Parameters<typeof buildBillRequest>[1]): boolean {
  return createBillEndpoint.input.safeParse(buildBillRequest('K7M4XQ', overrides)).success;
}

describe('the input of createBill', () => {
  it.each([
    ['a free item', { items: [{ ...ITEM, unitPrice: 0 }] }],
    ['a quantity of 0.125', { items: [{ ...ITEM, qty: 0.125 }] }],
    ['200 items', { items: Array(BILL_MAX_ITEM_COUNT).fill(ITEM) }],
    ['the maximum total', { items: [{ ...ITEM, unitPrice: MAX_AMOUNT }], tax: 0 }],
  ])('accepts %s', (_title, overrides) => {
    expect(isAccepted(overrides)).toBe(true);
  });

  it.each([
    ['no items', { items: [] }],
    ['201 items', { items: Array(BILL_MAX_ITEM_COUNT + 1).fill(ITEM) }],
    ['a quantity of 0', { items: [{ ...ITEM, qty: 0 }] }],
    ['a quantity with 4 decimals', { items: [{ ...ITEM, qty: 0.0001 }] }],
    ['a negative price', { items: [{ ...ITEM, unitPrice: -1 }] }],
    ['a price with 3 decimals', { items: [{ ...ITEM, unitPrice: 1.005 }] }],
    ['a blank name', { items: [{ ...ITEM, name: ' ' }] }],
    ['a negative tax', { tax: -1 }],
    ['a total above the maximum', { items: [{ ...ITEM, unitPrice: MAX_AMOUNT }], tax: 0.01 }],
  ])('refuses %s', (_title, overrides) => {
    expect(isAccepted(overrides)).toBe(false);
  });
});
