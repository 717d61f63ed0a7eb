import type { Firestore } from 'firebase-admin/firestore';

import { getGeohash } from '@/domain/geo/coordinates';
import type { Requirement } from '@/domain/requirements/requirement';
import type { Store } from '@/domain/stores/store';
import type { UserContext } from '@/functions/src/platform/callable';
import { BATCH_SIZE } from '@/functions/src/platform/processInBatches';
import { syncReply } from '@/functions/src/requirements/syncReply';
import { syncRequirement } from '@/functions/src/requirements/syncRequirement';
import { syncStoreInbox } from '@/functions/src/requirements/syncStoreInbox';
import { resetIsolatedFirestore } from '@/tests/support/adminSdk';
import { buildReply, buildRequirement } from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import { writeDocument } from '@/tests/support/documents';
import { createHandlerContext } from '@/tests/support/handlerContext';
import { moveNorth } from '@/tests/support/testLocations';

const REPLY_KEY = { requirementId: 'requirement', storeId: 'store' };
const FAR_POSITION = moveNorth(buildRequirement(), 5.01);
const MOVE_AWAY = { ...FAR_POSITION, geohash: getGeohash(FAR_POSITION) };

let firestore: Firestore;
let context: UserContext;

function writeStores(count: number): Promise<Store[]> {
  const stores = Array.from({ length: count }, (_, index) => buildStore({ id: `store${index}` }));
  return Promise.all(stores.map((store) => writeDocument(firestore, 'stores', store)));
}

async function postRequirement(overrides: Partial<Requirement> = {}): Promise<void> {
  await writeDocument(firestore, 'requirements', buildRequirement(overrides));
  await syncRequirement(context, 'requirement');
}

async function changeRequirement(changes: Partial<Requirement>): Promise<void> {
  await firestore.doc('requirements/requirement').update(changes);
  await syncRequirement(context, 'requirement');
}

async function changeStore(changes: Partial<Store>): Promise<void> {
  await firestore.doc('stores/store').update(changes);
  await syncStoreInbox(context, 'store');
}

async function sendReply(storeId = 'store'): Promise<void> {
  await writeDocument(firestore, 'replies', buildReply({ storeId }));
  await syncReply(context, { ...REPLY_KEY, storeId });
}

async function readCollection(name: string) {
  return (await firestore.collection(name).get()).docs.map((snapshot) => snapshot.data());
}

async function readRequirement() {
  return (await firestore.doc('requirements/requirement').get()).data();
}

function readDerivedDocuments() {
  return Promise.all(['requirements', 'inboxEntries', 'notifications'].map(readCollection));
}

beforeEach(async () => {
  firestore = await resetIsolatedFirestore();
  context = createHandlerContext(firestore, await writeDocument(firestore, 'users', buildUser()));
  await writeDocument(firestore, 'stores', buildStore());
});

describe('syncRequirement', () => {
  it('reaches and counts every store when they fill several batches', async () => {
    await writeStores(BATCH_SIZE);

    await postRequirement();

    expect(await readCollection('inboxEntries')).toHaveLength(BATCH_SIZE + 1);
    expect(await readRequirement()).toMatchObject({
      reachedStoreCount: BATCH_SIZE + 1,
      isFanOutComplete: true,
    });
  });

  it('reaches only the targeted store', async () => {
    await writeStores(2);

    await postRequirement({ targetType: 'store', storeId: 'store1' });

    expect(await readCollection('inboxEntries')).toMatchObject([{ storeId: 'store1' }]);
  });

  it('skips a store that the author has blocked', async () => {
    await firestore.doc('users/shopper').update({ blockedStoreIds: ['store'] });

    await postRequirement();

    expect(await readCollection('inboxEntries')).toEqual([]);
  });

  it('gives the store nothing that identifies or locates the author', async () => {
    await postRequirement();

    const [, ...ownerDocuments] = await readDerivedDocuments();
    expect(ownerDocuments.flat()).toHaveLength(2);
    expect(JSON.stringify(ownerDocuments)).not.toMatch(/shopper|"lat"|"lng"|geohash/);
  });

  it('reaches a farther store after a widening', async () => {
    await changeStore(MOVE_AWAY);
    await postRequirement();

    await changeRequirement({ radiusKm: 10 });

    expect(await readCollection('inboxEntries')).toMatchObject([{ distanceBandKm: 10 }]);
  });

  it('deactivates entries and withdraws their notifications on closing', async () => {
    await postRequirement();

    await changeRequirement({ status: 'closed' });

    expect(await readCollection('inboxEntries')).toMatchObject([{ isActive: false }]);
    expect(await readCollection('notifications')).toEqual([]);
  });

  it('reaches no store when the creation event arrives after closing', async () => {
    await postRequirement({ status: 'closed' });

    expect(await readCollection('inboxEntries')).toEqual([]);
  });

  it('removes even an answered entry of a hidden requirement', async () => {
    await postRequirement();
    await sendReply();

    await changeRequirement({ moderationStatus: 'hidden' });

    expect(await readCollection('inboxEntries')).toEqual([]);
  });

  it('returns the answered entry when a hidden requirement is restored', async () => {
    await postRequirement();
    await sendReply();
    await changeRequirement({ moderationStatus: 'hidden' });

    await changeRequirement({ moderationStatus: 'visible' });

    expect(await readCollection('inboxEntries')).toMatchObject([{ isReplied: true }]);
    expect(await readRequirement()).toMatchObject({ reachedStoreCount: 1 });
  });

  it('removes the entries, notifications and replies of a deleted requirement', async () => {
    await postRequirement();
    await sendReply();
    await firestore.doc('requirements/requirement').delete();

    await syncRequirement(context, 'requirement');

    expect([...(await readDerivedDocuments()), await readCollection('replies')].flat()).toEqual([]);
  });
});

describe('syncReply', () => {
  it('counts 30 stores that reply at once', async () => {
    const stores = await writeStores(30);
    await postRequirement();

    await Promise.all(stores.map(({ id }) => sendReply(id)));

    expect(await readRequirement()).toMatchObject({ status: 'answered', replyCount: 30 });
  });

  it('leaves a closed requirement closed when it runs late', async () => {
    await postRequirement();
    await changeRequirement({ status: 'closed' });

    await sendReply();

    expect(await readRequirement()).toMatchObject({ status: 'closed', replyCount: 1 });
  });
});

describe('syncStoreInbox', () => {
  const UNREACHABLE_CHANGES: [string, Partial<Store>][] = [
    ['outside the radius', MOVE_AWAY],
    ['in another category', { category: 'fashion' }],
    ['hidden by its owner', { status: 'hidden' }],
    ['hidden by a moderator', { moderationStatus: 'hidden' }],
  ];

  it.each(UNREACHABLE_CHANGES)('removes the entry of a store now %s', async (_state, changes) => {
    await postRequirement();

    await changeStore(changes);

    expect(await readCollection('inboxEntries')).toEqual([]);
    expect(await readRequirement()).toMatchObject({ reachedStoreCount: 0 });
  });

  it.each(UNREACHABLE_CHANGES)(
    'adds an entry for a store no longer %s',
    async (_state, changes) => {
      await changeStore(changes);
      await postRequirement();
      await writeDocument(firestore, 'stores', buildStore());

      await syncStoreInbox(context, 'store');

      expect(await readCollection('inboxEntries')).toMatchObject([{ storeId: 'store' }]);
      expect(await readRequirement()).toMatchObject({ reachedStoreCount: 1 });
    },
  );

  it('returns a targeted requirement to a store that is shown again', async () => {
    await postRequirement({ targetType: 'store', storeId: 'store' });
    await changeStore({ status: 'hidden' });

    await changeStore({ status: 'active' });

    expect(await readCollection('inboxEntries')).toMatchObject([{ targetType: 'store' }]);
  });

  it('keeps an answered entry when the store moves away', async () => {
    await postRequirement();
    await sendReply();

    await changeStore(MOVE_AWAY);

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
});

it('changes nothing when every trigger is replayed', async () => {
  await writeStores(1);
  await postRequirement();
  await sendReply();
  await firestore.doc('inboxEntries/requirement_store0').update({ isDismissed: true });
  const { docs } = await firestore.collection('notifications').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ isRead: true })));
  const expectedDocuments = await readDerivedDocuments();

  await syncReply(context, REPLY_KEY);
  await syncStoreInbox(context, 'store0');
  await syncRequirement(context, 'requirement');

  expect(await readDerivedDocuments()).toEqual(expectedDocuments);
});
