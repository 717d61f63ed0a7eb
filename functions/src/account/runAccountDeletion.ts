import { parseDocument } from '@/domain/documents/conversion';
import { HOUR_MS } from '@/domain/time/durations';

import type { ObjectStorage } from '../media/objectStorage';
import { removeUserFiles } from '../media/removal';
import type { ServerContext } from '../platform/admin';
import { deleteStoreRecords } from './deleteStoreRecords';
import { deleteUserRecords } from './deleteUserRecords';
import { deletionJobSchema, getDeletionJobReference } from './deletionJob';

/**
 * Runs the deletion job of `userId`, if there is one. Each step queries what remains, so a run
 * after an interruption, or beside another run, repeats no change.
 */
export async function runAccountDeletion(
  context: ServerContext,
  storage: ObjectStorage | null,
  userId: string,
): Promise<void> {
  const { firestore, auth } = context;
  const jobReference = getDeletionJobReference(firestore, userId);
  const job = parseDocument(await jobReference.get(), deletionJobSchema);
  if (!job) return;

  if (job.storeId !== null) await deleteStoreRecords(firestore, job.storeId);
  await deleteUserRecords(context, userId);
  if (storage) await removeUserFiles(firestore, storage, userId);
  await firestore.collection('users').doc(userId).delete();

  // Unlike `deleteUser`, this succeeds for a user whom an earlier run has deleted.
  const [failure] = (await auth.deleteUsers([userId])).errors;
  if (failure) throw new Error(`Deleting the auth user failed with code ${failure.error.code}`);
  await jobReference.delete();
}

/** Runs the jobs that are over an hour old, since a trigger's retries end after a day. */
export async function resumeAccountDeletions(
  context: ServerContext,
  storage: ObjectStorage | null,
): Promise<void> {
  const { docs: jobs } = await context.firestore
    .collection('accountDeletions')
    .where('createdAt', '<=', new Date(context.now - HOUR_MS))
    .get();
  const results = await Promise.allSettled(
    jobs.map(({ id }) => runAccountDeletion(context, storage, id)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
