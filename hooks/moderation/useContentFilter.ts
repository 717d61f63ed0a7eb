import { useCallback } from 'react';

import { getListingId } from '@/domain/listings/listing';
import { useProfile } from '@/hooks/users/useProfile';

/** `listingId` is omitted when the content is the store itself. */
type ContentFilter = (storeId: string, listingId?: string) => boolean;

/** Returns the test that every feed applies: false for what the user has blocked or reported. */
export function useContentFilter(): ContentFilter {
  const { blockedStoreIds, reportedContentIds } = useProfile();
  return useCallback(
    (storeId, listingId) =>
      !blockedStoreIds.includes(storeId) &&
      !reportedContentIds.includes(getListingId('store', storeId)) &&
      !(listingId !== undefined && reportedContentIds.includes(listingId)),
    [blockedStoreIds, reportedContentIds],
  );
}
