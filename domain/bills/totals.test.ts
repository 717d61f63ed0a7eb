import fc from 'fast-check';

import { calculateBillTotal, calculateBillTotals, calculateTax } from './totals';

const QUARTER_LINE = { qty: 0.25, unitPrice: 4.02 };

const integerLinesArbitrary = fc.array(
  fc.record({ thousandths: fc.integer({ min: 1, max: 99_999 }), cents: fc.nat(999_999) }),
  { minLength: 1 },
);

function convertToItems(lines: { thousandths: number; cents: number }[]) {
  return lines.map(({ thousandths, cents }) => ({
    qty: thousandths / 1000,
    unitPrice: cents / 100,
  }));
}

describe('calculateBillTotal', () => {
  it.each([
    [[{ qty: 2, unitPrice: 100 }], 18, 218],
    [[QUARTER_LINE], 0, 1.01],
    [[QUARTER_LINE, QUARTER_LINE], 0, 2.01],
  ])('totals %j with tax %d as %d', (items, tax, expected) => {
    expect(calculateBillTotal(items, tax)).toBe(expected);
  });

  it('agrees with integer arithmetic', () => {
    fc.assert(
      fc.property(integerLinesArbitrary, fc.nat(99_999), (lines, taxCents) => {
        const exactSum = lines.reduce((sum, line) => sum + line.thousandths * line.cents, 0);
        const expectedCents = Math.floor((exactSum + 500) / 1000) + taxCents;

        expect(calculateBillTotal(convertToItems(lines), taxCents / 100)).toBe(expectedCents / 100);
      }),
    );
  });
});

describe('calculateBillTotals', () => {
  it('has a rounding row when the displayed lines exceed the total', () => {
    expect(calculateBillTotals([QUARTER_LINE, QUARTER_LINE], 0)).toEqual({
      subtotal: 2.02,
      tax: 0,
      rounding: -0.01,
      total: 2.01,
    });
  });
});

describe('calculateTax', () => {
  it('rounds half up', () => {
    expect(calculateTax([{ qty: 1, unitPrice: 20.1 }], 5)).toBe(1.01);
  });
});
