import type { Firestore } from 'firebase-admin/firestore';

import { writeDocuments } from '@/dev/seed/writeDocuments';
import { MAX_FOLLOWED_STORE_COUNT } from '@/domain/follows/follow';
import { type ReactionKind, setReactionEndpoint } from '@/domain/reactions/reaction';
import { setFollow } from '@/functions/src/follows/setFollow';
import { setReaction } from '@/functions/src/reactions/setReaction';
import { resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildProduct } from '@/tests/support/builders/product';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import { writeDocument } from '@/tests/support/documents';

const USER_IDS = Array.from({ length: 100 }, (_, index) => `user${index}`);

let firestore: Firestore;

function sendReaction(kind: ReactionKind, isActive: boolean, userId = 'shopper'): Promise<unknown> {
  const input = { kind, targetType: 'product', targetId: 'product', isActive } as const;
  return setReaction({ firestore, userId, now: Date.now() }, input);
}

function sendFollow(isFollowing: boolean, userId = 'shopper', storeId = 'store'): Promise<unknown> {
  return setFollow({ firestore, userId, now: Date.now() }, { storeId, isFollowing });
}

async function readField(path: string, fieldName: string): Promise<unknown> {
  return (await firestore.doc(path).get()).get(fieldName);
}

async function countDocuments(collectionName: string): Promise<number> {
  return (await firestore.collection(collectionName).get()).size;
}

function buildStoreIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `other${index}`);
}

function writeUsers(): Promise<void> {
  return writeDocuments(
    firestore,
    'users',
    USER_IDS.map((id) => buildUser({ id })),
  );
}

function markAccountDeleting(): Promise<unknown> {
  return firestore.doc('users/shopper').update({ isDeleting: true });
}

beforeEach(async () => {
  firestore = await resetIsolatedFirestore();
  await writeDocument(firestore, 'users', buildUser());
  await writeDocument(firestore, 'stores', buildStore());
  await writeDocument(firestore, 'products', buildProduct());
});

describe('setReaction', () => {
  it('counts exactly 100 when 100 users like at once', async () => {
    await writeUsers();

    await Promise.all(USER_IDS.map((userId) => sendReaction('like', true, userId)));

    expect(await readField('products/product', 'likeCount')).toBe(100);
  });

  it('counts 1 when one user sends the same like three times at once', async () => {
    await Promise.all([true, true, true].map((isActive) => sendReaction('like', isActive)));

    expect(await readField('products/product', 'likeCount')).toBe(1);
  });

  it("keeps the count equal to the stored likes when one user's toggles race", async () => {
    await Promise.all([true, false, true, false].map((isActive) => sendReaction('like', isActive)));

    expect(await readField('products/product', 'likeCount')).toBe(
      await countDocuments('reactions'),
    );
  });

  it('counts 0 when an unlike is retried', async () => {
    await sendReaction('like', true);
    await sendReaction('like', false);

    await expect(sendReaction('like', false)).resolves.toEqual({ likeCount: 0 });
  });

  it('does not count a save as a like', async () => {
    await sendReaction('save', true);

    expect(await readField('products/product', 'likeCount')).toBe(0);
  });

  it("refuses a hidden store's product", async () => {
    await writeDocument(firestore, 'stores', buildStore({ status: 'hidden' }));

    await expect(sendReaction('save', true)).rejects.toMatchObject({
      reason: 'target_unavailable',
    });
  });

  it.each(['like', 'save'] as const)(
    'refuses a %s once account deletion has started',
    async (kind) => {
      await markAccountDeleting();

      await expect(sendReaction(kind, true)).rejects.toMatchObject({ reason: 'profile_missing' });
    },
  );

  it.each(['like', 'save'] as const)('removes a %s after its target is deleted', async (kind) => {
    await sendReaction(kind, true);
    await firestore.doc('products/product').delete();

    await sendReaction(kind, false);

    expect(await countDocuments('reactions')).toBe(0);
  });

  it('does not subtract an earlier like from a product created again under its ID', async () => {
    await sendReaction('like', true);
    await firestore.doc('products/product').delete();
    await writeDocument(firestore, 'products', buildProduct());

    await sendReaction('like', false);

    expect(await readField('products/product', 'likeCount')).toBe(0);
  });

  it('rejects the input of a like whose targetType is store', () => {
    const input = { kind: 'like', targetType: 'store', targetId: 'store', isActive: true };

    expect(setReactionEndpoint.input.safeParse(input).success).toBe(false);
  });
});

describe('setFollow', () => {
  it('counts exactly 100 when 100 users follow at once', async () => {
    await writeUsers();

    await Promise.all(USER_IDS.map((userId) => sendFollow(true, userId)));

    expect(await readField('stores/store', 'followerCount')).toBe(100);
  });

  it('records one follow when it is retried', async () => {
    await sendFollow(true);

    await expect(sendFollow(true)).resolves.toEqual({ followerCount: 1 });
    expect(await readField('users/shopper', 'followedStoreIds')).toEqual(['store']);
  });

  it('refuses a follow past the limit, naming the limit', async () => {
    const followedStoreIds = buildStoreIds(MAX_FOLLOWED_STORE_COUNT);
    await writeDocument(firestore, 'users', buildUser({ followedStoreIds }));

    await expect(sendFollow(true)).rejects.toMatchObject({
      reason: 'follow_limit_reached',
      values: { count: MAX_FOLLOWED_STORE_COUNT },
    });
  });

  it('accepts only one of two simultaneous follows below the limit', async () => {
    const followedStoreIds = buildStoreIds(MAX_FOLLOWED_STORE_COUNT - 1);
    await writeDocument(firestore, 'users', buildUser({ followedStoreIds }));
    await writeDocument(firestore, 'stores', buildStore({ id: 'second' }));

    await Promise.allSettled([sendFollow(true), sendFollow(true, 'shopper', 'second')]);

    expect(await countDocuments('follows')).toBe(1);
  });

  it('refuses a hidden store', async () => {
    await writeDocument(firestore, 'stores', buildStore({ moderationStatus: 'hidden' }));

    await expect(sendFollow(true)).rejects.toMatchObject({ reason: 'target_unavailable' });
  });

  it('refuses a follow once account deletion has started', async () => {
    await markAccountDeleting();

    await expect(sendFollow(true)).rejects.toMatchObject({ reason: 'profile_missing' });
  });

  it('removes a follow after its store is deleted', async () => {
    await sendFollow(true);
    await firestore.doc('stores/store').delete();

    await sendFollow(false);

    expect(await countDocuments('follows')).toBe(0);
    expect(await readField('users/shopper', 'followedStoreIds')).toEqual([]);
  });
});
