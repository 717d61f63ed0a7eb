import {
  buildSearchableProduct,
  buildSearchableStore,
  buildStoreAt,
} from '@/tests/support/builders/searchableListing';

import type { SearchableListing } from './listingIndex';
import type { Relevance, SearchHit } from './rankListings';
import { groupHits, type RankingHints, type SortOrder } from './resultGroups';

const NO_HINTS: RankingHints = { category: null, type: null };

function buildHit(listing: SearchableListing, overrides: Partial<Relevance> = {}): SearchHit {
  return { ...listing, distanceKm: 1, score: 1, isPartialMatch: false, ...overrides };
}

function getProductTitles(hits: SearchHit[], sortOrder: SortOrder, hints = NO_HINTS): string[] {
  const group = groupHits(hits, sortOrder, hints).find(({ type }) => type === 'product');
  return group?.entries.map(({ hit }) => hit.title) ?? [];
}

describe('groupHits', () => {
  it('lists a store once, with the count of its matching products', () => {
    const store = buildStoreAt(1);
    const products = ['Mug', 'Tall mug'].map((title) => buildSearchableProduct(title, {}, store));
    const hits = [...products, buildSearchableStore(store)].map((listing) => buildHit(listing));

    const [, stores] = groupHits(hits, 'relevance', NO_HINTS);

    expect(stores).toMatchObject({ type: 'store', entries: [{ id: store.id, productCount: 2 }] });
  });

  it('sorts by price, with unpriced products and then partial matches last', () => {
    const hits = [
      buildHit(buildSearchableProduct('Partial', { price: 1 }), { isPartialMatch: true }),
      buildHit(buildSearchableProduct('Unpriced', { price: null })),
      buildHit(buildSearchableProduct('Expensive', { price: 900 })),
      buildHit(buildSearchableProduct('Cheap', { price: 50 })),
    ];

    expect(getProductTitles(hits, 'price')).toEqual(['Cheap', 'Expensive', 'Unpriced', 'Partial']);
  });

  it('sorts by distance', () => {
    const hits = [
      buildHit(buildSearchableProduct('Far'), { distanceKm: 4, score: 9 }),
      buildHit(buildSearchableProduct('Near')),
    ];

    expect(getProductTitles(hits, 'distance')).toEqual(['Near', 'Far']);
  });

  it('ranks the hinted category first and keeps the others', () => {
    const hits = [
      buildHit(buildSearchableProduct('Food'), { score: 1.1 }),
      buildHit(buildSearchableProduct('Fashion', {}, buildStoreAt(1, { category: 'fashion' }))),
    ];

    const titles = getProductTitles(hits, 'relevance', { category: 'fashion', type: null });

    expect(titles).toEqual(['Fashion', 'Food']);
  });

  it('puts the hinted type first and keeps the other groups', () => {
    const hits = [buildHit(buildSearchableProduct('Mug'))];

    const groups = groupHits(hits, 'relevance', { category: null, type: 'store' });

    expect(groups.map(({ type }) => type)).toEqual(['store', 'product']);
  });
});
