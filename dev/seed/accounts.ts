import { convertToDocumentData } from '@/domain/documents/conversion';
import { buildNewUser, type User } from '@/domain/users/user';
import type { ServerContext } from '@/functions/src/platform/admin';
import { reserveBillCode } from '@/functions/src/users/billCodes';

import type { GoogleAccount } from '../testLogins';

/** Creates the auth user that `account` signs in to, with `account.id` as its user ID. */
export async function seedAuthUser({ auth }: ServerContext, account: GoogleAccount): Promise<void> {
  const { id: uid, displayName, email } = account;
  const providerData = [{ providerId: 'google.com', uid, displayName, email }];
  const { errors } = await auth.importUsers([{ uid, displayName, email, providerData }]);
  if (errors[0]) throw errors[0].error;
}

/** Creates the auth user for `account` and a profile with a reserved bill code. */
export async function seedUser(
  context: ServerContext,
  account: GoogleAccount,
  overrides: Partial<User> = {},
): Promise<User> {
  const { firestore, now } = context;
  const { id, displayName } = account;
  await seedAuthUser(context, account);
  return firestore.runTransaction(async (transaction) => {
    const billCode = await reserveBillCode(firestore, transaction, id);
    const user = { ...buildNewUser({ id, displayName, billCode, createdAt: now }), ...overrides };
    transaction.create(firestore.collection('users').doc(id), convertToDocumentData(user));
    return user;
  });
}
