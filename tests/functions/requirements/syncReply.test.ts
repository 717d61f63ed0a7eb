import { syncReply } from '@/functions/src/requirements/syncReply';
import { syncRequirement } from '@/functions/src/requirements/syncRequirement';
import { syncStoreInbox } from '@/functions/src/requirements/syncStoreInbox';

import {
  changeRequirement,
  context,
  firestore,
  postRequirement,
  readDerivedDocuments,
  readRequirement,
  REPLY_KEY,
  resetFixture,
  sendReply,
  writeStores,
} from './fixture';

beforeEach(resetFixture);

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
