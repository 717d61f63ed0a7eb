import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';

import { videoInspectorStandIn } from '@/dev/functions/videoInspectorStandIn';
import { convertToDocumentData } from '@/domain/documents/conversion';
import { createFunctions } from '@/functions/src/createFunctions';
import type { Callable } from '@/functions/src/platform/callable';
import { resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { getIsolatedProjectId } from '@/tests/support/isolatedProjectId';
import { createMemoryObjectStorage } from '@/tests/support/memoryObjectStorage';
import { testLanguageModel } from '@/tests/support/testLanguageModel';

import { ACTIVE_USER_IDS, CALLABLE_TABLE } from './callableTable';
import { FIXTURE, MEDIA_KEY, MEDIA_URL } from './fixture';

// The callables run in this process and use the default app, so it gets the isolated database.
initializeApp({ projectId: getIsolatedProjectId() });
const firestore = getFirestore();

const objectStorage = createMemoryObjectStorage();
const functions = createFunctions({
  languageModel: testLanguageModel,
  objectStorage,
  inspectVideo: videoInspectorStandIn,
}) as Record<string, Callable>;

const ACCEPTED = 'accepted';

async function seedFixture(): Promise<void> {
  await resetIsolatedFirestore();
  const batch = firestore.batch();
  for (const [path, document] of Object.entries(FIXTURE)) {
    batch.set(firestore.doc(path), convertToDocumentData(document));
  }
  await Promise.all([
    batch.commit(),
    getAuth().importUsers(ACTIVE_USER_IDS.map((uid) => ({ uid }))),
  ]);
}

function runCallable(name: string, userId: string | null, data: unknown): Promise<unknown> {
  const auth = userId && { uid: userId, token: { moderator: userId === 'moderator' } };
  return functions[name]!.run({ auth, data } as unknown as CallableRequest);
}

/** Resolves with the refusal's `reason`, or with `ACCEPTED`. */
async function fetchOutcome(name: string, userId: string | null, data: unknown) {
  try {
    await runCallable(name, userId, data);
    return ACCEPTED;
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    return (error.details as { reason: string }).reason;
  }
}

async function fetchAllDocuments(): Promise<Record<string, unknown>> {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

function buildOversizedValue(value: unknown): unknown {
  if (typeof value === 'number') return 1e12;
  return Array.isArray(value) ? Array(201).fill(value[0] ?? 'a') : 'a'.repeat(501);
}

it('has a row for each callable', () => {
  const names = Object.keys(functions).filter(
    (name) => functions[name]!.__endpoint.callableTrigger,
  );

  expect(new Set(Object.keys(CALLABLE_TABLE))).toEqual(new Set(names));
});

describe('a file in storage', () => {
  beforeEach(async () => {
    await seedFixture();
    objectStorage.byteCounts.set(MEDIA_KEY, 1000);
  });

  it.each([
    ['owner', 'uploaded'],
    ['stranger', 'missing'],
    ['moderator', 'missing'],
  ])('has for the %s the status %s', async (userId, expectedStatus) => {
    expect(await runCallable('getMediaStatus', userId, { url: MEDIA_URL })).toBe(expectedStatus);
  });

  it.each([
    ['owner', false],
    ['stranger', true],
    ['moderator', true],
  ])('exists after removeMedia by the %s: %s', async (userId, isKept) => {
    await runCallable('removeMedia', userId, { url: MEDIA_URL });

    expect(objectStorage.byteCounts.has(MEDIA_KEY)).toBe(isKept);
  });
});

describe.each(Object.entries(CALLABLE_TABLE))('%s', (name, row) => {
  const { input, refusals = {} } = row;
  const { deletedUserReason = 'profile_missing', largeNumberReason = 'invalid_input' } = row;

  describe('by caller', () => {
    beforeEach(seedFixture);

    it('refuses a signed-out caller', async () => {
      expect(await fetchOutcome(name, null, input)).toBe('signed_out');
    });

    it.each(ACTIVE_USER_IDS.map((userId) => [userId, refusals[userId] ?? ACCEPTED]))(
      'answers the %s with %s',
      async (userId, expectedOutcome) => {
        expect(await fetchOutcome(name, userId, input)).toBe(expectedOutcome);
      },
    );

    it.each(['owner', 'moderator'])('refuses the token of a deleted %s', async (userId) => {
      await firestore.doc(`users/${userId}`).delete();
      await getAuth().deleteUser(userId);

      expect(await fetchOutcome(name, userId, input)).toBe(deletedUserReason);
    });

    it('writes nothing for a user whose deletion has started', async () => {
      await firestore.doc('users/owner').update({ isDeleting: true });
      const expectedDocuments = await fetchAllDocuments();

      await fetchOutcome(name, 'owner', input);

      expect(await fetchAllDocuments()).toEqual(expectedDocuments);
    });
  });

  describe('by input', () => {
    beforeAll(seedFixture);

    it.each([[null], ['text'], [[]]])('refuses the input %j', async (data) => {
      expect(await fetchOutcome(name, 'owner', data)).toBe('invalid_input');
    });

    it('refuses an unknown field', async () => {
      const data = { ...input, userId: 'stranger' };

      expect(await fetchOutcome(name, 'owner', data)).toBe('invalid_input');
    });

    for (const [fieldName, value] of Object.entries(input)) {
      it(`refuses an object as ${fieldName}`, async () => {
        const data = { ...input, [fieldName]: {} };

        expect(await fetchOutcome(name, 'owner', data)).toBe('invalid_input');
      });

      it(`refuses an oversized ${fieldName}`, async () => {
        const data = { ...input, [fieldName]: buildOversizedValue(value) };
        const expectedReason = typeof value === 'number' ? largeNumberReason : 'invalid_input';

        expect(await fetchOutcome(name, 'owner', data)).toBe(expectedReason);
      });
    }

    for (const fieldName of Object.keys(input).filter((key) => /^id$|Id$/.test(key))) {
      it(`refuses a path as ${fieldName}`, async () => {
        const data = { ...input, [fieldName]: 'a/b/c' };

        expect(await fetchOutcome(name, 'owner', data)).toBe('invalid_input');
      });
    }
  });
});
