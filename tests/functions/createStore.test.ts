import { httpsCallable } from 'firebase/functions';

import { createStore as callCreateStore } from '@/api/stores/store';
import { getGeohash } from '@/domain/geo/coordinates';
import { createStoreEndpoint } from '@/domain/stores/endpoints';
import { type StoreDetails, storeDetailsSchema } from '@/domain/stores/store';
import { createStore } from '@/functions/src/stores/createStore';
import { getAdminFirestore, resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import { writeDocument } from '@/tests/support/documents';
import { createHandlerContext } from '@/tests/support/handlerContext';
import { createTestAccount, createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';

function buildDetails(overrides: Partial<StoreDetails> = {}): StoreDetails {
  return storeDetailsSchema.parse(buildStore({ phone: '+919876543210', ...overrides }));
}

describe('createStore callable', () => {
  it('stores a visible store with its owner and geohash', async () => {
    const { backend, userId, location } = await createTestUser();

    const { id } = await callCreateStore(backend, buildDetails(location));

    const store = await getAdminFirestore().doc(`stores/${id}`).get();
    expect(store.data()).toMatchObject({
      ownerId: userId,
      geohash: getGeohash(location),
      status: 'active',
      followerCount: 0,
    });
  });

  it('grants the owner role to the caller', async () => {
    const { backend, userId, location } = await createTestUser();

    const { id } = await callCreateStore(backend, buildDetails(location));

    const profile = await getAdminFirestore().doc(`users/${userId}`).get();
    expect(profile.get('storeId')).toBe(id);
  });

  it('returns an existing store unchanged', async () => {
    const { backend, store } = await createTestStoreOwner();

    const result = await callCreateStore(backend, buildDetails({ name: 'Second Store' }));

    expect(result).toEqual(store);
  });

  it.each([
    ['a phone number that does not exist', { phone: '+9112345678' }],
    ['an unknown currency', { currency: 'ABC' }],
    ['an unknown time zone', { timeZone: 'Asia/Atlantis' }],
    ['a latitude out of range', { lat: 91 }],
    ['a server-written field', { followerCount: 1000 }],
  ])('refuses %s', async (_description, overrides) => {
    const { backend } = await createTestUser();
    const callFunction = httpsCallable(backend.functions, createStoreEndpoint.name);

    const result = callFunction({ ...buildDetails(), ...overrides });

    await expect(result).rejects.toMatchObject({ details: { reason: 'invalid_input' } });
  });

  it('refuses a caller without a profile', async () => {
    const { backend } = await createTestAccount();

    const result = callCreateStore(backend, buildDetails());

    await expect(result).rejects.toMatchObject({ reason: 'profile_missing' });
  });
});

describe('createStore handler', () => {
  it('creates one store when two calls race', async () => {
    const firestore = await resetIsolatedFirestore();
    const user = await writeDocument(firestore, 'users', buildUser());
    const context = createHandlerContext(firestore, user);

    await Promise.all([createStore(context, buildDetails()), createStore(context, buildDetails())]);

    expect((await firestore.collection('stores').get()).size).toBe(1);
  });

  it('refuses a caller whose account deletion started during the call', async () => {
    const firestore = await resetIsolatedFirestore();
    await writeDocument(firestore, 'users', buildUser({ isDeleting: true }));

    const result = createStore(createHandlerContext(firestore, buildUser()), buildDetails());

    await expect(result).rejects.toMatchObject({ reason: 'profile_missing' });
  });
});
