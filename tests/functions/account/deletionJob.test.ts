import { readFileSync } from 'node:fs';

import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import { HOUR_MS } from '@/domain/time/durations';
import { deleteStoreRecords } from '@/functions/src/account/deleteStoreRecords';
import { deleteUserRecords } from '@/functions/src/account/deleteUserRecords';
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
import { createProfile } from '@/functions/src/users/createProfile';
import { getAdminAuth, resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { createMemoryObjectStorage } from '@/tests/support/memoryObjectStorage';

import { createUsedAccounts, type UsedAccount } from './usedAccounts';

type Documents = Record<string, DocumentData>;

const storage = createMemoryObjectStorage();
let firestore: Firestore;
let account: UsedAccount;
let other: UsedAccount;
/** The database once the deletion has started, and before its job has run. */
let initialDocuments: Documents;

async function readAllDocuments(): Promise<Documents> {
  const collections = await firestore.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  const snapshots = results.flatMap(({ docs }) => docs);
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

/** Returns the path of each document that has any of `texts` in its path or data. */
function findPaths(documents: Documents, ...texts: string[]): string[] {
  return Object.entries(documents)
    .filter((entry) => texts.some((text) => JSON.stringify(entry).includes(text)))
    .map(([path]) => path);
}

function listDocuments(documents: Documents, collectionName: string): DocumentData[] {
  return findPaths(documents, `["${collectionName}/`).map((path) => documents[path]!);
}

/** One write restores what the handlers took hundreds of requests to create. */
async function restoreAccounts(): Promise<void> {
  await resetIsolatedFirestore();
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(initialDocuments)) batch.set(firestore.doc(path), data);
  await Promise.all([batch.commit(), getAdminAuth().importUsers([{ uid: account.userId }])]);
}

function runDeletion(): Promise<void> {
  return runAccountDeletion(account, storage, account.userId);
}

async function hasAuthUser(): Promise<boolean> {
  return (await getAdminAuth().getUsers([{ uid: account.userId }])).users.length > 0;
}

async function expectDeleted(): Promise<void> {
  const documents = await readAllDocuments();
  expect(await hasAuthUser()).toBe(false);
  expect(findPaths(documents, account.userId, account.storeId)).toEqual([]);
  expect(documents).toMatchObject({
    [`stores/${other.storeId}`]: { followerCount: 1 },
    [`products/${other.contentId}`]: { likeCount: 1 },
    [`offers/${other.contentId}`]: { likeCount: 0 },
    [`reels/${other.contentId}`]: { likeCount: 0 },
    [`requirements/${other.requirementId}`]: {
      status: 'open',
      replyCount: 0,
      reachedStoreCount: 0,
    },
  });
  for (const collectionName of ['spendingSummaries', 'salesSummaries']) {
    expect(listDocuments(documents, collectionName)).toMatchObject([{ entries: [{ total: 654 }] }]);
  }
}

/** Repeats `runStep`, failing it one query later each time. Returns the number of failures. */
async function runWithInterruptions(runStep: () => Promise<void>): Promise<number> {
  const getCollection = firestore.collection.bind(firestore);
  let interruptionCount = 0;
  let callCount = 0;
  const spy = jest.spyOn(firestore, 'collection').mockImplementation((path) => {
    if (callCount++ < interruptionCount) return getCollection(path);
    throw new Error('Interrupted');
  });
  while (await runStep().catch((error: Error) => error.message === 'Interrupted')) {
    interruptionCount += 1;
    callCount = 0;
  }
  spy.mockRestore();
  return interruptionCount;
}

beforeAll(async () => {
  firestore = await resetIsolatedFirestore();
  const { uid } = await getAdminAuth().createUser({});
  ({ account, other } = await createUsedAccounts(firestore, uid));
  await signUpload(account, storage, { kind: 'photo', byteCount: 900, smallByteCount: 90 });
  await signUpload(other, storage, { kind: 'video', contentType: 'video/mp4', byteCount: 5 });
  await startAccountDeletion(account);
  initialDocuments = await readAllDocuments();
});

afterEach(() => jest.restoreAllMocks());

describe('a started deletion', () => {
  it('is of an account that has a document in every collection of the rules', () => {
    const rules = readFileSync('firestore.rules', 'utf8');
    const names = [...rules.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map((match) => match[1]);

    const paths = findPaths(initialDocuments, account.userId, account.storeId);

    expect(paths.map((path) => path.split('/')[0])).toEqual(expect.arrayContaining(names));
  });

  it('has locked the profile and hidden the store', () => {
    expect(initialDocuments).toMatchObject({
      [`users/${account.userId}`]: { isDeleting: true },
      [`stores/${account.storeId}`]: { status: 'hidden' },
    });
  });
});

describe('a finished deletion', () => {
  let documents: Documents;

  beforeAll(async () => {
    await restoreAccounts();
    await runDeletion();
    documents = await readAllDocuments();
  });

  it('leaves no ID of the user or the store, and corrects the counts of others', expectDeleted);

  it("keeps the text of only the other user's requirement", () => {
    expect(findPaths(documents, 'Eggless')).toEqual([
      `moderationCases/requirement_${other.requirementId}`,
      `requirements/${other.requirementId}`,
    ]);
  });

  it('removes the media of that user only', () => {
    expect([...storage.byteCounts.values()]).toEqual([5]);
  });

  it('keeps each bill for its other party, and no bill that has none', () => {
    const bills = listDocuments(documents, 'bills');

    expect(bills.filter(({ storeId }) => storeId === null)).toMatchObject(
      Array(3).fill({ userId: other.userId, storeCoverUrl: null, storeName: 'Corner Bakery' }),
    );
    expect(bills.filter(({ storeId }) => storeId !== null)).toMatchObject(
      Array(4).fill({ storeId: other.storeId, userId: null, shopperFirstName: null }),
    );
  });
});

describe('the deletion job', () => {
  beforeEach(restoreAccounts);

  it('gives the same result when it is interrupted at each query', async () => {
    const interruptionCounts = [
      await runWithInterruptions(() => deleteStoreRecords(firestore, account.storeId)),
      await runWithInterruptions(() => deleteUserRecords(account, account.userId)),
    ];
    await runDeletion();

    expect(Math.min(...interruptionCounts)).toBeGreaterThan(10);
    await expectDeleted();
  });

  it('keeps the auth user while a media file cannot be removed', async () => {
    jest.spyOn(storage, 'removeObject').mockRejectedValue(new Error('Storage unavailable'));

    await expect(runDeletion()).rejects.toThrow('Storage unavailable');

    expect(await hasAuthUser()).toBe(true);
  });

  it('refuses a new profile while only the auth user remains', async () => {
    jest.spyOn(account.auth, 'deleteUsers').mockRejectedValueOnce(new Error('Auth unavailable'));
    await expect(runDeletion()).rejects.toThrow('Auth unavailable');

    const result = createProfile(account, { displayName: 'Asha' });

    await expect(result).rejects.toMatchObject({ reason: 'signed_out' });
  });

  it('is finished by the schedule an hour after it failed at its last step', async () => {
    jest.spyOn(account.auth, 'deleteUsers').mockRejectedValueOnce(new Error('Auth unavailable'));
    await expect(runDeletion()).rejects.toThrow('Auth unavailable');

    await resumeAccountDeletions({ ...account, now: account.now + HOUR_MS }, storage);

    await expectDeleted();
  });

  it('corrects each count once when two runs overlap', async () => {
    await Promise.allSettled([runDeletion(), runDeletion()]);

    await expectDeleted();
  });

  it('is not undone by late triggers, or by the voiding of a kept bill', async () => {
    const bills = await firestore.collection('bills').where('userId', '==', account.userId).get();
    await runDeletion();

    await rebuildStoreListings(firestore, account.storeId);
    await syncStoreInbox(account, account.storeId);
    await syncRequirement(account, account.requirementId);
    await syncRequirement(other, other.requirementId);
    await syncReply(other, { requirementId: other.requirementId, storeId: account.storeId });
    await syncReply(other, { requirementId: account.requirementId, storeId: other.storeId });
    for (const { id } of bills.docs) await validateBillTotal(other, id);
    for (const { id } of bills.docs) await voidBill(other, { billId: id });

    expect(findPaths(await readAllDocuments(), account.userId, account.storeId)).toEqual([]);
  });
});
