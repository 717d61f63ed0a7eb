import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import { MAX_BLOCKED_STORE_COUNT } from '@/domain/moderation/block';
import { setFollow } from '@/functions/src/follows/setFollow';
import { setBlock } from '@/functions/src/moderation/setBlock';
import type { UserContext } from '@/functions/src/platform/callable';
import { syncRequirement } from '@/functions/src/requirements/syncRequirement';
import { resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildRequirement } from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import { writeDocument } from '@/tests/support/documents';
import { createHandlerContext } from '@/tests/support/handlerContext';

const BLOCK = { storeId: 'store', isBlocked: true };
const UNBLOCK = { storeId: 'store', isBlocked: false };
const FOLLOW = { storeId: 'store', isFollowing: true };

let firestore: Firestore;
let context: UserContext;

async function readData(path: string): Promise<DocumentData | undefined> {
  return (await firestore.doc(path).get()).data();
}

async function deliverRequirement(): Promise<void> {
  const requirement = buildRequirement({ targetType: 'store', storeId: 'store' });
  await writeDocument(firestore, 'requirements', requirement);
  await syncRequirement(context, requirement.id);
  expect(await readData('inboxEntries/requirement_store')).toBeDefined();
}

beforeEach(async () => {
  firestore = await resetIsolatedFirestore();
  const shopper = await writeDocument(firestore, 'users', buildUser({ id: 'shopper' }));
  context = createHandlerContext(firestore, shopper);
  await writeDocument(firestore, 'stores', buildStore({ followerCount: 0 }));
});

it('blocks and unfollows once, however often it is called', async () => {
  await setFollow(context, FOLLOW);

  await Promise.all([setBlock(context, BLOCK), setBlock(context, BLOCK)]);

  expect(await readData('users/shopper')).toMatchObject({
    blockedStoreIds: ['store'],
    followedStoreIds: [],
  });
  expect(await readData('stores/store')).toMatchObject({ followerCount: 0 });
  expect(await readData('follows/shopper_store')).toBeUndefined();
});

it('refuses a follow of a blocked store', async () => {
  await setBlock(context, BLOCK);

  await expect(setFollow(context, FOLLOW)).rejects.toMatchObject({ reason: 'store_blocked' });
});

it('removes the shopper’s active requirement from the store’s inbox', async () => {
  await deliverRequirement();

  await setBlock(context, BLOCK);

  expect(await readData('inboxEntries/requirement_store')).toBeUndefined();
  expect(await readData('requirements/requirement')).toMatchObject({ reachedStoreCount: 0 });
});

it('keeps an entry that the store has answered', async () => {
  await deliverRequirement();
  await firestore.doc('requirements/requirement').update({ replyStoreIds: ['store'] });

  await setBlock(context, BLOCK);

  expect(await readData('inboxEntries/requirement_store')).toMatchObject({ isReplied: true });
});

it('delivers the requirement again after an unblock', async () => {
  await deliverRequirement();
  await setBlock(context, BLOCK);

  await setBlock(context, UNBLOCK);

  expect(await readData('inboxEntries/requirement_store')).toBeDefined();
});

it('blocks a store that its owner has hidden', async () => {
  await firestore.doc('stores/store').update({ status: 'hidden' });

  await setBlock(context, BLOCK);

  expect(await readData('users/shopper')).toMatchObject({ blockedStoreIds: ['store'] });
});

it('unblocks a deleted store', async () => {
  await setBlock(context, BLOCK);
  await firestore.doc('stores/store').delete();

  await setBlock(context, UNBLOCK);

  expect(await readData('users/shopper')).toMatchObject({ blockedStoreIds: [] });
});

it('refuses a store that does not exist', async () => {
  const result = setBlock(context, { storeId: 'missing', isBlocked: true });

  await expect(result).rejects.toMatchObject({ reason: 'target_unavailable' });
});

it('refuses the caller’s own store', async () => {
  await firestore.doc('users/shopper').update({ storeId: 'store' });

  const result = setBlock(context, BLOCK);

  await expect(result).rejects.toMatchObject({ reason: 'block_own_store' });
});

it('refuses the block after the last one that the limit allows', async () => {
  const blockedStoreIds = Array.from(
    { length: MAX_BLOCKED_STORE_COUNT - 1 },
    (_, index) => `store${index}`,
  );
  await firestore.doc('users/shopper').update({ blockedStoreIds });
  await writeDocument(firestore, 'stores', buildStore({ id: 'other' }));
  await setBlock(context, BLOCK);

  const result = setBlock(context, { storeId: 'other', isBlocked: true });

  await expect(result).rejects.toMatchObject({ reason: 'block_limit_reached' });
});
