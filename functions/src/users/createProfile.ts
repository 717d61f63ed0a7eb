import { convertToDocumentData, parseDocument } from '@/domain/documents/conversion';
import { RefusalError } from '@/domain/refusal';
import { buildNewUser, type User, userSchema } from '@/domain/users/user';

import { getDeletionJobReference } from '../account/deletionJob';
import type { SignedInContext } from '../platform/callable';
import { reserveBillCode } from './billCodes';

/** Creates the caller's profile, or returns the existing one, so that a retry changes nothing. */
export async function createProfile(
  { firestore, auth, userId, now }: SignedInContext,
  { displayName }: { displayName: string },
): Promise<User> {
  const reference = firestore.collection('users').doc(userId);
  return firestore.runTransaction(async (transaction) => {
    const existingUser = parseDocument(await transaction.get(reference), userSchema);
    if (existingUser) return existingUser;
    if ((await transaction.get(getDeletionJobReference(firestore, userId))).exists) {
      throw new RefusalError('signed_out', "The caller's account is being deleted");
    }
    // A deletion removes its job after the auth user, so one of the two checks always sees it.
    const { notFound } = await auth.getUsers([{ uid: userId }]);
    if (notFound.length > 0) {
      throw new RefusalError('signed_out', "The caller's auth user no longer exists");
    }

    const billCode = await reserveBillCode(firestore, transaction, userId);
    const user = buildNewUser({ id: userId, displayName, billCode, createdAt: now });
    transaction.create(reference, convertToDocumentData(user));
    return user;
  });
}
