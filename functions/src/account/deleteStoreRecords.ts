import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { parseDocuments } from '@/domain/documents/conversion';
import { getListingId } from '@/domain/listings/listing';
import { getReplyState, requirementSchema } from '@/domain/requirements/requirement';

import { processInBatches } from '../platform/processInBatches';
import { addReachedStores } from '../requirements/entryWrites';
import { deleteDocuments } from './deleteDocuments';
import { detachBills } from './detachBills';

/** The collections whose documents go with the store that their `storeId` names. */
const STORE_COLLECTIONS = [
  'products',
  'offers',
  'reels',
  'follows',
  'notifications',
  'reports',
  'moderationCases',
  'salesSummaries',
  'billCounters',
];

function correctReplyCounts(firestore: Firestore, storeId: string): Promise<void> {
  const requirements = firestore.collection('requirements');
  const query = requirements.where('replyStoreIds', 'array-contains', storeId);
  return processInBatches(query, (transaction, snapshots) => {
    for (const requirement of parseDocuments(snapshots, requirementSchema)) {
      const replyStoreIds = requirement.replyStoreIds.filter((id) => id !== storeId);
      const replyState = getReplyState({ ...requirement, replyStoreIds });
      transaction.update(requirements.doc(requirement.id), { replyStoreIds, ...replyState });
    }
  });
}

function deleteInbox(firestore: Firestore, storeId: string): Promise<void> {
  const query = firestore.collection('inboxEntries').where('storeId', '==', storeId);
  return processInBatches(query, async (transaction, entries) => {
    const requirements = await transaction.getAll(
      ...entries.map((entry) => firestore.doc(`requirements/${entry.get('requirementId')}`)),
    );
    for (const { ref } of entries) transaction.delete(ref);
    for (const { id, exists } of requirements) {
      if (exists) addReachedStores(firestore, transaction, id, -1);
    }
  });
}

function removeFromProfiles(firestore: Firestore, fieldName: string, id: string): Promise<void> {
  const query = firestore.collection('users').where(fieldName, 'array-contains', id).select();
  return processInBatches(query, (transaction, profiles) => {
    for (const { ref } of profiles) {
      transaction.update(ref, { [fieldName]: FieldValue.arrayRemove(id) });
    }
  });
}

/** Deletes a hidden store and its records. Idempotent. */
export async function deleteStoreRecords(firestore: Firestore, storeId: string): Promise<void> {
  // The inbox goes after the replies, because a trigger restores the entry of a counted reply.
  await deleteDocuments(firestore, ['listings', 'replies'], 'storeId', [storeId]);
  await correctReplyCounts(firestore, storeId);
  await deleteInbox(firestore, storeId);

  await detachBills(firestore, 'storeId', storeId);
  await removeFromProfiles(firestore, 'followedStoreIds', storeId);
  await deleteDocuments(firestore, STORE_COLLECTIONS, 'storeId', [storeId]);
  await firestore.collection('stores').doc(storeId).delete();

  // Until the store is gone, a shopper can still block it.
  await removeFromProfiles(firestore, 'blockedStoreIds', storeId);
  await removeFromProfiles(firestore, 'reportedContentIds', getListingId('store', storeId));
}
