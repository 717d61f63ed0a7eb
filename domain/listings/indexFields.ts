import { getGeohashPrefixes } from '@/domain/geo/geohashPrefixes';
import { buildListingTokens } from '@/domain/search/listingTokens';

import type { Listing } from './listing';
import { getPublishedAt } from './publishedAt';

/** A listing as it is stored: with the fields that only queries use. */
export type IndexedListing = Listing & {
  tokens: string[];
  geohashPrefixes: string[];
  /** `null` for a store, which a range filter on this field therefore leaves out. */
  publishedAt: number | null;
};

/** `description` is the source's whole searchable text, of which `summary` is the beginning. */
export function addIndexFields(listing: Listing, description: string): IndexedListing {
  return {
    ...listing,
    tokens: buildListingTokens({ ...listing, description }),
    geohashPrefixes: getGeohashPrefixes(listing.geohash),
    publishedAt: listing.type === 'store' ? null : getPublishedAt(listing),
  };
}
