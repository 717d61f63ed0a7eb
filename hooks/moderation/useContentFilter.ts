import { useCallback } from 'react';

import { type Exclusion, getExclusion } from '@/domain/moderation/exclusion';
import { getContentId } from '@/domain/moderation/report';
import { useProfile } from '@/hooks/users/useProfile';

/** `listingId` is omitted when the content is the store itself. */
type ContentFilter = (storeId: string, listingId?: string) => boolean;

/** Returns the test that every feed applies: false for what the user has blocked or reported. */
export function useContentFilter(): ContentFilter {
  const { blockedStoreIds, reportedContentIds } = useProfile();
  return useCallback(
    (storeId, listingId) =>
      getExclusion({ blockedStoreIds, reportedContentIds }, storeId, listingId) === null,
    [blockedStoreIds, reportedContentIds],
  );
}

/** The same test for the screen of one item. `storeId` is `undefined` until the item has loaded. */
export function useExclusion(storeId: string | undefined, listingId?: string): Exclusion | null {
  const profile = useProfile();
  return storeId === undefined ? null : getExclusion(profile, storeId, listingId);
}

/** Returns the test for a requirement that the user has reported from their store's inbox. */
export function useIsRequirementReported(): (requirementId: string) => boolean {
  const { reportedContentIds } = useProfile();
  return (targetId) =>
    reportedContentIds.includes(getContentId({ targetType: 'requirement', targetId }));
}
