import type { Store } from '@/domain/stores/store';
import { syncReply } from '@/functions/src/requirements/syncReply';
import { syncStoreInbox } from '@/functions/src/requirements/syncStoreInbox';
import { buildStore } from '@/tests/support/builders/store';
import { writeDocument } from '@/tests/support/documents';

import {
  changeStore,
  context,
  firestore,
  OUTSIDE_RADIUS,
  postRequirement,
  readCollection,
  readDerivedDocuments,
  readRequirement,
  REPLY_KEY,
  resetFixture,
  sendReply,
} from './fixture';

const UNREACHABLE_CHANGES: [string, Partial<Store>][] = [
  ['outside the radius', OUTSIDE_RADIUS],
  ['in another category', { category: 'fashion' }],
  ['hidden by its owner', { status: 'hidden' }],
  ['hidden by a moderator', { moderationStatus: 'hidden' }],
];

beforeEach(resetFixture);

it.each(UNREACHABLE_CHANGES)('removes the entry of a store now %s', async (_state, changes) => {
  await postRequirement();

  await changeStore(changes);

  expect(await readCollection('inboxEntries')).toEqual([]);
  expect(await readRequirement()).toMatchObject({ reachedStoreCount: 0 });
});

it.each(UNREACHABLE_CHANGES)('adds an entry for a store no longer %s', async (_state, changes) => {
  await changeStore(changes);
  await postRequirement();
  await writeDocument(firestore, 'stores', buildStore());

  await syncStoreInbox(context, 'store');

  expect(await readCollection('inboxEntries')).toMatchObject([{ storeId: 'store' }]);
  expect(await readRequirement()).toMatchObject({ reachedStoreCount: 1 });
});

it('returns a targeted requirement to a store that is shown again', async () => {
  await postRequirement({ targetType: 'store', storeId: 'store' });
  await changeStore({ status: 'hidden' });

  await changeStore({ status: 'active' });

  expect(await readCollection('inboxEntries')).toMatchObject([{ targetType: 'store' }]);
});

it('keeps an answered entry when the store moves away', async () => {
  await postRequirement();
  await sendReply();

  await changeStore(OUTSIDE_RADIUS);

  expect(await readCollection('inboxEntries')).toMatchObject([{ isReplied: true }]);
});

it("removes a deleted store's reply from the counts", async () => {
  await postRequirement();
  await sendReply();
  await firestore.doc('stores/store').delete();

  await syncStoreInbox(context, 'store');
  await syncReply(context, REPLY_KEY);

  expect(await readCollection('replies')).toEqual([]);
  expect(await readDerivedDocuments()).toMatchObject([
    [{ status: 'open', replyCount: 0, replyStoreIds: [], reachedStoreCount: 0 }],
    [],
    [],
  ]);
});
