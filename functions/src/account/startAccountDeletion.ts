import { convertToDocumentData } from '@/domain/documents/conversion';

import type { UserContext } from '../platform/callable';
import { readActiveUser } from '../users/readActiveUser';
import { type DeletionJob, getDeletionJobReference } from './deletionJob';

/** Locks the caller's account, hides their store, and creates the job that deletes both. */
export async function startAccountDeletion(context: UserContext): Promise<null> {
  const { firestore, userId, now } = context;
  await firestore.runTransaction(async (transaction) => {
    const { storeId } = await readActiveUser(context, transaction);
    const store = storeId && (await transaction.get(firestore.collection('stores').doc(storeId)));
    const job: DeletionJob = { userId, storeId, createdAt: now };

    transaction.update(firestore.collection('users').doc(userId), { isDeleting: true });
    if (store && store.exists) transaction.update(store.ref, { status: 'hidden' });
    transaction.create(getDeletionJobReference(firestore, userId), convertToDocumentData(job));
  });
  return null;
}
