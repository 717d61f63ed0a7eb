import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { convertToDocumentData } from '@/domain/documents/conversion';
import { MAX_AMOUNT } from '@/domain/money/amount';
import { AVAILABILITIES } from '@/domain/products/availability';
import { REPLY_MESSAGE_MAX_LENGTH } from '@/domain/requirements/reply';
import { ACTIVE_STATUSES } from '@/domain/requirements/requirement';
import { MINUTE_MS } from '@/domain/time/durations';
import {
  buildInboxEntry,
  buildReply,
  buildRequirement,
} from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

const { getUserFirestore, getSignedOutFirestore, seedDocuments } = setUpRulesEnvironment();

const REPLY_PATH = 'replies/requirement_store';
const REQUIREMENT_PATH = 'requirements/requirement';

const REFUSING_STATES = Object.entries<Record<string, object>>({
  'the requirement is closed': { [REQUIREMENT_PATH]: buildRequirement({ status: 'closed' }) },
  'the requirement is expired': { [REQUIREMENT_PATH]: buildRequirement({ status: 'expired' }) },
  'expiresAt has passed and the status is still open': {
    [REQUIREMENT_PATH]: buildRequirement({ expiresAt: Date.now() - MINUTE_MS }),
  },
  'the requirement is hidden': {
    [REQUIREMENT_PATH]: buildRequirement({ moderationStatus: 'hidden' }),
  },
  'the author has blocked the store': {
    'users/shopper': buildUser({ blockedStoreIds: ['store'] }),
  },
  'the owner has hidden the store': { 'stores/store': buildStore({ status: 'hidden' }) },
  'a moderator has hidden the store': {
    'stores/store': buildStore({ moderationStatus: 'hidden' }),
  },
  'the owner is being deleted': {
    'users/owner': buildUser({ storeId: 'store', isDeleting: true }),
  },
});

const INVALID_FIELDS = Object.entries({
  'a blank message': { message: '  ' },
  'a message over the limit': { message: 'a'.repeat(REPLY_MESSAGE_MAX_LENGTH + 1) },
  'a negative price': { price: -0.01 },
  'a price over the limit': { price: MAX_AMOUNT + 1 },
  'a price that is a string': { price: '850' },
  "a currency that is not the store's": { currency: 'USD' },
  'an unknown availability': { availability: 'soon' },
  'an unknown field': { isFeatured: true },
  "the client's createdAt": { createdAt: new Date(0) },
  "the client's updatedAt": { updatedAt: new Date(0) },
});

function sendReply(callerId: string, fields: object = {}, path = REPLY_PATH) {
  return setDoc(doc(getUserFirestore(callerId), path), {
    ...convertToDocumentData(buildReply()),
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...fields,
  });
}

function editReply(callerId: string, fields: object = { price: 800 }) {
  const reference = doc(getUserFirestore(callerId), REPLY_PATH);
  return updateDoc(reference, { updatedAt: serverTimestamp(), ...fields });
}

function listReplies(callerId: string, fieldName: string, value: string) {
  const replies = collection(getUserFirestore(callerId), 'replies');
  return getDocs(query(replies, where(fieldName, '==', value)));
}

beforeEach(() =>
  seedDocuments({
    'users/shopper': buildUser(),
    'users/owner': buildUser({ storeId: 'store' }),
    'users/competitor': buildUser({ storeId: 'otherStore' }),
    'stores/store': buildStore(),
    'stores/otherStore': buildStore({ ownerId: 'competitor' }),
    [REQUIREMENT_PATH]: buildRequirement(),
    'inboxEntries/requirement_store': buildInboxEntry(),
  }),
);

describe('create', () => {
  it.each(ACTIVE_STATUSES)('allows a reached store while the status is %s', async (status) => {
    await seedDocuments({ [REQUIREMENT_PATH]: buildRequirement({ status }) });

    await expectAllowed(sendReply('owner'));
  });

  it.each([
    { message: 'a'.repeat(REPLY_MESSAGE_MAX_LENGTH) },
    ...[null, 0, MAX_AMOUNT].map((price) => ({ price })),
    ...AVAILABILITIES.map((availability) => ({ availability })),
  ])('allows the boundary value at index %#', async (fields) => {
    await expectAllowed(sendReply('owner', fields));
  });

  it.each(REFUSING_STATES)('denies a reply when %s', async (_description, documents) => {
    await seedDocuments(documents);

    await expectDenied(sendReply('owner'));
  });

  it.each(INVALID_FIELDS)('denies %s', async (_description, fields) => {
    await expectDenied(sendReply('owner', fields));
  });

  it('denies a store that was not reached', async () => {
    const path = 'replies/requirement_otherStore';

    await expectDenied(sendReply('competitor', { storeId: 'otherStore' }, path));
  });

  it("denies a reply under the ID of another store's entry", async () => {
    await expectDenied(sendReply('competitor', { storeId: 'otherStore' }));
  });

  it.each(['shopper', 'competitor'])("denies a %s replying in the store's name", async (userId) => {
    await expectDenied(sendReply(userId));
  });
});

describe('with a stored reply', () => {
  beforeEach(() => seedDocuments({ [REPLY_PATH]: buildReply() }));

  describe('get', () => {
    it.each(['shopper', 'owner'])('allows the %s', async (userId) => {
      await expectAllowed(getDoc(doc(getUserFirestore(userId), REPLY_PATH)));
    });

    it('denies a competitor', async () => {
      await expectDenied(getDoc(doc(getUserFirestore('competitor'), REPLY_PATH)));
    });

    it('denies a signed-out caller', async () => {
      await expectDenied(getDoc(doc(getSignedOutFirestore(), REPLY_PATH)));
    });
  });

  describe('list', () => {
    it('allows the author the replies to their requirement', async () => {
      await expectAllowed(listReplies('shopper', 'requirementId', 'requirement'));
    });

    it("allows the owner their store's replies", async () => {
      await expectAllowed(listReplies('owner', 'storeId', 'store'));
    });

    it('denies a reached store the replies to the requirement', async () => {
      await expectDenied(listReplies('owner', 'requirementId', 'requirement'));
    });

    it("denies a competitor the store's replies", async () => {
      await expectDenied(listReplies('competitor', 'storeId', 'store'));
    });
  });

  describe('update', () => {
    it('allows the owner an edit', async () => {
      await expectAllowed(editReply('owner', { message: 'Two left', availability: 'limited' }));
    });

    it('denies a second reply', async () => {
      await expectDenied(sendReply('owner', { message: 'Another offer' }));
    });

    it.each(REFUSING_STATES)('denies an edit when %s', async (_description, documents) => {
      await seedDocuments(documents);

      await expectDenied(editReply('owner'));
    });

    it.each(INVALID_FIELDS)('denies %s', async (_description, fields) => {
      await expectDenied(editReply('owner', fields));
    });

    it('denies moving the reply to another requirement', async () => {
      await seedDocuments({ 'requirements/other': buildRequirement() });

      await expectDenied(editReply('owner', { requirementId: 'other' }));
    });

    it.each(['shopper', 'competitor'])('denies a %s', async (userId) => {
      await expectDenied(editReply(userId));
    });
  });

  describe('delete', () => {
    it.each(['shopper', 'owner'])('denies the %s', async (userId) => {
      await expectDenied(deleteDoc(doc(getUserFirestore(userId), REPLY_PATH)));
    });
  });
});
