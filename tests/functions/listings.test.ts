import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import { writeDocuments } from '@/dev/seed/writeDocuments';
import { getGeohash } from '@/domain/geo/coordinates';
import { type ListingType, SOURCE_COLLECTIONS } from '@/domain/listings/listing';
import { handleSourceChange } from '@/functions/src/listings/handleSourceChange';
import { getAdminFirestore, resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildOffer } from '@/tests/support/builders/offer';
import { buildProduct } from '@/tests/support/builders/product';
import { buildReel } from '@/tests/support/builders/reel';
import { buildStore } from '@/tests/support/builders/store';
import { writeDocument } from '@/tests/support/documents';
import { createTestStoreOwner } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

type DeliverEvent = () => Promise<void>;

const ALL_LISTING_IDS = ['offer_offer', 'product_product', 'reel_reel', 'store_store'];

let firestore: Firestore;

/** Stores `source`, or deletes it for `null`, and returns the delivery of that write's event. */
async function writeSource(
  type: ListingType,
  source: { id: string } | null,
): Promise<DeliverEvent> {
  const reference = firestore.collection(SOURCE_COLLECTIONS[type]).doc(type);
  const before = await reference.get();
  await (source ? writeDocument(firestore, SOURCE_COLLECTIONS[type], source) : reference.delete());
  const after = await reference.get();
  return () => handleSourceChange(firestore, type, { before, after });
}

async function changeSource(type: ListingType, source: { id: string } | null): Promise<void> {
  const deliverEvent = await writeSource(type, source);
  await deliverEvent();
}

async function readListings(): Promise<Record<string, DocumentData>> {
  const { docs } = await firestore.collection('listings').get();
  return Object.fromEntries(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
}

async function readListingIds(): Promise<string[]> {
  return Object.keys(await readListings());
}

/** Empties `listings`, so that any listing found later has been rebuilt. */
function clearListings(): Promise<void> {
  return firestore.recursiveDelete(firestore.collection('listings'));
}

describe('handleSourceChange', () => {
  const store = buildStore();
  const product = buildProduct();

  beforeEach(async () => {
    firestore = await resetIsolatedFirestore();
    await changeSource('store', store);
    await changeSource('product', product);
    await changeSource('offer', buildOffer());
    await changeSource('reel', buildReel());
  });

  it("lists a product with its store's fields and the index fields", async () => {
    expect((await readListings()).product_product).toMatchObject({
      title: 'Sourdough loaf',
      storeName: 'Corner Bakery',
      geohash: store.geohash,
      tokens: expect.arrayContaining(['sourdough', 'loaf']),
      geohashPrefixes: expect.arrayContaining([store.geohash.slice(0, 5)]),
    });
  });

  it('keeps the listing of an expired offer', async () => {
    await changeSource('offer', buildOffer({ startsAt: 1000, endsAt: 2000 }));

    expect(await readListingIds()).toContain('offer_offer');
  });

  it.each<[string, ListingType, { id: string } | null]>([
    ['a deleted product', 'product', null],
    ['a product that a moderator hid', 'product', buildProduct({ moderationStatus: 'hidden' })],
    ['a reel that is not live', 'reel', buildReel({ status: 'removed' })],
  ])('removes the listing of %s', async (_description, type, source) => {
    await changeSource(type, source);

    expect(await readListingIds()).toEqual(ALL_LISTING_IDS.filter((id) => !id.startsWith(type)));
  });

  it('removes the listing of a malformed product, with a warning', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();

    await changeSource('product', buildProduct({ title: '' }));

    expect(await readListingIds()).not.toContain('product_product');
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('title'));
  });

  it.each([
    ['its owner hides', buildStore({ status: 'hidden' })],
    ['a moderator hides', buildStore({ moderationStatus: 'hidden' })],
    ['its owner deletes', null],
  ])('removes every listing when %s the store', async (_description, changedStore) => {
    await changeSource('store', changedStore);

    expect(await readListingIds()).toEqual([]);
  });

  it('restores every listing when a hidden store is shown again', async () => {
    await changeSource('store', buildStore({ status: 'hidden' }));

    await changeSource('store', store);

    expect(await readListingIds()).toEqual(ALL_LISTING_IDS);
  });

  it('copies a new name and position to every listing of the store', async () => {
    const position = { lat: 13.2, lng: 77.1 };

    await changeSource('store', buildStore({ name: 'Hilltop Bakery', ...position }));

    const expected = { storeName: 'Hilltop Bakery', geohash: getGeohash(position) };
    expect(Object.values(await readListings())).toMatchObject(ALL_LISTING_IDS.map(() => expected));
  });

  it('renames the listings of a catalogue that takes several transactions', async () => {
    const products = Array.from({ length: 60 }, (_, index) => buildProduct({ id: `p${index}` }));
    await writeDocuments(firestore, 'products', products);

    await changeSource('store', buildStore({ name: 'Hilltop Bakery' }));

    const names = Object.values(await readListings()).map(({ storeName }) => storeName);
    expect(names).toEqual(Array(64).fill('Hilltop Bakery'));
  });

  it.each<[string, ListingType, { id: string }, string[]]>([
    ["a store's followerCount", 'store', buildStore({ ...store, followerCount: 7 }), []],
    ["a product's likeCount", 'product', buildProduct({ ...product, likeCount: 7 }), []],
    ["a reel's likeCount", 'reel', buildReel({ likeCount: 7 }), ['reel_reel']],
    ["a store's description", 'store', buildStore({ description: 'Cakes' }), ['store_store']],
  ])('rebuilds only what depends on %s', async (_description, type, source, expectedIds) => {
    await clearListings();

    await changeSource(type, source);

    expect(await readListingIds()).toEqual(expectedIds);
  });

  it('keeps the latest title when two edits arrive in reverse order', async () => {
    const deliverFirst = await writeSource('product', buildProduct({ title: 'First' }));
    await changeSource('product', buildProduct({ title: 'Second' }));

    await deliverFirst();

    expect((await readListings()).product_product?.title).toBe('Second');
  });

  it('does not restore a deleted product when its edit is replayed', async () => {
    const deliverEdit = await writeSource('product', buildProduct({ title: 'Edited' }));
    await deliverEdit();
    await changeSource('product', null);

    await deliverEdit();

    expect(await readListingIds()).not.toContain('product_product');
  });

  it('keeps a store listed when its hiding arrives after its showing', async () => {
    const deliverHiding = await writeSource('store', buildStore({ status: 'hidden' }));
    await changeSource('store', store);

    await deliverHiding();

    expect(await readListingIds()).toEqual(ALL_LISTING_IDS);
  });

  it("lists nothing when a product's edit and its store's hiding arrive together", async () => {
    const deliverEdit = await writeSource('product', buildProduct({ title: 'Edited' }));

    await Promise.all([deliverEdit(), changeSource('store', buildStore({ status: 'hidden' }))]);

    expect(await readListingIds()).toEqual([]);
  });
});

describe('the deployed triggers', () => {
  it('list a store with its product, offer and reel', async () => {
    const { id: storeId } = (await createTestStoreOwner()).store;
    const sharedFirestore = getAdminFirestore();

    await writeDocument(sharedFirestore, 'products', buildProduct({ id: storeId, storeId }));
    await writeDocument(sharedFirestore, 'offers', buildOffer({ id: storeId, storeId }));
    await writeDocument(sharedFirestore, 'reels', buildReel({ id: storeId, storeId }));

    const listings = sharedFirestore.collection('listings').where('storeId', '==', storeId);
    await waitUntil(async () => expect((await listings.get()).size).toBe(4));
  });
});
