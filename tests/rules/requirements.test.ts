import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { convertToDocumentData } from '@/domain/documents/conversion';
import {
  buildInboxEntry,
  buildReplyNotification,
  buildRequirement,
} from '@/tests/support/builders/requirement';
import { buildUser } from '@/tests/support/builders/user';
import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

const { getUserFirestore, getSignedOutFirestore, seedDocuments } = setUpRulesEnvironment();

const DOCUMENTS = {
  requirements: buildRequirement(),
  inboxEntries: buildInboxEntry(),
  notifications: buildReplyNotification(),
  requirementQuotas: { id: 'shopper', userId: 'shopper', requirementIds: ['requirement'] },
};
type CollectionName = keyof typeof DOCUMENTS;

function getReference(callerId: string, collectionName: CollectionName) {
  return doc(getUserFirestore(callerId), collectionName, DOCUMENTS[collectionName].id);
}

function listDocuments(callerId: string, collectionName: CollectionName) {
  const filter =
    collectionName === 'inboxEntries'
      ? where('storeId', '==', 'store')
      : where('userId', '==', 'shopper');
  return getDocs(query(collection(getUserFirestore(callerId), collectionName), filter));
}

beforeEach(() =>
  seedDocuments({
    'users/shopper': buildUser(),
    'users/owner': buildUser({ storeId: 'store' }),
    'users/competitor': buildUser({ storeId: 'otherStore' }),
    ...Object.fromEntries(
      Object.entries(DOCUMENTS).map(([name, data]) => [`${name}/${data.id}`, data]),
    ),
  }),
);

describe.each([
  { name: 'requirements', readerId: 'shopper', otherIds: ['owner'] },
  { name: 'inboxEntries', readerId: 'owner', otherIds: ['shopper', 'competitor'] },
  { name: 'notifications', readerId: 'shopper', otherIds: ['owner'] },
] as const)('$name', ({ name, readerId, otherIds }) => {
  it(`allows the ${readerId} to get`, async () => {
    await expectAllowed(getDoc(getReference(readerId, name)));
  });

  it(`allows the ${readerId} to list their own`, async () => {
    await expectAllowed(listDocuments(readerId, name));
  });

  it.each(otherIds)('denies the %s a get', async (callerId) => {
    await expectDenied(getDoc(getReference(callerId, name)));
  });

  it.each(otherIds)('denies the %s a list', async (callerId) => {
    await expectDenied(listDocuments(callerId, name));
  });

  it('denies a signed-out caller a get', async () => {
    await expectDenied(getDoc(doc(getSignedOutFirestore(), name, DOCUMENTS[name].id)));
  });

  it('denies an unfiltered list', async () => {
    await expectDenied(getDocs(collection(getUserFirestore(readerId), name)));
  });

  it(`denies the ${readerId} a create`, async () => {
    const reference = doc(getUserFirestore(readerId), name, 'newDocument');

    await expectDenied(setDoc(reference, convertToDocumentData(DOCUMENTS[name])));
  });

  it(`denies the ${readerId} a delete`, async () => {
    await expectDenied(deleteDoc(getReference(readerId, name)));
  });
});

describe('updating a requirement', () => {
  it.each([
    { text: 'Another text for the stores' },
    { status: 'closed' },
    { replyCount: 5 },
    { moderationStatus: 'hidden' },
  ])('denies the author %j', async (changes) => {
    await expectDenied(updateDoc(getReference('shopper', 'requirements'), changes));
  });
});

describe('updating an inbox entry', () => {
  it('allows the owner to dismiss it', async () => {
    await expectAllowed(updateDoc(getReference('owner', 'inboxEntries'), { isDismissed: true }));
  });

  it.each([
    { isDismissed: 'yes' },
    { isReplied: true },
    { isActive: false },
    { storeId: 'otherStore' },
  ])('denies the owner %j', async (changes) => {
    await expectDenied(updateDoc(getReference('owner', 'inboxEntries'), changes));
  });

  it.each(['shopper', 'competitor'])('denies a %s', async (callerId) => {
    await expectDenied(updateDoc(getReference(callerId, 'inboxEntries'), { isDismissed: true }));
  });
});

describe('updating a notification', () => {
  it('allows its user to mark it read', async () => {
    await expectAllowed(updateDoc(getReference('shopper', 'notifications'), { isRead: true }));
  });

  it.each([{ isRead: 'yes' }, { isRead: true, userId: 'owner' }])(
    'denies its user %j',
    async (changes) => {
      await expectDenied(updateDoc(getReference('shopper', 'notifications'), changes));
    },
  );

  it('denies another user', async () => {
    await expectDenied(updateDoc(getReference('owner', 'notifications'), { isRead: true }));
  });

  it('denies a user whose account is being deleted', async () => {
    await seedDocuments({ 'users/shopper': buildUser({ isDeleting: true }) });

    await expectDenied(updateDoc(getReference('shopper', 'notifications'), { isRead: true }));
  });
});

describe('requirementQuotas', () => {
  it('denies its user a get', async () => {
    await expectDenied(getDoc(getReference('shopper', 'requirementQuotas')));
  });

  it('denies its user a list', async () => {
    await expectDenied(listDocuments('shopper', 'requirementQuotas'));
  });

  it('denies a user a create', async () => {
    const reference = doc(getUserFirestore('owner'), 'requirementQuotas/owner');

    await expectDenied(setDoc(reference, { userId: 'owner', requirementIds: [] }));
  });

  it('denies its user an update', async () => {
    const reference = getReference('shopper', 'requirementQuotas');

    await expectDenied(updateDoc(reference, { requirementIds: [] }));
  });

  it('denies its user a delete', async () => {
    await expectDenied(deleteDoc(getReference('shopper', 'requirementQuotas')));
  });
});
