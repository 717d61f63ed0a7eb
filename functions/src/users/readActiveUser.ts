import type { Transaction } from 'firebase-admin/firestore';

import { parseDocument } from '@/domain/documents/conversion';
import { RefusalError } from '@/domain/refusal';
import { type User, userSchema } from '@/domain/users/user';

import type { SignedInContext } from '../platform/callable';

/** Locks the caller's profile, so that their simultaneous calls apply one after another. */
export async function readActiveUser(
  { firestore, userId }: Pick<SignedInContext, 'firestore' | 'userId'>,
  transaction: Transaction,
): Promise<User> {
  const snapshot = await transaction.get(firestore.collection('users').doc(userId));
  const user = parseDocument(snapshot, userSchema);
  if (!user || user.isDeleting) {
    throw new RefusalError('profile_missing', 'The operation requires an active profile');
  }
  return user;
}
