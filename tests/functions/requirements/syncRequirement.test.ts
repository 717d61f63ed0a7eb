import { BATCH_SIZE } from '@/functions/src/platform/processInBatches';
import { syncRequirement } from '@/functions/src/requirements/syncRequirement';

import {
  changeRequirement,
  changeStore,
  context,
  firestore,
  OUTSIDE_RADIUS,
  postRequirement,
  readCollection,
  readDerivedDocuments,
  readRequirement,
  resetFixture,
  sendReply,
  writeStores,
} from './fixture';

beforeEach(resetFixture);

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
  await changeStore(OUTSIDE_RADIUS);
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
