import fc from 'fast-check';

import { HOUR_MS } from '@/domain/time/durations';
import {
  buildSearchableOffer,
  buildSearchableProduct,
  buildSearchableStore,
  buildStoreAt,
} from '@/tests/support/builders/searchableListing';
import { findTitles, runSearch } from '@/tests/support/memorySearch';

describe('matching', () => {
  it.each([
    ['running shoe', 'Blue running shoes'],
    ['cheap running shoes size 9', 'Blue running shoes'],
    ['creme brulee', 'Crème brûlée'],
    ['दाल', 'तूर दाल'],
    ['茶', '西湖龙井绿茶'],
    ['シューズ', 'ランニングシューズ'],
    ['รองเท้า', 'รองเท้าวิ่งผู้ชาย'],
    ['runing shoes', 'Blue running shoes'],
    ['snaekers', 'White sneaker'],
    ['малоко', 'Молоко'],
  ])('finds by "%s" only the product "%s"', async (text, title) => {
    const listings = [title, '9 inch pan, family size', 'दिल'].map((name) =>
      buildSearchableProduct(name),
    );

    expect(await findTitles(listings, text)).toEqual([title]);
  });

  it('finds a word after any one edit', async () => {
    const edits = fc.record({
      word: fc.constantFrom('lamp', 'kurta', 'jacket', 'biryani', 'refrigerator'),
      position: fc.nat(),
      letter: fc.constantFrom(...'qxz'),
      kindIndex: fc.nat(3),
    });
    await fc.assert(
      fc.asyncProperty(edits, async ({ word, position, letter, kindIndex }) => {
        const start = word.slice(0, position % word.length);
        const rest = word.slice(start.length);
        const transposed = rest.charAt(1) + rest.charAt(0) + rest.slice(2);
        const editedRests = [letter + rest, rest.slice(1), letter + rest.slice(1), transposed];

        const titles = await findTitles(
          [buildSearchableProduct(word)],
          start + editedRests[kindIndex],
        );

        expect(titles).toEqual([word]);
      }),
    );
  });

  it('reports the corrected words', async () => {
    const { correctedText } = await runSearch(
      [buildSearchableProduct('Running shoes')],
      'runing shoes',
    );

    expect(correctedText).toBe('running shoes');
  });

  it('does not respell a word with keepsSpelling', async () => {
    const listings = [buildSearchableProduct('Silk saree')];

    expect(await findTitles(listings, 'milk', { keepsSpelling: true })).toEqual([]);
  });

  it('finds a store by the beginning of its name', async () => {
    const listings = [buildSearchableStore(buildStoreAt(1, { name: 'Stride Sports' }))];

    expect(await findTitles(listings, 'stri')).toEqual(['Stride Sports']);
  });

  it('finds plumbing providers and services by "plumber"', async () => {
    const category = 'professional_services';
    const store = buildStoreAt(1, { name: 'Fixit', category, description: 'Plumbing and more' });
    const listings = [
      buildSearchableStore(store),
      buildSearchableProduct('Plumbing visit', {}, store),
    ];

    expect((await findTitles(listings, 'plumber')).sort()).toEqual(['Fixit', 'Plumbing visit']);
  });

  it('finds only the active offers by "deals"', async () => {
    const listings = [
      buildSearchableOffer('Active'),
      buildSearchableOffer('Expired', { endsAt: Date.now() - 1 }),
      buildSearchableOffer('Scheduled', { startsAt: Date.now() + HOUR_MS }),
    ];

    expect(await findTitles(listings, 'deals')).toEqual(['Active']);
  });

  it('finds only the offers on the named item by "shoe deals"', async () => {
    const listings = ['Shoe week', 'Cake week'].map((title) => buildSearchableOffer(title));

    expect(await findTitles(listings, 'shoe deals')).toEqual(['Shoe week']);
  });

  it('leaves out a match just outside the radius', async () => {
    const listings = [
      buildSearchableProduct('Inside mug', {}, buildStoreAt(4.99)),
      buildSearchableProduct('Outside mug', {}, buildStoreAt(5.01)),
    ];

    expect(await findTitles(listings, 'mug')).toEqual(['Inside mug']);
  });

  it('applies a price ceiling to priced products only', async () => {
    const listings = [
      buildSearchableProduct('Cheap mug', { price: 100 }),
      buildSearchableProduct('Expensive mug', { price: 101 }),
      buildSearchableProduct('Unpriced mug', { price: null }),
      buildSearchableStore(buildStoreAt(1, { name: 'Mug House' })),
    ];

    const titles = await findTitles(listings, 'mug under 100');

    expect(titles.sort()).toEqual(['Cheap mug', 'Mug House', 'Unpriced mug']);
  });
});

describe('ranking', () => {
  it('puts the named item before one that shares only its qualifier', async () => {
    const listings = ['Bedroom mirror', 'Wall rack'].map((title) => buildSearchableProduct(title));

    expect(await findTitles(listings, 'rack for bedroom')).toEqual(['Wall rack', 'Bedroom mirror']);
  });

  it('takes the item, not the unit, from a search with a measured limit', async () => {
    const listings = ['Year planner', 'Wooden toy'].map((title) => buildSearchableProduct(title));

    expect(await findTitles(listings, 'toys under 5 years')).toEqual([
      'Wooden toy',
      'Year planner',
    ]);
  });

  it('orders equal matches by availability, then distance', async () => {
    const listings = [
      buildSearchableProduct('Sold-out mug', { availability: 'out' }, buildStoreAt(0.5)),
      buildSearchableProduct('Far mug', {}, buildStoreAt(4)),
      buildSearchableProduct('Near mug', {}, buildStoreAt(1)),
    ];

    expect(await findTitles(listings, 'mug')).toEqual(['Near mug', 'Far mug', 'Sold-out mug']);
  });
});
