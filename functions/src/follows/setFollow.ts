import { FieldValue } from 'firebase-admin/firestore';

import { convertToDocumentData, parseDocument } from '@/domain/documents/conversion';
import { applyFollow, buildFollow, MAX_FOLLOWED_STORE_COUNT } from '@/domain/follows/follow';
import { RefusalError } from '@/domain/refusal';
import { userSchema } from '@/domain/users/user';

import { parseVisibleStore } from '../listings/currentListings';
import type { SignedInContext } from '../platform/callable';

/**
 * Moves the caller's follow to the state `isFollowing`, so that a retry changes nothing. The
 * transaction locks only the profile: reading the store in it would abort concurrent follows.
 * Only following requires an active profile, because account deletion unfollows with this function.
 */
export async function setFollow(
  { firestore, userId, now }: Pick<SignedInContext, 'firestore' | 'userId' | 'now'>,
  { storeId, isFollowing }: { storeId: string; isFollowing: boolean },
): Promise<{ followerCount: number }> {
  const store = await firestore.collection('stores').doc(storeId).get();
  if (isFollowing && !parseVisibleStore(store)) {
    throw new RefusalError('target_unavailable', `Store ${storeId} is hidden or deleted`);
  }

  const follow = buildFollow(userId, storeId, now);
  const followReference = firestore.collection('follows').doc(follow.id);
  const userReference = firestore.collection('users').doc(userId);
  const countChange = await firestore.runTransaction(async (transaction) => {
    const user = parseDocument(await transaction.get(userReference), userSchema);
    if (!user || (isFollowing && user.isDeleting)) {
      throw new RefusalError('profile_missing', `userId ${userId} has no active profile`);
    }
    if (user.followedStoreIds.includes(storeId) === isFollowing) return 0;
    if (isFollowing && user.blockedStoreIds.includes(storeId)) {
      throw new RefusalError('store_blocked', `blockedStoreIds contains storeId ${storeId}`);
    }

    const followedStoreIds = applyFollow(user.followedStoreIds, storeId, isFollowing);
    if (isFollowing && followedStoreIds.length > MAX_FOLLOWED_STORE_COUNT) {
      throw new RefusalError(
        'follow_limit_reached',
        `followedStoreIds already has the maximum of ${MAX_FOLLOWED_STORE_COUNT} entries`,
        { count: MAX_FOLLOWED_STORE_COUNT },
      );
    }
    transaction.update(userReference, { followedStoreIds });
    if (isFollowing) transaction.set(followReference, convertToDocumentData(follow));
    else transaction.delete(followReference);

    if (!store.exists) return 0;
    const change = isFollowing ? 1 : -1;
    transaction.update(store.ref, { followerCount: FieldValue.increment(change) });
    return change;
  });
  return { followerCount: (store.get('followerCount') ?? 0) + countChange };
}
