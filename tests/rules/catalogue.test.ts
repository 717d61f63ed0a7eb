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
import {
  OFFER_DETAILS_MAX_LENGTH,
  OFFER_DISCOUNT_TEXT_MAX_LENGTH,
  OFFER_TITLE_MAX_LENGTH,
} from '@/domain/offers/offer';
import {
  PRODUCT_DESCRIPTION_MAX_LENGTH,
  PRODUCT_MAX_IMAGE_COUNT,
  PRODUCT_TITLE_MAX_LENGTH,
} from '@/domain/products/product';
import { MAX_SEARCH_KEY_COUNT } from '@/domain/products/searchKeys';
import { buildOffer } from '@/tests/support/builders/offer';
import { buildProduct } from '@/tests/support/builders/product';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

const { getUserFirestore, getSignedOutFirestore, seedDocuments } = setUpRulesEnvironment();

const buildText = (length: number) => 'a'.repeat(length);
const buildUrls = (count: number) => Array.from({ length: count }, () => 'photo.jpg');
const buildKeys = (count: number) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`key${index}`, true]));

/** Collection, field, limit, and a builder of a value of a given size. */
const LIMITS: [string, string, number, (size: number) => unknown][] = [
  ['products', 'title', PRODUCT_TITLE_MAX_LENGTH, buildText],
  ['products', 'description', PRODUCT_DESCRIPTION_MAX_LENGTH, buildText],
  ['products', 'price', MAX_AMOUNT, Number],
  ['products', 'imageUrls', PRODUCT_MAX_IMAGE_COUNT, buildUrls],
  ['products', 'searchKeys', MAX_SEARCH_KEY_COUNT, buildKeys],
  ['offers', 'title', OFFER_TITLE_MAX_LENGTH, buildText],
  ['offers', 'details', OFFER_DETAILS_MAX_LENGTH, buildText],
  ['offers', 'discountText', OFFER_DISCOUNT_TEXT_MAX_LENGTH, buildText],
];

function updateAs(userId: string, collectionName: string, fields: object): Promise<void> {
  const reference = doc(getUserFirestore(userId), collectionName, 'item');
  return updateDoc(reference, { updatedAt: serverTimestamp(), ...fields });
}

beforeEach(() =>
  seedDocuments({
    'users/owner': buildUser({ storeId: 'store' }),
    'users/rival': buildUser({ storeId: 'rivalStore' }),
    'users/shopper': buildUser(),
    'stores/store': buildStore(),
    'products/item': buildProduct(),
    'offers/item': buildOffer(),
    'mediaFiles/item': { userId: 'owner' },
  }),
);

describe.each([
  ['products', buildProduct],
  ['offers', buildOffer],
] as const)('%s', (collectionName, buildItem) => {
  const getReference = (userId: string) => doc(getUserFirestore(userId), collectionName, 'item');
  const listAs = (userId: string) =>
    getDocs(
      query(collection(getUserFirestore(userId), collectionName), where('storeId', '==', 'store')),
    );
  const createAs = (userId: string, fields: object = {}) =>
    setDoc(doc(getUserFirestore(userId), collectionName, 'added'), {
      ...convertToDocumentData(buildItem()),
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
      ...fields,
    });
  const hideStore = () => seedDocuments({ 'stores/store': buildStore({ status: 'hidden' }) });
  const hideItem = () =>
    seedDocuments({ [`${collectionName}/item`]: buildItem({ moderationStatus: 'hidden' }) });

  it('lets a shopper get one', () => expectAllowed(getDoc(getReference('shopper'))));

  it('denies a signed-out get', () =>
    expectDenied(getDoc(doc(getSignedOutFirestore(), collectionName, 'item'))));

  it.each([
    ['its store is hidden', hideStore],
    ['a moderator hid it', hideItem],
  ])('denies a shopper’s get when %s', async (_cause, hide) => {
    await hide();

    await expectDenied(getDoc(getReference('shopper')));
  });

  it('lets the owner get one that a moderator hid', async () => {
    await hideItem();

    await expectAllowed(getDoc(getReference('owner')));
  });

  it('lets the owner list them while the store is hidden', async () => {
    await hideStore();

    await expectAllowed(listAs('owner'));
  });

  it('lets the owner create one', () => expectAllowed(createAs('owner')));

  it('lets the owner delete one', () => expectAllowed(deleteDoc(getReference('owner'))));

  describe.each(['shopper', 'rival'])('denies a %s', (userId) => {
    it('a list', () => expectDenied(listAs(userId)));
    it('a create', () => expectDenied(createAs(userId)));
    it('an update', () => expectDenied(updateAs(userId, collectionName, { title: 'Changed' })));
    it('a delete', () => expectDenied(deleteDoc(getReference(userId))));
  });

  it('denies another owner moving one into their store', () =>
    expectDenied(updateAs('rival', collectionName, { storeId: 'rivalStore' })));

  describe.each([
    { likeCount: 5 },
    { moderationStatus: 'hidden' },
    { moderationReason: 'spam' },
    { storeId: 'rivalStore' },
    { createdAt: new Date(0) },
    { updatedAt: new Date(0) },
    { title: ' ' },
    { isFeatured: true },
  ])('denies the owner %j', (fields) => {
    it('in a create', () => expectDenied(createAs('owner', fields)));
    it('in an update', () => expectDenied(updateAs('owner', collectionName, fields)));
  });
});

describe.each(LIMITS)('%s.%s', (collectionName, fieldName, limit, buildValue) => {
  it('is allowed at its limit', () =>
    expectAllowed(updateAs('owner', collectionName, { [fieldName]: buildValue(limit) })));

  it('is denied past its limit', () =>
    expectDenied(updateAs('owner', collectionName, { [fieldName]: buildValue(limit + 1) })));
});

it.each([
  ['products', { price: -1 }],
  ['products', { price: '5' }],
  ['products', { availability: 'soon' }],
  ['products', { searchKeys: { tea: 'text' } }],
  ['offers', { endsAt: new Date(0) }],
])('denies %s the value %j', (collectionName, fields) =>
  expectDenied(updateAs('owner', collectionName, fields)),
);

describe('mediaFiles denies even the uploader', () => {
  const getFiles = () => collection(getUserFirestore('owner'), 'mediaFiles');

  it('a get', () => expectDenied(getDoc(doc(getFiles(), 'item'))));
  it('a list', () => expectDenied(getDocs(query(getFiles(), where('userId', '==', 'owner')))));
  it('a create', () => expectDenied(setDoc(doc(getFiles(), 'added'), { userId: 'owner' })));
  it('an update', () => expectDenied(updateDoc(doc(getFiles(), 'item'), { expiresAt: null })));
  it('a delete', () => expectDenied(deleteDoc(doc(getFiles(), 'item'))));
});
