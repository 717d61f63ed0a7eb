import { fetchInterpretation, fetchSearchResult } from '@/api/search/search';
import { createFixedModel } from '@/dev/functions/languageModel/standInModels';
import { convertToDocumentData } from '@/domain/documents/conversion';
import { getGeohash } from '@/domain/geo/coordinates';
import type { SearchableListing } from '@/domain/search/listingIndex';
import { NO_FILTERS, type SearchFilters } from '@/domain/search/searchFilters';
import { SEARCH_TEXT_MAX_LENGTH, type SearchQuery } from '@/domain/search/searchQuery';
import { DAY_MS } from '@/domain/time/durations';
import type { UserContext } from '@/functions/src/platform/callable';
import {
  INTERPRETATION_RATE_LIMIT,
  interpretSearchText,
} from '@/functions/src/search/interpretSearchText';
import { getAdminFirestore, resetIsolatedFirestore } from '@/tests/support/adminSdk';
import {
  buildSearchableOffer,
  buildSearchableProduct,
  buildSearchableStore,
  buildStoreAt,
} from '@/tests/support/builders/searchableListing';
import { buildUser } from '@/tests/support/builders/user';
import { createHandlerContext } from '@/tests/support/handlerContext';
import { moveNorth } from '@/tests/support/testLocations';
import { createTestUser, type TestUser } from '@/tests/support/testUsers';

const QUERY: SearchQuery = { category: 'food', keywords: ['cake'], priceMax: null, type: null };
const model = createFixedModel(QUERY);
const newerModel = createFixedModel({ ...QUERY, keywords: ['newer'] });

describe('interpretSearchText', () => {
  let context: UserContext;

  beforeEach(async () => {
    context = createHandlerContext(await resetIsolatedFirestore(), buildUser());
  });

  it('answers a repeated text from the cache, whatever its case and spacing', async () => {
    await interpretSearchText(context, { text: 'birthday cake' }, model);

    const query = await interpretSearchText(context, { text: 'Birthday  CAKE' }, newerModel);

    expect(query).toEqual(QUERY);
  });

  it('asks the model again after the cached answer expires', async () => {
    await interpretSearchText(context, { text: 'cake' }, model);
    const laterContext = { ...context, now: context.now + 7 * DAY_MS };

    const query = await interpretSearchText(laterContext, { text: 'cake' }, newerModel);

    expect(query.keywords).toEqual(['newer']);
  });

  it('caches neither the user ID nor the text', async () => {
    await interpretSearchText(context, { text: 'cake for meera' }, model);

    const { docs } = await context.firestore.collection('searchInterpretations').get();
    expect(docs.map((entry) => ({ id: entry.id, ...entry.data() }))).toEqual([
      { id: expect.stringMatching(/^[\da-f]{64}$/), query: QUERY, expiresAt: expect.anything() },
    ]);
  });

  it('refuses a search past the rate limit', async () => {
    for (let count = 0; count < INTERPRETATION_RATE_LIMIT.maxCount; count += 1) {
      await interpretSearchText(context, { text: `cake ${count}` }, model);
    }

    const result = interpretSearchText(context, { text: 'one more' }, model);

    await expect(result).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  it.each([
    ['no model is configured', null],
    ['the output is invalid', createFixedModel({ ...QUERY, priceMax: -1 })],
  ])('refuses when %s', async (_description, failingModel) => {
    const result = interpretSearchText(context, { text: 'cake' }, failingModel);

    await expect(result).rejects.toMatchObject({ reason: 'interpretation_unavailable' });
  });
});

describe('aiSearch', () => {
  it('refuses a text past the length limit', async () => {
    const { backend } = await createTestUser();

    const result = fetchInterpretation(backend, 'a'.repeat(SEARCH_TEXT_MAX_LENGTH + 1));

    await expect(result).rejects.toMatchObject({ reason: 'invalid_input' });
  });
});

describe('fetchSearchResult', () => {
  /** More than one read returns from one store, so that a cursor resumes within its geohash. */
  const SOLD_OUT_COUNT = 130;

  async function writeListings({ location }: TestUser): Promise<void> {
    const position = moveNorth(location, 1);
    const store = buildStoreAt(0, {
      ...position,
      geohash: getGeohash(position),
      name: 'Mug House',
    });
    const listings: SearchableListing[] = [
      ...Array.from({ length: SOLD_OUT_COUNT }, (_, index) =>
        buildSearchableProduct('Sold mug', { price: 90 - (index % 7), availability: 'out' }, store),
      ),
      buildSearchableProduct('Cheap mug', { price: 100 }, store),
      buildSearchableProduct('Expensive mug', { price: 900 }, store),
      buildSearchableProduct('Unpriced mug', { price: null }, store),
      buildSearchableOffer('Mug week', {}, store),
      buildSearchableStore(store),
    ];
    const firestore = getAdminFirestore();
    const batch = firestore.batch();
    for (const listing of listings) {
      batch.set(firestore.collection('listings').doc(), convertToDocumentData(listing));
    }
    await batch.commit();
  }

  it.each<[Partial<SearchFilters>, string[]]>([
    [{}, ['Cheap mug', 'Expensive mug']],
    [{ category: 'food' }, ['Cheap mug', 'Expensive mug']],
    [{ priceMax: 100 }, ['Cheap mug']],
    [{ priceMax: 100, category: 'food' }, ['Cheap mug']],
  ])(
    'finds every type past sold-out products with the filters %j',
    async (filters, pricedTitles) => {
      const shopper = await createTestUser();
      await writeListings(shopper);

      const { hits } = await fetchSearchResult(shopper.backend, {
        keywords: ['mugg'],
        area: { center: shopper.location, radiusKm: 5 },
        filters: { ...NO_FILTERS, isInStock: true, ...filters },
        blockedStoreIds: [],
        pageCount: 1,
      });

      const expectedTitles = [...pricedTitles, 'Mug House', 'Mug week', 'Unpriced mug'];
      expect(hits.map((hit) => hit.title).sort()).toEqual(expectedTitles);
    },
  );
});
