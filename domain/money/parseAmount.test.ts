import fc from 'fast-check';

import { MAX_AMOUNT } from './amount';
import { formatAmountInput } from './amountField';
import { parseAmount } from './parseAmount';

const LOCALES = ['en-IN', 'en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG', 'bn-BD', 'pt-BR'];
const amounts = fc.integer({ min: 0, max: MAX_AMOUNT * 100 }).map((cents) => cents / 100);

describe('parseAmount', () => {
  it.each([
    ['1,25,000.50', 'en-IN', 125000.5],
    ['₹ 2,500', 'en-IN', 2500],
    ['Rs. 499/-', 'en-IN', 499],
    ['२५००', 'en-IN', 2500],
    ['14,99', 'en-IN', 14.99],
    ['14,99', 'de-DE', 14.99],
    ['1.299,00', 'de-DE', 1299],
    ['2.500', 'de-DE', 2500],
    ['20,- €', 'de-DE', 20],
    ['US$ 1,299.99', 'de-DE', 1299.99],
    ['450 INR', 'en-IN', 450],
    ['.5', 'en-US', 0.5],
    ['12.', 'en-US', 12],
    ['19.9900', 'en-US', 19.99],
    ['14.990000000000002', 'en-US', 14.99],
    ['0', 'en-US', 0],
  ])('reads %s in %s as %d', (text, locale, amount) => {
    expect(parseAmount(text, locale)).toEqual({ amount });
  });

  it.each([
    ['2.500', 'en-IN', 'amount_ambiguous'],
    ['2,500', 'de-DE', 'amount_ambiguous'],
    ['-5', 'en-IN', 'amount_negative'],
    ['₹ −5', 'en-IN', 'amount_negative'],
    ['(5.00)', 'en-US', 'amount_negative'],
    ['1e9', 'en-IN', 'amount_invalid'],
    ['5k', 'en-IN', 'amount_invalid'],
    ['10-20', 'en-IN', 'amount_invalid'],
    ['1.2.3', 'en-IN', 'amount_invalid'],
    ['10 20', 'en-IN', 'amount_invalid'],
    ['₹', 'en-IN', 'amount_invalid'],
    ['0.125', 'en-IN', 'amount_too_precise'],
    ['1000000000', 'en-IN', 'amount_too_large'],
    ['', 'en-IN', 'amount_required'],
  ])('refuses "%s" in %s as %s', (text, locale, reason) => {
    expect(parseAmount(text, locale)).toEqual({ reason });
  });

  it('reads any amount as its locale formats it', () => {
    fc.assert(
      fc.property(amounts, fc.constantFrom(...LOCALES), (amount, locale) => {
        expect(parseAmount(amount.toLocaleString(locale), locale)).toEqual({ amount });
      }),
    );
  });

  it('reads back the text that pre-fills a field', () => {
    fc.assert(
      fc.property(amounts, fc.constantFrom(...LOCALES), (amount, locale) => {
        expect(parseAmount(formatAmountInput(amount, locale), locale)).toEqual({ amount });
      }),
    );
  });
});
