import { deleteAccount } from '@/api/account/deleteAccount';
import { generateDocumentId } from '@/api/core/writes';
import { getAdminAuth, getAdminFirestore } from '@/tests/support/adminSdk';
import { buildReply, buildRequirement } from '@/tests/support/builders/requirement';
import { writeDocument } from '@/tests/support/documents';
import { createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

const TRIGGER_COLLECTIONS = ['listings', 'inboxEntries', 'replies', 'notifications'];

it('deletes an owner after one call, while the triggers of their reply are running', async () => {
  const firestore = getAdminFirestore();
  const { userId: uid, backend, location, store } = await createTestStoreOwner();
  const { userId } = await createTestUser({ location });
  const id = generateDocumentId(backend);
  await writeDocument(firestore, 'requirements', buildRequirement({ id, userId, ...location }));
  await writeDocument(firestore, 'replies', buildReply({ requirementId: id, storeId: store.id }));

  await deleteAccount(backend);

  await waitUntil(async () => expect((await getAdminAuth().getUsers([{ uid }])).users).toEqual([]));
  await waitUntil(async () => {
    for (const name of TRIGGER_COLLECTIONS) {
      const { docs } = await firestore.collection(name).where('storeId', '==', store.id).get();
      expect(docs.map(({ ref }) => ref.path)).toEqual([]);
    }
    const requirement = await firestore.doc(`requirements/${id}`).get();
    expect(requirement.data()).toMatchObject({
      status: 'open',
      replyCount: 0,
      reachedStoreCount: 0,
    });
  });
});
