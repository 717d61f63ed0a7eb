import fc from 'fast-check';

import { sortByDistance } from '@/domain/geo/nearest';
import { offsetCoordinates } from '@/domain/geo/viewport';
import {
  buildSearchableOffer,
  buildSearchableProduct,
  buildSearchableStore,
  buildStoreAt,
  SEARCH_AREA,
} from '@/tests/support/builders/searchableListing';
import { buildStore } from '@/tests/support/builders/store';
import { createMemoryListingIndex } from '@/tests/support/memoryListingIndex';
import {
  buildSearchRequest,
  findTitles,
  runSearch,
  type SearchOptions,
} from '@/tests/support/memorySearch';

import type { SearchableListing } from './listingIndex';
import { searchListings } from './searchListings';

function buildListings(
  count: number,
  build: (index: number) => SearchableListing,
): SearchableListing[] {
  return Array.from({ length: count }, (_, index) => build(index));
}

describe('with more matches than one search reads', () => {
  const buildSouthernMug = (index: number): SearchableListing =>
    buildSearchableProduct(
      'Other mug',
      { price: 900, availability: 'out' },
      buildStoreAt(-1 - index / 500, { hours: 'Mo-Su off' }),
    );
  const farStore = buildStoreAt(4.5, { category: 'home_essentials', hours: '24/7' });
  const farMug = buildSearchableProduct('Expected mug', { price: 50 }, farStore);

  it('finds the nearest match although far ones sort first', async () => {
    const nearMug = buildSearchableProduct('Expected mug', {}, buildStoreAt(0.3));

    const titles = await findTitles([...buildListings(1000, buildSouthernMug), nearMug], 'mug');

    expect(titles[0]).toBe('Expected mug');
  });

  it.each<SearchOptions>([
    { priceMax: 100 },
    { category: 'home_essentials' },
    { isInStock: true },
    { isOpenNow: true },
  ])('finds the one match of the filter %j', async (filters) => {
    const listings = [...buildListings(300, buildSouthernMug), farMug];

    expect(await findTitles(listings, 'mug', filters)).toEqual(['Expected mug']);
  });

  it('reads past the products of a blocked store', async () => {
    const store = buildStoreAt(0.2);
    const listings = [
      ...buildListings(300, () => buildSearchableProduct('Mug', {}, store)),
      farMug,
    ];

    const titles = await findTitles(listings, 'mug', { blockedStoreIds: [store.id] });

    expect(titles).toEqual(['Expected mug']);
  });

  it('finds a store and an offer among the products', async () => {
    const listings = [
      ...buildListings(300, buildSouthernMug),
      buildSearchableStore(buildStoreAt(4, { name: 'Mug House' })),
      buildSearchableOffer('Mug week', {}, farStore),
    ];

    expect(await findTitles(listings, 'mug')).toEqual(
      expect.arrayContaining(['Mug House', 'Mug week']),
    );
  });

  it('reports that there is more when a filter exhausts the read cap', async () => {
    const result = await runSearch([...buildListings(900, buildSouthernMug), farMug], 'mug', {
      isInStock: true,
    });

    expect(result).toMatchObject({ hits: [], hasMore: true });
  });

  it('reads past the cap with a larger pageCount', async () => {
    const listings = [...buildListings(900, buildSouthernMug), farMug];

    const titles = await findTitles(listings, 'mug', { isInStock: true, pageCount: 3 });

    expect(titles).toEqual(['Expected mug']);
  });

  it('reads a bounded number of listings', async () => {
    const index = createMemoryListingIndex(buildListings(2000, buildSouthernMug));

    await searchListings(index, buildSearchRequest('mug'), Date.now());

    expect(index.takeUsage().readCount).toBeLessThan(200);
  });

  it('reads about one page of a near store with a large catalogue', async () => {
    const store = buildStoreAt(0.3);
    const listings = buildListings(1000, () => buildSearchableProduct('Mug', {}, store));
    const index = createMemoryListingIndex(listings);

    await searchListings(index, buildSearchRequest('mug'), Date.now());

    expect(index.takeUsage().readCount).toBeLessThan(60);
  });

  it('finds a nearer match although a large catalogue sorts before it', async () => {
    const store = buildStoreAt(-0.4);
    const listings = [
      ...buildListings(1000, () => buildSearchableProduct('Other mug', {}, store)),
      buildSearchableProduct('Expected mug', {}, buildStoreAt(0.3)),
    ];

    expect((await findTitles(listings, 'mug'))[0]).toBe('Expected mug');
  });

  it('finds the nearest of 20 stores that each have 15 matches', async () => {
    const offsetKm = fc.integer({ min: -3500, max: 3500 }).map((meters) => meters / 1000);
    const offsets = fc.array(fc.noBias(fc.tuple(offsetKm, offsetKm)), {
      minLength: 20,
      maxLength: 20,
    });

    const property = fc.asyncProperty(offsets, async (storeOffsets) => {
      const stores = storeOffsets.map(([eastKm, northKm], index) =>
        buildStore({
          id: `store${index}`,
          ...offsetCoordinates(SEARCH_AREA.center, eastKm, northKm),
        }),
      );
      const listings = stores.flatMap((store) =>
        buildListings(15, () => buildSearchableProduct('Mug', {}, store)),
      );

      const { hits } = await runSearch(listings, 'mug');

      const [nearestStore] = sortByDistance(stores, SEARCH_AREA.center);
      expect(hits.map(({ storeId }) => storeId)).toContain(nearestStore?.id);
    });
    await fc.assert(property, { numRuns: 15 });
  });

  it('reports that there is more when it skips the rest of a catalogue', async () => {
    const store = buildStoreAt(0.3);
    const listings = buildListings(200, () => buildSearchableProduct('Mug', {}, store));

    expect((await runSearch(listings, 'mug')).hasMore).toBe(true);
  });
});
