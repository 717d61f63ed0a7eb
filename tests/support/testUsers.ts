import { randomUUID } from 'node:crypto';

import { signInWithCredential } from 'firebase/auth';

import { createTestCredential, type GoogleAccount } from '@/dev/testLogins';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Store } from '@/domain/stores/store';
import type { User } from '@/domain/users/user';
import { reserveBillCode } from '@/functions/src/users/billCodes';
import type { Backend } from '@/services/backend/types';

import { getAdminFirestore } from './adminSdk';
import { buildStore } from './builders/store';
import { buildUser } from './builders/user';
import { writeDocument } from './documents';
import { createTestBackend } from './testBackend';
import { createTestLocation } from './testLocations';

export interface TestAccount {
  userId: string;
  googleAccount: GoogleAccount;
  /** A client signed in as this user. */
  backend: Backend;
}

export interface TestUser extends TestAccount {
  user: User;
  location: Coordinates;
}

export interface TestStoreOwner extends TestUser {
  store: Store;
}

export function buildGoogleAccount(displayName = 'Asha Rao'): GoogleAccount {
  const id = randomUUID();
  return { id, displayName, email: `${id}@example.com` };
}

/** Signs in a new auth user who has no profile yet. */
export async function createTestAccount(displayName?: string): Promise<TestAccount> {
  const googleAccount = buildGoogleAccount(displayName);
  const backend = createTestBackend();
  const { user } = await signInWithCredential(backend.auth, createTestCredential(googleAccount));
  return { userId: user.uid, googleAccount, backend };
}

/** Signs in a new user with a profile and a manual `location`, by default far from all others. */
export async function createTestUser(
  options: Partial<User> & { location?: Coordinates } = {},
): Promise<TestUser> {
  const { location = await createTestLocation(), ...overrides } = options;
  const account = await createTestAccount(overrides.displayName);
  const firestore = getAdminFirestore();
  const billCode = await firestore.runTransaction((transaction) =>
    reserveBillCode(firestore, transaction, account.userId),
  );
  const user = buildUser({
    id: account.userId,
    billCode,
    locationMode: 'manual',
    homeLat: location.lat,
    homeLng: location.lng,
    homeLabel: 'Test Town',
    ...overrides,
  });
  return { ...account, location, user: await writeDocument(firestore, 'users', user) };
}

/** Signs in a new user who owns a new store at `location`, by default far from all others. */
export async function createTestStoreOwner(
  options: Partial<Store> & { location?: Coordinates } = {},
): Promise<TestStoreOwner> {
  const { location, ...overrides } = options;
  const storeId = overrides.id ?? getAdminFirestore().collection('stores').doc().id;
  const owner = await createTestUser({ displayName: 'Vikram Shah', storeId, location });
  const store = buildStore({ id: storeId, ownerId: owner.userId, ...owner.location, ...overrides });
  return { ...owner, store: await writeDocument(getAdminFirestore(), 'stores', store) };
}
