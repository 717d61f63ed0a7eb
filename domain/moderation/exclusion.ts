import { getListingId } from '@/domain/listings/listing';
import type { User } from '@/domain/users/user';

/** Why a user does not see a store or one of its items. */
export type Exclusion = 'storeBlocked' | 'storeReported' | 'itemReported';

/** `listingId` is omitted when the content is the store itself. */
export function getExclusion(
  { blockedStoreIds, reportedContentIds }: Pick<User, 'blockedStoreIds' | 'reportedContentIds'>,
  storeId: string,
  listingId?: string,
): Exclusion | null {
  if (blockedStoreIds.includes(storeId)) return 'storeBlocked';
  if (reportedContentIds.includes(getListingId('store', storeId))) return 'storeReported';
  return listingId !== undefined && reportedContentIds.includes(listingId) ? 'itemReported' : null;
}
