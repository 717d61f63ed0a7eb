import type { Listing } from '@/domain/listings/listing';
import { isOfferActive } from '@/domain/listings/offerFeed';
import { useNow } from '@/hooks/core/useNow';
import { useContentFilter } from '@/hooks/moderation/useContentFilter';

export interface VisibleListings<T> {
  /** `undefined` until the first page has loaded. */
  listings: T[] | undefined;
  now: number;
}

/** Returns the time, which advances exactly when an offer among `listings` starts or ends. */
export function useOfferClock(listings: Listing[] = []): number {
  return useNow(
    listings.flatMap((listing) =>
      listing.type === 'offer' ? [listing.startsAt, listing.endsAt] : [],
    ),
  );
}

/** Leaves out blocked and reported content, and each offer for as long as it is not active. */
export function useVisibleListings<T extends Listing>(
  listings: T[] | undefined,
): VisibleListings<T> {
  const isAllowed = useContentFilter();
  const now = useOfferClock(listings);
  const isVisible = (listing: Listing): boolean =>
    isAllowed(listing.storeId, listing.id) &&
    (listing.type !== 'offer' || isOfferActive(listing, now));
  return { listings: listings?.filter(isVisible), now };
}
