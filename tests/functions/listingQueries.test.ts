import { fetchFollowedStorePage } from '@/api/follows/follows';
import { fetchFollowedUpdates } from '@/api/listings/followedUpdates';
import { fetchActiveOfferCount, fetchBadgeOffers, fetchNearbyOffers } from '@/api/listings/offers';
import { fetchStoreListingCount, fetchStoreListingPage } from '@/api/listings/storeListings';
import { fetchReactionState } from '@/api/reactions/reactions';
import { fetchSavedPage } from '@/api/reactions/saved';
import { writeDocuments } from '@/dev/seed/writeDocuments';
import { buildFollow } from '@/domain/follows/follow';
import type { NearestCursor } from '@/domain/geo/nearest';
import {
  buildOfferListing,
  buildProductListing,
  buildStoreListing,
} from '@/domain/listings/buildListing';
import {
  type OfferListing,
  type ProductListing,
  productListingSchema,
} from '@/domain/listings/listing';
import type { Offer } from '@/domain/offers/offer';
import { buildReaction } from '@/domain/reactions/reaction';
import type { Category } from '@/domain/stores/category';
import type { Store } from '@/domain/stores/store';
import { DAY_MS } from '@/domain/time/durations';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { buildOffer } from '@/tests/support/builders/offer';
import { buildProduct } from '@/tests/support/builders/product';
import { buildStore } from '@/tests/support/builders/store';
import { writeListings } from '@/tests/support/listings';
import { moveNorth } from '@/tests/support/testLocations';
import { createTestUser, type TestUser } from '@/tests/support/testUsers';

const NOW = Date.now();
const EXPIRED = { startsAt: NOW - 2 * DAY_MS, endsAt: NOW - DAY_MS };
const SCHEDULED = { startsAt: NOW + DAY_MS, endsAt: NOW + 2 * DAY_MS };

let shopper: TestUser;

function buildStoreAt(distanceKm: number, overrides: Partial<Store> = {}): Store {
  const position = moveNorth(shopper.location, distanceKm);
  return buildStore({ id: `${shopper.userId}${distanceKm}`, ...position, ...overrides });
}

function buildOffers(
  store: Store,
  title: string,
  count = 1,
  period: Partial<Offer> = {},
): OfferListing[] {
  return Array.from({ length: count }, (_, index) =>
    buildOfferListing(buildOffer({ id: `${store.id}${title}${index}`, title, ...period }), store),
  );
}

/** The first product is the newest. */
function buildProducts(store: Store, count: number, newestAt = NOW): ProductListing[] {
  return Array.from({ length: count }, (_, index) =>
    buildProductListing(
      buildProduct({ id: `${store.id}p${index}`, createdAt: newestAt - index }),
      store,
    ),
  );
}

function writeSaves(products: ProductListing[]): Promise<void> {
  const saves = products.map(({ sourceId: targetId, createdAt }) =>
    buildReaction(shopper.userId, { kind: 'save', targetType: 'product', targetId }, createdAt),
  );
  return writeDocuments(getAdminFirestore(), 'reactions', saves);
}

async function fetchAllNearbyOffers(category: Category | null = null): Promise<OfferListing[]> {
  const area = { center: shopper.location, radiusKm: 5 } as const;
  const offers: OfferListing[] = [];
  let cursor: NearestCursor<OfferListing> | null = null;
  do {
    const page = await fetchNearbyOffers(shopper.backend, { area, category, cursor, now: NOW });
    offers.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return offers;
}

beforeEach(async () => {
  shopper = await createTestUser();
});

describe('fetchNearbyOffers', () => {
  it('returns the active offers in the radius, nearest first', async () => {
    await writeListings([
      ...buildOffers(buildStoreAt(4), 'far'),
      ...buildOffers(buildStoreAt(2), 'near'),
      ...buildOffers(buildStoreAt(6), 'outside'),
      ...buildOffers(buildStoreAt(1), 'expired', 1, EXPIRED),
      ...buildOffers(buildStoreAt(1), 'scheduled', 1, SCHEDULED),
    ]);

    expect(await fetchAllNearbyOffers()).toMatchObject([{ title: 'near' }, { title: 'far' }]);
  });

  it('returns only the selected category', async () => {
    await writeListings([
      ...buildOffers(buildStoreAt(1, { category: 'food' }), 'food'),
      ...buildOffers(buildStoreAt(2, { category: 'fashion' }), 'fashion'),
    ]);

    expect(await fetchAllNearbyOffers('fashion')).toMatchObject([{ title: 'fashion' }]);
  });

  it('pages through 90 offers of one store, each once', async () => {
    const offers = buildOffers(buildStoreAt(1), 'offer', 90);
    await writeListings(offers);

    const ids = (await fetchAllNearbyOffers()).map(({ id }) => id);

    expect(ids.sort()).toEqual(offers.map(({ id }) => id).sort());
  });
});

describe('fetchBadgeOffers', () => {
  it('finds the offer of a store when another store fills the first page', async () => {
    const [largeStore, smallStore] = [buildStoreAt(1), buildStoreAt(2)];
    await writeListings([
      ...buildOffers(largeStore, 'large', 45),
      ...buildOffers(smallStore, 'small', 1, { endsAt: NOW + 9 * DAY_MS }),
    ]);

    const [, smallStoreOffers] = await Promise.all(
      [largeStore, smallStore].map(({ id }) => fetchBadgeOffers(shopper.backend, id)),
    );

    expect(smallStoreOffers).toMatchObject([{ title: 'small' }]);
  });
});

describe('fetchFollowedUpdates', () => {
  it('returns the 10 newest items of 100 followed stores', async () => {
    const stores = Array.from({ length: 100 }, (_, index) => buildStoreAt(index));
    const products = stores.flatMap((store, index) =>
      buildProducts(store, 1, NOW - ((index * 37) % 100)),
    );
    await writeListings([...products, ...stores.map(buildStoreListing)]);

    const updates = await fetchFollowedUpdates(
      shopper.backend,
      stores.map(({ id }) => id),
      NOW,
    );

    expect(updates).toEqual(products.sort((a, b) => b.createdAt - a.createdAt).slice(0, 10));
  });
});

describe("a store's lists", () => {
  it('continues the products on a second page', async () => {
    const store = buildStoreAt(1);
    const products = buildProducts(store, 25);
    await writeListings(products);
    const filter = { storeId: store.id, type: 'product', schema: productListingSchema } as const;

    const first = await fetchStoreListingPage(shopper.backend, filter, null);
    const second = await fetchStoreListingPage(shopper.backend, filter, first.nextCursor);

    expect([...first.items, ...second.items]).toEqual(products);
  });

  it('counts the products apart from the offers', async () => {
    const store = buildStoreAt(1);
    await writeListings([...buildProducts(store, 3), ...buildOffers(store, 'active')]);

    expect(await fetchStoreListingCount(shopper.backend, store.id, 'product')).toBe(3);
  });

  it('counts only the active offers', async () => {
    const store = buildStoreAt(1);
    await writeListings([
      ...buildOffers(store, 'active', 2),
      ...buildOffers(store, 'expired', 1, EXPIRED),
      ...buildOffers(store, 'scheduled', 1, SCHEDULED),
    ]);

    expect(await fetchActiveOfferCount(shopper.backend, store.id, NOW)).toBe(2);
  });
});

describe("the user's own lists", () => {
  it('reads the saved state of 20 cards in one query, whatever else is saved', async () => {
    const products = buildProducts(buildStoreAt(1), 115);
    await writeSaves(products.slice(15));
    const onRead = jest.fn();
    const backend = { ...shopper.backend, onRead };

    const states = await Promise.all(
      products.slice(0, 20).map((product) => fetchReactionState(backend, 'save', product)),
    );

    expect(states).toEqual([...Array(15).fill(false), ...Array(5).fill(true)]);
    expect(onRead.mock.calls).toEqual([[5]]);
  });

  it.each([null, 'product'] as const)('keeps a deleted item in Saved of type %s', async (type) => {
    const products = buildProducts(buildStoreAt(1), 2);
    await writeListings(products.slice(0, 1));
    await writeSaves(products);

    const { items } = await fetchSavedPage(shopper.backend, shopper.userId, type, null);

    expect(items.map(({ listing }) => listing)).toEqual([products[0], null]);
  });

  it('lists followed stores, last followed first', async () => {
    const stores = [buildStoreAt(1, { name: 'First' }), buildStoreAt(2, { name: 'Second' })];
    await writeListings(stores.map(buildStoreListing));
    const follows = stores.map(({ id }, index) => buildFollow(shopper.userId, id, NOW + index));
    await writeDocuments(getAdminFirestore(), 'follows', follows);

    const { items } = await fetchFollowedStorePage(shopper.backend, shopper.userId, null);

    expect(items.map(({ listing }) => listing?.title)).toEqual(['Second', 'First']);
  });
});
