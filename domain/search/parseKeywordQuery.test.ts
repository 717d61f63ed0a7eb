import fc from 'fast-check';

import { MAX_AMOUNT } from '@/domain/money/amount';

import { parseKeywordQuery } from './parseKeywordQuery';

describe('parseKeywordQuery', () => {
  it.each([
    ['running shoes under 3000', 'running shoes', 3000],
    ['kurta below ₹1.5k', 'kurta', 1500],
    ['mugs less than 10 dollars', 'mugs', 10],
    ['Shoes UNDER Rs. 2,500/-', 'shoes', 2500],
    ['shoes under 3000rs', 'shoes', 3000],
    ['under $20 gifts', 'gifts', 20],
    ['sofa up to 1.2 lakh', 'sofa', 120_000],
    ['shoes between ₹1,000 and ₹2,000', 'shoes', 2000],
    ['mug not over 500', 'mug', 500],
    ['earphones <500', 'earphones', 500],
    ['cake for 500 or less', 'cake', 500],
    ['जूते under २५००', 'जूते', 2500],
    ['toys under 5 years under 400', 'toys under 5 years', 400],
    ['phone under 15000 in black', 'phone in black', 15_000],
  ])('reads the ceiling of "%s"', (text, keywordText, priceMax) => {
    expect(parseKeywordQuery(text)).toEqual({ keywords: keywordText.split(' '), priceMax });
  });

  it.each([
    'cheap running shoes size 9',
    'iphone 15',
    'dog bed up to 40 pounds',
    'dog bed up to 40 lbs',
    'toys for kids under 5 years',
    'laptop under 1.5kg',
    'bakery within 2 km',
    'up to 50% off',
    'iphone 15 pro max 256',
    'nike air max 90',
    'under armour shoes',
  ])('finds no ceiling in "%s"', (text) => {
    expect(parseKeywordQuery(text).priceMax).toBeNull();
  });

  it('reads the amount in the given locale', () => {
    expect(parseKeywordQuery('sofa under 2.500', 'de-DE').priceMax).toBe(2500);
  });

  it('reads pounds as money in the United Kingdom', () => {
    expect(parseKeywordQuery('lamp under 30 pounds', 'en-GB').priceMax).toBe(30);
  });

  it.each(['cafe open now', 'cafe within 2 km', 'cafe within 500m', 'in stock cafe'])(
    'keeps only the item of "%s"',
    (text) => {
      expect(parseKeywordQuery(text).keywords).toEqual(['cafe']);
    },
  );

  it('finds no keyword in a text that only sets a filter', () => {
    expect(parseKeywordQuery('Open now').keywords).toEqual([]);
  });

  it('drops conversational phrases', () => {
    const { keywords } = parseKeywordQuery('I’m looking for a cheap plumber near me, please');

    expect(keywords).toEqual(['plumber']);
  });

  it('keeps a conversational word that is the whole search', () => {
    expect(parseKeywordQuery('Nearby').keywords).toEqual(['nearby']);
  });

  it('returns no ceiling or a valid amount for any text after a price word', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\d.,k₹ -]{0,16}$/), (amountText) => {
        const { priceMax } = parseKeywordQuery(`mug under ${amountText}`);
        return priceMax === null || (priceMax >= 0 && priceMax <= MAX_AMOUNT);
      }),
    );
  });
});
