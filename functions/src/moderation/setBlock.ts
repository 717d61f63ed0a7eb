import { applyBlock, type BlockInput, MAX_BLOCKED_STORE_COUNT } from '@/domain/moderation/block';
import { RefusalError } from '@/domain/refusal';
import { ACTIVE_STATUSES } from '@/domain/requirements/requirement';

import { setFollow } from '../follows/setFollow';
import type { UserContext } from '../platform/callable';
import { reconcileEntry } from '../requirements/entryWrites';
import { readActiveUser } from '../users/readActiveUser';

/** A hidden store can be blocked, because one that its owner has hidden can still send bills. */
async function checkBlockable({ firestore, user }: UserContext, storeId: string): Promise<void> {
  if (storeId === user.storeId) {
    throw new RefusalError('block_own_store', `storeId ${storeId} is the caller's own store`);
  }
  const { exists } = await firestore.collection('stores').doc(storeId).get();
  if (!exists) throw new RefusalError('target_unavailable', `Store ${storeId} does not exist`);
}

function updateBlockedStoreIds(context: UserContext, input: BlockInput): Promise<void> {
  const { firestore, userId } = context;
  return firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, transaction);
    const blockedStoreIds = applyBlock(user.blockedStoreIds, input);
    if (input.isBlocked && blockedStoreIds.length > MAX_BLOCKED_STORE_COUNT) {
      throw new RefusalError(
        'block_limit_reached',
        `blockedStoreIds already has the maximum of ${MAX_BLOCKED_STORE_COUNT} entries`,
        { count: MAX_BLOCKED_STORE_COUNT },
      );
    }
    transaction.update(firestore.collection('users').doc(userId), { blockedStoreIds });
  });
}

/** Removes the caller's active requirements from the store's inbox, or delivers them again. */
async function reconcileInbox(context: UserContext, storeId: string): Promise<void> {
  const { docs: requirements } = await context.firestore
    .collection('requirements')
    .where('userId', '==', context.userId)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('expiresAt', '>', new Date(context.now))
    .orderBy('expiresAt', 'desc')
    .select()
    .get();
  await Promise.all(requirements.map(({ id }) => reconcileEntry(context, id, storeId)));
}

/** Moves the caller's block to the state `isBlocked`. Every step is idempotent, for a retry. */
export async function setBlock(context: UserContext, input: BlockInput): Promise<null> {
  const { storeId, isBlocked } = input;
  if (isBlocked) await checkBlockable(context, storeId);
  await updateBlockedStoreIds(context, input);
  if (isBlocked) await setFollow(context, { storeId, isFollowing: false });
  await reconcileInbox(context, storeId);
  return null;
}
