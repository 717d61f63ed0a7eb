import fc from 'fast-check';

import { MAX_AMOUNT } from '@/domain/money/amount';

import { type BillDraft, buildEmptyDraft, createBillFormSchema } from './billForm';
import { addItem, changeQuantity, listSuggestions } from './draftItems';
import { formatDecimalInput, parseDecimal } from './parseDecimal';

const TEA = { name: 'Tea', qty: 2, unitPrice: 100 };
const DRAFT: BillDraft = { ...buildEmptyDraft('key', null), code: 'K7M4XQ', items: [TEA] };

function parseDraft(overrides: Partial<BillDraft>) {
  return createBillFormSchema('en-IN').safeParse({ ...DRAFT, ...overrides });
}

describe('the bill form', () => {
  it.each([
    ['none', '', { tax: 0, taxPercent: null, total: 200 }],
    ['amount', '₹ 18', { tax: 18, taxPercent: null, total: 218 }],
    ['percent', '8.875 %', { tax: 17.75, taxPercent: 8.875, total: 217.75 }],
  ] as const)('reads the tax mode %s with %j', (taxMode, taxText, expected) => {
    expect(parseDraft({ taxMode, taxText }).data).toMatchObject(expected);
  });

  it.each<[string, Partial<BillDraft>]>([
    ['bill_code_incomplete', { code: 'K7M' }],
    ['bill_code_character', { code: 'K7M4XO' }],
    ['bill_items_required', { items: [] }],
    ['bill_total_too_large', { items: [{ ...TEA, unitPrice: MAX_AMOUNT }] }],
    ['tax_percent_invalid', { taxMode: 'percent', taxText: '101' }],
    ['amount_negative', { taxMode: 'amount', taxText: '-5' }],
  ])('gives the reason %s', (reason, overrides) => {
    expect(parseDraft(overrides).error?.issues).toMatchObject([{ params: { reason } }]);
  });
});

describe('buildEmptyDraft', () => {
  it.each([
    ['percent', '5'],
    ['amount', ''],
  ] as const)('after a tax %s of 5, starts with the tax text %j', (taxMode, expected) => {
    expect(buildEmptyDraft('next', { ...DRAFT, taxMode, taxText: '5' }).taxText).toBe(expected);
  });
});

describe('parseDecimal', () => {
  it.each([
    ['1.250', 'en-IN', 1.25],
    ['1,250', 'en-IN', 1250],
    ['1,250', 'de-DE', 1.25],
    ['0,125', 'en-IN', 0.125],
    ['.5', 'en-IN', 0.5],
    ['0.0001', 'en-IN', null],
    ['1/2', 'en-IN', null],
  ])('reads %s in %s as %s', (text, locale, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  it('reads back every pre-filled quantity', () => {
    const thousandthsArbitrary = fc.integer({ min: 1, max: 100_000_000 });
    fc.assert(
      fc.property(thousandthsArbitrary, fc.constantFrom('en-IN', 'de-DE'), (count, locale) => {
        expect(parseDecimal(formatDecimalInput(count / 1000, locale), locale)).toBe(count / 1000);
      }),
    );
  });
});

describe('draft items', () => {
  it('adds a repeated item to its line without a binary rounding error', () => {
    expect(addItem([{ ...TEA, qty: 0.1 }], { ...TEA, qty: 0.2 })).toEqual([{ ...TEA, qty: 0.3 }]);
  });

  it('gives the same item at another price its own line', () => {
    expect(addItem([TEA], { ...TEA, unitPrice: 90 })).toHaveLength(2);
  });

  it('removes a line whose quantity reaches 0', () => {
    expect(changeQuantity([{ ...TEA, qty: 0.5 }], 0, -1)).toEqual([]);
  });

  it('suggests a recent item first, at the catalogue’s current price', () => {
    const products = [
      { name: 'Bagel', unitPrice: 80 },
      { name: 'Tea', unitPrice: 120 },
    ];

    expect(listSuggestions([TEA], products, '')).toEqual([products[1], products[0]]);
  });
});
