import { writeDocuments } from '@/dev/seed/writeDocuments';
import { addIndexFields } from '@/domain/listings/indexFields';
import type { Listing } from '@/domain/listings/listing';

import { getAdminFirestore } from './adminSdk';

/** Stores listings without their sources, so that no trigger has to run. */
export function writeListings(listings: Listing[]): Promise<void> {
  const documents = listings.map((listing) => addIndexFields(listing, listing.summary));
  return writeDocuments(getAdminFirestore(), 'listings', documents);
}
