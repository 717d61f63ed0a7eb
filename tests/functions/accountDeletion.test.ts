import { readFileSync } from 'node:fs';

import type { Firestore } from 'firebase-admin/firestore';

import { deleteAccount } from '@/api/account/deleteAccount';
import { createProfile, updateSettings } from '@/api/users/profile';
import { HOUR_MS } from '@/domain/time/durations';
import {
  resumeAccountDeletions,
  runAccountDeletion,
} from '@/functions/src/account/runAccountDeletion';
import { startAccountDeletion } from '@/functions/src/account/startAccountDeletion';
import { validateBillTotal } from '@/functions/src/bills/validateBillTotal';
import { voidBill } from '@/functions/src/bills/voidBill';
import { rebuildStoreListings } from '@/functions/src/listings/rebuildListings';
import { signUpload } from '@/functions/src/media/signUpload';
import { syncReply } from '@/functions/src/requirements/syncReply';
import { syncRequirement } from '@/functions/src/requirements/syncRequirement';
import { syncStoreInbox } from '@/functions/src/requirements/syncStoreInbox';
import { createProfile as handleCreateProfile } from '@/functions/src/users/createProfile';
import { getAdminAuth, getAdminFirestore, resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildStore } from '@/tests/support/builders/store';
import { createMemoryObjectStorage } from '@/tests/support/memoryObjectStorage';
import { createTestLocation } from '@/tests/support/testLocations';
import { createTestAccount, createTestUser } from '@/tests/support/testUsers';
import {
  createUsedAccounts,
  findDocumentPaths,
  type UsedAccount,
} from '@/tests/support/usedAccount';
import { waitUntil } from '@/tests/support/waitUntil';

const EXPECTED_FIGURES = {
  followerCount: 1,
  likeCounts: [1, 0, 0],
  requirement: { status: 'open', replyCount: 0, reachedStoreCount: 0 },
  spendingTotals: [654],
  salesTotals: [654],
};

async function fetchData(firestore: Firestore, collectionName: string, field: string, id: string) {
  const { docs } = await firestore.collection(collectionName).where(field, '==', id).get();
  return docs.map((snapshot) => snapshot.data());
}

async function fetchFigures({ firestore, userId, storeId, contentId, requirementId }: UsedAccount) {
  const fetchField = async (path: string, name: string) =>
    (await firestore.doc(path).get()).get(name);
  const fetchTotals = async (collectionName: string, field: string, id: string) =>
    (await fetchData(firestore, collectionName, field, id)).map(({ entries }) => entries[0].total);
  return {
    followerCount: await fetchField(`stores/${storeId}`, 'followerCount'),
    likeCounts: await Promise.all(
      ['products', 'offers', 'reels'].map((name) =>
        fetchField(`${name}/${contentId}`, 'likeCount'),
      ),
    ),
    requirement: (await firestore.doc(`requirements/${requirementId}`).get()).data(),
    spendingTotals: await fetchTotals('spendingSummaries', 'userId', userId),
    salesTotals: await fetchTotals('salesSummaries', 'storeId', storeId),
  };
}

async function hasAuthUser(uid: string): Promise<boolean> {
  return (await getAdminAuth().getUsers([{ uid }])).users.length > 0;
}

async function expectDeleted(account: UsedAccount, other: UsedAccount): Promise<void> {
  const { firestore, userId, storeId } = account;
  expect(await hasAuthUser(userId)).toBe(false);
  expect(await findDocumentPaths(firestore, userId)).toEqual([]);
  expect(await findDocumentPaths(firestore, storeId)).toEqual([]);
  expect(await fetchFigures(other)).toMatchObject(EXPECTED_FIGURES);
}

describe('the deletion job', () => {
  let firestore: Firestore;
  let storage: ReturnType<typeof createMemoryObjectStorage>;
  let account: UsedAccount;
  let other: UsedAccount;

  const runDeletion = () => runAccountDeletion(account, storage, account.userId);

  beforeEach(async () => {
    firestore = await resetIsolatedFirestore();
    storage = createMemoryObjectStorage();
    const { uid } = await getAdminAuth().createUser({});
    const { lat, lng } = buildStore();
    ({ account, other } = await createUsedAccounts(firestore, uid, { lat, lng }));
    await signUpload(account, storage, { kind: 'photo', byteCount: 900, smallByteCount: 90 });
    await startAccountDeletion(account);
  });

  afterEach(() => jest.restoreAllMocks());

  it('is tested with an account that has a document in every collection of the rules', async () => {
    const rules = readFileSync('firestore.rules', 'utf8');
    const names = [...rules.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map((match) => match[1]);

    const paths = [
      ...(await findDocumentPaths(firestore, account.userId)),
      ...(await findDocumentPaths(firestore, account.storeId)),
    ];

    expect(paths.map((path) => path.split('/')[0])).toEqual(expect.arrayContaining(names));
  });

  it('locks the profile and hides the store before it runs', async () => {
    const profile = await firestore.doc(`users/${account.userId}`).get();
    const store = await firestore.doc(`stores/${account.storeId}`).get();

    expect([profile.get('isDeleting'), store.get('status')]).toEqual([true, 'hidden']);
  });

  it('leaves no trace of the user or the store, and corrects the counts of others', async () => {
    await runDeletion();

    await expectDeleted(account, other);
    expect(await findDocumentPaths(firestore, 'Eggless')).toEqual([
      `moderationCases/requirement_${other.requirementId}`,
      `requirements/${other.requirementId}`,
    ]);
  });

  it('removes the media of that user only', async () => {
    const request = { kind: 'video', contentType: 'video/mp4', byteCount: 5 } as const;
    await signUpload(other, storage, request);

    await runDeletion();

    expect([...storage.byteCounts.values()]).toEqual([5]);
  });

  it('keeps each bill for its other party, and no bill that has none', async () => {
    await runDeletion();

    const received = await fetchData(firestore, 'bills', 'userId', other.userId);
    const issued = await fetchData(firestore, 'bills', 'storeId', other.storeId);
    const withoutStore = { storeId: null, storeCoverUrl: null, storeName: 'Corner Bakery' };
    expect(received).toMatchObject(Array(3).fill(withoutStore));
    expect(issued).toMatchObject(Array(4).fill({ userId: null, shopperFirstName: null }));
    expect((await firestore.collection('bills').get()).size).toBe(7);
  });

  it('gives the same result when it is interrupted at ever later points', async () => {
    const getCollection = firestore.collection.bind(firestore);
    let interruptionCount = 0;
    let callCount = 0;
    const spy = jest.spyOn(firestore, 'collection').mockImplementation((path) => {
      if (callCount++ < interruptionCount) return getCollection(path);
      throw new Error('Interrupted');
    });

    while (await runDeletion().catch((error: Error) => error.message === 'Interrupted')) {
      interruptionCount += 1;
      callCount = 0;
    }

    spy.mockRestore();
    expect(interruptionCount).toBeGreaterThan(20);
    await expectDeleted(account, other);
  });

  it('keeps the auth user while a media file cannot be removed', async () => {
    jest.spyOn(storage, 'removeObject').mockRejectedValue(new Error('Storage unavailable'));

    await expect(runDeletion()).rejects.toThrow('Storage unavailable');

    expect(await hasAuthUser(account.userId)).toBe(true);
  });

  it('refuses a new profile while only the auth user remains', async () => {
    jest.spyOn(account.auth, 'deleteUsers').mockRejectedValueOnce(new Error('Auth unavailable'));
    await expect(runDeletion()).rejects.toThrow('Auth unavailable');

    const result = handleCreateProfile(account, { displayName: 'Asha' });

    await expect(result).rejects.toMatchObject({ reason: 'signed_out' });
  });

  it('is finished by the schedule once it is an hour old', async () => {
    await resumeAccountDeletions({ ...account, now: account.now + HOUR_MS }, storage);

    await expectDeleted(account, other);
  });

  it('corrects each count once when two runs overlap', async () => {
    await Promise.allSettled([runDeletion(), runDeletion()]);

    await expectDeleted(account, other);
  });

  it('is not undone by late triggers, or by the voiding of a kept bill', async () => {
    const { docs } = await firestore
      .collection('bills')
      .where('userId', '==', account.userId)
      .get();
    await runDeletion();

    await rebuildStoreListings(firestore, account.storeId);
    await syncStoreInbox(account, account.storeId);
    await syncRequirement(account, account.requirementId);
    await syncRequirement(other, other.requirementId);
    await syncReply(other, { requirementId: other.requirementId, storeId: account.storeId });
    await syncReply(other, { requirementId: account.requirementId, storeId: other.storeId });
    for (const { id } of docs) await validateBillTotal(other, id);
    for (const { id } of docs) await voidBill(other, { billId: id });

    expect(await findDocumentPaths(firestore, account.userId)).toEqual([]);
    expect(await findDocumentPaths(firestore, account.storeId)).toEqual([]);
  });
});

describe('deleteAccount', () => {
  it('deletes a used account after one call, with the triggers running', async () => {
    const { userId, backend } = await createTestAccount();
    const location = await createTestLocation();
    const { account, other } = await createUsedAccounts(getAdminFirestore(), userId, location);

    await deleteAccount(backend);

    await waitUntil(async () => expect(await hasAuthUser(userId)).toBe(false), 120_000);
    await waitUntil(() => expectDeleted(account, other));
  }, 240_000);

  it('leaves a token that can write nothing', async () => {
    const { userId, backend } = await createTestUser();
    await deleteAccount(backend);
    await waitUntil(async () => expect(await hasAuthUser(userId)).toBe(false));

    const results = await Promise.allSettled([
      createProfile(backend, 'Asha'),
      deleteAccount(backend),
      updateSettings(backend, userId, { radiusKm: 1 }),
    ]);

    expect(results).toMatchObject([
      { reason: { reason: 'signed_out' } },
      { reason: { reason: 'profile_missing' } },
      { reason: { reason: 'settings_denied' } },
    ]);
  });
});
