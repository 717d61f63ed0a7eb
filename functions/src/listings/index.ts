import { onDocumentWritten } from 'firebase-functions/firestore';

import { type ListingType, SOURCE_COLLECTIONS } from '@/domain/listings/listing';

import { createServerContext } from '../platform/admin';
import { handleSourceChange } from './handleSourceChange';

/** The most that an event function may have; a store's rebuild covers its whole catalogue. */
const TIMEOUT_SECONDS = 540;

function defineListingTrigger(type: ListingType): unknown {
  const document = `${SOURCE_COLLECTIONS[type]}/{sourceId}`;
  return onDocumentWritten(
    { document, retry: true, timeoutSeconds: TIMEOUT_SECONDS },
    ({ data }) => data && handleSourceChange(createServerContext().firestore, type, data),
  );
}

export const listingFunctions = {
  updateStoreListings: defineListingTrigger('store'),
  updateProductListing: defineListingTrigger('product'),
  updateOfferListing: defineListingTrigger('offer'),
  updateReelListing: defineListingTrigger('reel'),
};
