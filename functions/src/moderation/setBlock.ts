import type { Transaction } from 'firebase-admin/firestore';

import { parseDocuments } from '@/domain/documents/conversion';
import { applyBlock, type BlockInput, MAX_BLOCKED_STORE_COUNT } from '@/domain/moderation/block';
import { RefusalError } from '@/domain/refusal';
import { getEntryId } from '@/domain/requirements/inboxEntry';
import { ACTIVE_STATUSES, requirementSchema } from '@/domain/requirements/requirement';
import type { Store } from '@/domain/stores/store';
import type { User } from '@/domain/users/user';

import { setFollow } from '../follows/setFollow';
import type { UserContext } from '../platform/callable';
import {
  addReachedStores,
  getEntryReference,
  parseEntries,
  writeExpectedEntry,
} from '../requirements/entryWrites';
import { readStore } from '../stores/readStore';
import { readActiveUser } from '../users/readActiveUser';

/** A hidden store can be blocked, because one that its owner has hidden can still send bills. */
function checkBlockable(user: User, storeId: string, store: Store | null): void {
  if (storeId === user.storeId) {
    throw new RefusalError('block_own_store', `storeId ${storeId} is the caller's own store`);
  }
  if (!store) throw new RefusalError('target_unavailable', `Store ${storeId} does not exist`);
  const { blockedStoreIds } = user;
  if (!blockedStoreIds.includes(storeId) && blockedStoreIds.length >= MAX_BLOCKED_STORE_COUNT) {
    throw new RefusalError(
      'block_limit_reached',
      `blockedStoreIds already has the maximum of ${MAX_BLOCKED_STORE_COUNT} entries`,
      { count: MAX_BLOCKED_STORE_COUNT },
    );
  }
}

/** Removes the caller's active requirements from the store's inbox, or delivers them again. */
async function reconcileInbox(
  { firestore, userId, now }: UserContext,
  transaction: Transaction,
  store: Store,
  blockedStoreIds: string[],
): Promise<void> {
  const activeRequirements = firestore
    .collection('requirements')
    .where('userId', '==', userId)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('expiresAt', '>', new Date(now))
    .orderBy('expiresAt', 'desc');
  const { docs } = await transaction.get(activeRequirements);
  if (docs.length === 0) return;
  const references = docs.map(({ id }) => getEntryReference(firestore, getEntryId(id, store.id)));
  const storedEntries = parseEntries(await transaction.getAll(...references));

  for (const requirement of parseDocuments(docs, requirementSchema)) {
    const storedEntry = storedEntries.get(getEntryId(requirement.id, store.id)) ?? null;
    const state = { requirement, store, blockedStoreIds, storedEntry, now };
    const addedCount = writeExpectedEntry(firestore, transaction, state);
    addReachedStores(firestore, transaction, requirement.id, addedCount);
  }
}

/** Moves the caller's block to the state `isBlocked`. Both steps are idempotent, for a retry. */
export async function setBlock(context: UserContext, input: BlockInput): Promise<null> {
  const { firestore, userId } = context;
  const { storeId, isBlocked } = input;
  const isFollowing = await firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, transaction);
    const store = await readStore(firestore, transaction, storeId);
    if (isBlocked) checkBlockable(user, storeId, store);

    const blockedStoreIds = applyBlock(user.blockedStoreIds, input);
    if (store) await reconcileInbox(context, transaction, store, blockedStoreIds);
    transaction.update(firestore.collection('users').doc(userId), { blockedStoreIds });
    return user.followedStoreIds.includes(storeId);
  });
  if (isBlocked && isFollowing) await setFollow(context, { storeId, isFollowing: false });
  return null;
}
