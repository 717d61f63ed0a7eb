import type { Listing } from './listing';

/** Returns when a listing becomes news to followers: for a scheduled offer, at its start. */
export function getPublishedAt(listing: Listing): number {
  return listing.type === 'offer'
    ? Math.max(listing.createdAt, listing.startsAt)
    : listing.createdAt;
}
