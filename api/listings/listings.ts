import { collection, documentId, query, where } from 'firebase/firestore';

import { fetchDocuments, MAX_DISJUNCTION_COUNT } from '@/api/core/reads';
import { splitIntoChunks } from '@/domain/collections/chunk';
import { type Listing, listingSchema } from '@/domain/listings/listing';
import type { Backend } from '@/services/backend/types';

/** Returns the listings by ID. The ID of a hidden or deleted item has no entry. */
export async function fetchListingsById(
  backend: Backend,
  listingIds: string[],
): Promise<Map<string, Listing>> {
  const listings = collection(backend.firestore, 'listings');
  const chunks = await Promise.all(
    splitIntoChunks(listingIds, MAX_DISJUNCTION_COUNT).map((ids) =>
      fetchDocuments(backend, query(listings, where(documentId(), 'in', ids)), listingSchema),
    ),
  );
  return new Map(chunks.flat().map((listing) => [listing.id, listing]));
}
