import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchLinkedListing } from '@/api/reels/feed';
import { reelKeys } from '@/api/reels/reelKeys';
import type { Listing, ReelListing } from '@/domain/listings/listing';
import { useVisibleListings } from '@/hooks/listings/useVisibleListings';
import { useBackend } from '@/hooks/useServices';

/** Returns the reel's product or active offer, if it is visible and of the same store. */
export function useLinkedListing({
  storeId,
  linkedListingId,
}: Pick<ReelListing, 'storeId' | 'linkedListingId'>): Listing | undefined {
  const backend = useBackend();
  const { data } = useQuery({
    queryKey: reelKeys.linkedListing(linkedListingId),
    queryFn: linkedListingId ? () => fetchLinkedListing(backend, linkedListingId) : skipToken,
  });
  return useVisibleListings(data?.storeId === storeId ? [data] : []).listings?.[0];
}
