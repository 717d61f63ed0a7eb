import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildFollow } from '@/domain/follows/follow';
import { buildStoreListing } from '@/domain/listings/buildListing';
import { buildReaction } from '@/domain/reactions/reaction';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

const { getUserFirestore, getSignedOutFirestore, seedDocuments } = setUpRulesEnvironment();

const listing = buildStoreListing(buildStore());
const follow = buildFollow('owner', 'store', 0);
const reaction = buildReaction(
  'owner',
  { kind: 'save', targetType: 'store', targetId: 'store' },
  0,
);

beforeEach(() =>
  seedDocuments({
    'users/owner': buildUser({ id: 'owner', storeId: 'store' }),
    'users/stranger': buildUser({ id: 'stranger' }),
    'stores/store': buildStore(),
    [`listings/${listing.id}`]: listing,
    [`follows/${follow.id}`]: follow,
    [`reactions/${reaction.id}`]: reaction,
  }),
);

describe('listings', () => {
  it('allows a signed-in user to get one', async () => {
    await expectAllowed(getDoc(doc(getUserFirestore('stranger'), 'listings', listing.id)));
  });

  it('allows a signed-in user to list them', async () => {
    await expectAllowed(getDocs(collection(getUserFirestore('stranger'), 'listings')));
  });

  it('denies a signed-out user a get', async () => {
    await expectDenied(getDoc(doc(getSignedOutFirestore(), 'listings', listing.id)));
  });

  it('denies a signed-out user a list', async () => {
    await expectDenied(getDocs(collection(getSignedOutFirestore(), 'listings')));
  });
});

describe.each([
  ['follows', follow.id],
  ['reactions', reaction.id],
])('%s', (collectionName, id) => {
  function listOwnerDocuments(firestore: Firestore): Promise<unknown> {
    return getDocs(query(collection(firestore, collectionName), where('userId', '==', 'owner')));
  }

  it('allows their user to get one', async () => {
    await expectAllowed(getDoc(doc(getUserFirestore('owner'), collectionName, id)));
  });

  it('allows their user to list them', async () => {
    await expectAllowed(listOwnerDocuments(getUserFirestore('owner')));
  });

  it('denies another user a get', async () => {
    await expectDenied(getDoc(doc(getUserFirestore('stranger'), collectionName, id)));
  });

  it('denies another user a list', async () => {
    await expectDenied(listOwnerDocuments(getUserFirestore('stranger')));
  });

  it('denies a signed-out user a list', async () => {
    await expectDenied(listOwnerDocuments(getSignedOutFirestore()));
  });

  it("denies a store's owner a list of every user's", async () => {
    await expectDenied(getDocs(collection(getUserFirestore('owner'), collectionName)));
  });
});

describe.each([
  ['listings', listing],
  ['follows', follow],
  ['reactions', reaction],
])('a write to %s by the user it belongs to', (collectionName, document) => {
  it('is denied as a create', async () => {
    await expectDenied(setDoc(doc(getUserFirestore('owner'), collectionName, 'new'), document));
  });

  it('is denied as an update', async () => {
    const reference = doc(getUserFirestore('owner'), collectionName, document.id);

    await expectDenied(updateDoc(reference, { createdAt: new Date() }));
  });

  it('is denied as a delete', async () => {
    await expectDenied(deleteDoc(doc(getUserFirestore('owner'), collectionName, document.id)));
  });
});
