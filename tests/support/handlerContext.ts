import type { Firestore } from 'firebase-admin/firestore';

import type { User } from '@/domain/users/user';
import type { UserContext } from '@/functions/src/platform/callable';

import { getAdminAuth } from './adminSdk';

/** The context that a callable passes to its handler when `user` calls it. */
export function createHandlerContext(
  firestore: Firestore,
  user: User,
  overrides: Partial<UserContext> = {},
): UserContext {
  const caller = { user, userId: user.id, isModerator: false };
  return { firestore, auth: getAdminAuth(), now: Date.now(), ...caller, ...overrides };
}
