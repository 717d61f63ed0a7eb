import { httpsCallable } from 'firebase/functions';

import { callEndpoint } from '@/api/core/callEndpoint';
import { createProfileEndpoint } from '@/domain/users/endpoints';
import { DISPLAY_NAME_MAX_LENGTH } from '@/domain/users/user';
import { createProfile } from '@/functions/src/users/createProfile';
import { getAdminAuth, getAdminFirestore, resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildUser } from '@/tests/support/builders/user';
import { createHandlerContext } from '@/tests/support/handlerContext';
import { createTestBackend } from '@/tests/support/testBackend';
import { createTestAccount, createTestUser } from '@/tests/support/testUsers';

describe('createProfile callable', () => {
  it('stores the profile with the trimmed display name', async () => {
    const { backend, userId } = await createTestAccount();

    await callEndpoint(backend, createProfileEndpoint, { displayName: '  Meera ' });

    const profile = await getAdminFirestore().doc(`users/${userId}`).get();
    expect(profile.data()).toMatchObject({ displayName: 'Meera', storeId: null });
  });

  it('reserves the bill code for the caller', async () => {
    const { backend, userId } = await createTestAccount();

    const user = await callEndpoint(backend, createProfileEndpoint, { displayName: 'Meera' });

    const reservation = await getAdminFirestore().doc(`billCodes/${user.billCode}`).get();
    expect(reservation.data()).toEqual({ userId });
  });

  it('returns an existing profile unchanged', async () => {
    const { backend, user } = await createTestUser();

    const result = await callEndpoint(backend, createProfileEndpoint, { displayName: 'Other' });

    expect(result).toEqual(user);
  });

  it.each([
    ['a blank display name', { displayName: '   ' }],
    ['a display name over the limit', { displayName: 'a'.repeat(DISPLAY_NAME_MAX_LENGTH + 1) }],
    ['a server-written field', { displayName: 'Meera', storeId: 'store' }],
  ])('refuses %s', async (_description, input) => {
    const { backend } = await createTestAccount();

    const result = httpsCallable(backend.functions, createProfileEndpoint.name)(input);

    await expect(result).rejects.toMatchObject({ details: { reason: 'invalid_input' } });
  });

  it('refuses a signed-out caller', async () => {
    const result = callEndpoint(createTestBackend(), createProfileEndpoint, {
      displayName: 'Meera',
    });

    await expect(result).rejects.toMatchObject({ reason: 'signed_out' });
  });

  it('refuses a deleted user whose token is still valid', async () => {
    const { backend, userId } = await createTestAccount();
    await getAdminAuth().deleteUser(userId);

    const result = callEndpoint(backend, createProfileEndpoint, { displayName: 'Meera' });

    await expect(result).rejects.toMatchObject({ reason: 'signed_out' });
  });
});

describe('createProfile handler', () => {
  it('reserves one bill code when two calls race', async () => {
    const firestore = await resetIsolatedFirestore();
    const { userId } = await createTestAccount();
    const context = createHandlerContext(firestore, buildUser({ id: userId }));

    await Promise.all([
      createProfile(context, { displayName: 'Meera' }),
      createProfile(context, { displayName: 'Meera' }),
    ]);

    expect((await firestore.collection('billCodes').get()).size).toBe(1);
  });

  it('refuses a call during which the deletion of its account finishes', async () => {
    const firestore = await resetIsolatedFirestore();
    const { userId } = await createTestAccount();
    const context = createHandlerContext(firestore, buildUser({ id: userId }));
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (update) => {
      await getAdminAuth().deleteUser(userId);
      return runTransaction(update);
    });

    const result = createProfile(context, { displayName: 'Meera' });

    await expect(result).rejects.toMatchObject({ reason: 'signed_out' });
  });
});
