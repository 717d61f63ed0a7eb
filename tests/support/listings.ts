import { writeDocuments } from '@/dev/seed/writeDocuments';
import { addIndexFields } from '@/domain/listings/indexFields';
import { getListingId, type Listing, type ListingType } from '@/domain/listings/listing';
import type { Offer } from '@/domain/offers/offer';
import type { Store } from '@/domain/stores/store';

import { getAdminFirestore } from './adminSdk';
import { buildOffer } from './builders/offer';
import { writeDocument } from './documents';
import { waitUntil } from './waitUntil';

/** Stores listings without their sources, so that no trigger has to run. */
export function writeListings(listings: Listing[]): Promise<void> {
  const documents = listings.map((listing) => addIndexFields(listing, listing.summary));
  return writeDocuments(getAdminFirestore(), 'listings', documents);
}

/** Waits for the listing of the product or offer that has its store's ID. */
export async function waitForListing(
  store: Store,
  type: ListingType,
  shouldExist = true,
): Promise<void> {
  const reference = getAdminFirestore().collection('listings').doc(getListingId(type, store.id));
  await waitUntil(async () => expect((await reference.get()).exists).toBe(shouldExist));
}

export async function publishOffer(store: Store, overrides: Partial<Offer>): Promise<void> {
  const offer = buildOffer({ id: store.id, storeId: store.id, ...overrides });
  await writeDocument(getAdminFirestore(), 'offers', offer);
  await waitForListing(store, 'offer');
}
