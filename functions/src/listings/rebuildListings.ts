import type { Firestore } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections/chunk';
import { convertToDocumentData } from '@/domain/documents/conversion';
import {
  getListingId,
  type ListingTarget,
  listingTargetSchema,
  SOURCE_COLLECTIONS,
} from '@/domain/listings/listing';

import { parseVisibleStore, readCurrentListings } from './currentListings';

/** Keeps a commit under Firestore's 10 MiB limit, which counts each token's index entries. */
const TRANSACTION_LISTING_COUNT = 25;
const CONCURRENT_TRANSACTION_COUNT = 20;

const CONTENT_TYPES = ['product', 'offer', 'reel'] as const;

/** The listings are written without being read, so concurrent rebuilds cannot deadlock. */
function rebuildInTransaction(firestore: Firestore, targets: ListingTarget[]): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const listings = await readCurrentListings(firestore, transaction, targets);
    for (const { type, sourceId } of targets) {
      const reference = firestore.collection('listings').doc(getListingId(type, sourceId));
      const listing = listings.find(({ id }) => id === reference.id);
      if (listing) transaction.set(reference, convertToDocumentData(listing));
      else transaction.delete(reference);
    }
  });
}

/** Writes or deletes each target's listing from the current source documents. Idempotent. */
export async function rebuildListings(
  firestore: Firestore,
  targets: ListingTarget[],
): Promise<void> {
  const chunks = splitIntoChunks(targets, TRANSACTION_LISTING_COUNT);
  for (const concurrentChunks of splitIntoChunks(chunks, CONCURRENT_TRANSACTION_COUNT)) {
    await Promise.all(concurrentChunks.map((chunk) => rebuildInTransaction(firestore, chunk)));
  }
}

async function listSourceTargets(firestore: Firestore, storeId: string): Promise<ListingTarget[]> {
  const targetLists = await Promise.all(
    CONTENT_TYPES.map(async (type) => {
      const sources = firestore.collection(SOURCE_COLLECTIONS[type]);
      const { docs } = await sources.where('storeId', '==', storeId).select().get();
      return docs.map(({ id }) => ({ type, sourceId: id }));
    }),
  );
  return [{ type: 'store', sourceId: storeId }, ...targetLists.flat()];
}

async function listListedTargets(firestore: Firestore, storeId: string): Promise<ListingTarget[]> {
  const listings = firestore.collection('listings').where('storeId', '==', storeId);
  const { docs } = await listings.select('type', 'sourceId').get();
  return docs.map((snapshot) => listingTargetSchema.parse(snapshot.data()));
}

/** Rebuilds the listings of a store and of all its content. Idempotent. */
export async function rebuildStoreListings(firestore: Firestore, storeId: string): Promise<void> {
  const store = parseVisibleStore(await firestore.collection('stores').doc(storeId).get());
  const listTargets = store ? listSourceTargets : listListedTargets;
  await rebuildListings(firestore, await listTargets(firestore, storeId));
}
