import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { parseDocuments } from '@/domain/documents/conversion';
import { idSchema } from '@/domain/documents/fields';
import {
  buildOfferListing,
  buildProductListing,
  buildReelListing,
  buildStoreListing,
} from '@/domain/listings/buildListing';
import { addIndexFields, type IndexedListing } from '@/domain/listings/indexFields';
import {
  type ListingTarget,
  type ListingType,
  SOURCE_COLLECTIONS,
} from '@/domain/listings/listing';
import { offerSchema } from '@/domain/offers/offer';
import { productSchema } from '@/domain/products/product';
import { reelSchema } from '@/domain/reels/reel';
import { isStoreVisible, type Store, storeSchema } from '@/domain/stores/store';

/** A transaction, or the database itself for reads that take no lock. */
interface DocumentReader {
  getAll(...references: DocumentReference[]): Promise<DocumentSnapshot[]>;
}

const contentSchema = z.object({ storeId: idSchema });

export function getSourceReference(
  firestore: Firestore,
  { type, sourceId }: ListingTarget,
): DocumentReference {
  return firestore.collection(SOURCE_COLLECTIONS[type]).doc(sourceId);
}

/** A malformed document counts as missing: an error would make its trigger retry for days. */
function parseSource<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T | undefined {
  return snapshot.exists ? parseDocuments([snapshot], schema)[0] : undefined;
}

export function parseVisibleStore(snapshot: DocumentSnapshot): Store | undefined {
  const store = parseSource(snapshot, storeSchema);
  return store && isStoreVisible(store) ? store : undefined;
}

/** Returns `null` for a source that is missing, hidden by a moderator, or not live. */
function buildListing(
  type: ListingType,
  source: DocumentSnapshot,
  store: Store,
): IndexedListing | null {
  if (source.get('moderationStatus') !== 'visible') return null;
  switch (type) {
    case 'store':
      return addIndexFields(buildStoreListing(store), store.description);
    case 'product': {
      const product = parseSource(source, productSchema);
      if (!product) return null;
      return addIndexFields(buildProductListing(product, store), product.description);
    }
    case 'offer': {
      const offer = parseSource(source, offerSchema);
      if (!offer) return null;
      const description = `${offer.discountText} ${offer.details}`;
      return addIndexFields(buildOfferListing(offer, store), description);
    }
    case 'reel': {
      const reel = parseSource(source, reelSchema);
      const listing = reel && buildReelListing(reel, store);
      return listing ? addIndexFields(listing, '') : null;
    }
  }
}

/** Returns the listings that the current source documents give, leaving out invisible targets. */
export async function readCurrentListings(
  firestore: Firestore,
  reader: DocumentReader,
  targets: ListingTarget[],
): Promise<IndexedListing[]> {
  const snapshots = await reader.getAll(
    ...targets.map((target) => getSourceReference(firestore, target)),
  );
  const sources = targets.flatMap(({ type, sourceId }, index) => {
    const snapshot = snapshots[index];
    if (!snapshot?.exists) return [];
    const storeId = type === 'store' ? sourceId : parseSource(snapshot, contentSchema)?.storeId;
    return storeId === undefined ? [] : [{ type, snapshot, storeId }];
  });
  if (sources.length === 0) return [];

  const storeIds = [...new Set(sources.map(({ storeId }) => storeId))];
  const storeSnapshots = await reader.getAll(
    ...storeIds.map((storeId) => firestore.collection('stores').doc(storeId)),
  );
  const stores = new Map(
    storeSnapshots.map((snapshot) => [snapshot.id, parseVisibleStore(snapshot)]),
  );
  return sources.flatMap(({ type, snapshot, storeId }) => {
    const store = stores.get(storeId);
    return (store && buildListing(type, snapshot, store)) ?? [];
  });
}

/** Reads the sources without a lock, so that it is exact while the listing's trigger is pending. */
export async function isTargetVisible(
  firestore: Firestore,
  target: ListingTarget,
): Promise<boolean> {
  const listings = await readCurrentListings(firestore, firestore, [target]);
  return listings.length > 0;
}
