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

import { buildBill } from '@/tests/support/builders/bill';
import { buildUser } from '@/tests/support/builders/user';
import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

const { getUserFirestore, getSignedOutFirestore, seedDocuments } = setUpRulesEnvironment();

const SHOPPER_FIELDS = { userId: 'shopper' };
const STORE_FIELDS = { storeId: 'store' };

function getDocument(callerId: string, path: string) {
  return getDoc(doc(getUserFirestore(callerId), path));
}

function listDocuments(callerId: string, name: string, field: string, value: string | null) {
  return getDocs(query(collection(getUserFirestore(callerId), name), where(field, '==', value)));
}

beforeEach(() =>
  seedDocuments({
    'users/shopper': buildUser(),
    'users/stranger': buildUser(),
    'users/owner': buildUser(STORE_FIELDS),
    'users/otherOwner': buildUser({ storeId: 'other' }),
    'bills/existing': buildBill(),
    'bills/withoutStore': buildBill({ storeId: null }),
    'bills/withoutShopper': buildBill({ userId: null, status: 'rejected' }),
    'spendingSummaries/existing': SHOPPER_FIELDS,
    'insights/existing': SHOPPER_FIELDS,
    'salesSummaries/existing': STORE_FIELDS,
    'billCounters/existing': STORE_FIELDS,
    'billCodes/existing': SHOPPER_FIELDS,
  }),
);

describe.each([
  ['bills', 'shopper', 'userId', 'shopper'],
  ['bills', 'owner', 'storeId', 'store'],
  ['spendingSummaries', 'shopper', 'userId', 'shopper'],
  ['insights', 'shopper', 'userId', 'shopper'],
  ['salesSummaries', 'owner', 'storeId', 'store'],
])('%s of the %s', (name, callerId, field, value) => {
  it('allows them to get one', async () => {
    await expectAllowed(getDocument(callerId, `${name}/existing`));
  });

  it('allows them to list their own', async () => {
    await expectAllowed(listDocuments(callerId, name, field, value));
  });

  it('denies them an unfiltered list', async () => {
    await expectDenied(getDocs(collection(getUserFirestore(callerId), name)));
  });

  it.each(['stranger', 'otherOwner'])('denies a get to %s', async (thirdUserId) => {
    await expectDenied(getDocument(thirdUserId, `${name}/existing`));
  });

  it.each(['stranger', 'otherOwner'])('denies a list to %s', async (thirdUserId) => {
    await expectDenied(listDocuments(thirdUserId, name, field, value));
  });

  it('denies a signed-out caller', async () => {
    await expectDenied(getDoc(doc(getSignedOutFirestore(), name, 'existing')));
  });

  it('denies them a create', async () => {
    await expectDenied(setDoc(doc(getUserFirestore(callerId), name, 'new'), { [field]: value }));
  });

  it('denies them an update', async () => {
    await expectDenied(updateDoc(doc(getUserFirestore(callerId), name, 'existing'), { total: 0 }));
  });

  it('denies them a delete', async () => {
    await expectDenied(deleteDoc(doc(getUserFirestore(callerId), name, 'existing')));
  });
});

describe('a bill with one party left', () => {
  it.each([
    ['shopper', 'bills/withoutStore'],
    ['owner', 'bills/withoutShopper'],
  ])('allows the %s to get %s', async (callerId, path) => {
    await expectAllowed(getDocument(callerId, path));
  });

  it('denies the shopper a bill that they have rejected', async () => {
    await expectDenied(getDocument('shopper', 'bills/withoutShopper'));
  });

  it('denies a user without a store the bills without a store', async () => {
    await expectDenied(listDocuments('stranger', 'bills', 'storeId', null));
  });

  it('denies a signed-out caller a bill without a shopper', async () => {
    await expectDenied(getDoc(doc(getSignedOutFirestore(), 'bills/withoutShopper')));
  });
});

describe.each([
  ['billCodes', 'shopper'],
  ['billCounters', 'owner'],
])('%s', (name, callerId) => {
  it(`denies the ${callerId} a get`, async () => {
    await expectDenied(getDocument(callerId, `${name}/existing`));
  });

  it(`denies the ${callerId} a write`, async () => {
    await expectDenied(setDoc(doc(getUserFirestore(callerId), name, 'existing'), {}));
  });
});
