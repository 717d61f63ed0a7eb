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

import { convertToDocumentData } from '@/domain/documents/conversion';
import { URL_MAX_LENGTH } from '@/domain/documents/fields';
import { getGeohash } from '@/domain/geo/coordinates';
import { CATEGORIES } from '@/domain/stores/category';
import {
  STORE_ADDRESS_MAX_LENGTH,
  STORE_DESCRIPTION_MAX_LENGTH,
  STORE_HOURS_MAX_LENGTH,
  STORE_NAME_MAX_LENGTH,
  STORE_NAME_MIN_LENGTH,
  TIME_ZONE_MAX_LENGTH,
} from '@/domain/stores/store';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

const { getUserFirestore, getSignedOutFirestore, seedDocuments } = setUpRulesEnvironment();

const MAX_LENGTHS = Object.entries({
  name: STORE_NAME_MAX_LENGTH,
  description: STORE_DESCRIPTION_MAX_LENGTH,
  address: STORE_ADDRESS_MAX_LENGTH,
  hours: STORE_HOURS_MAX_LENGTH,
  timeZone: TIME_ZONE_MAX_LENGTH,
  coverUrl: URL_MAX_LENGTH,
});

const HIDDEN_STORES = [
  ['its owner', buildStore({ status: 'hidden' })],
  ['a moderator', buildStore({ moderationStatus: 'hidden', moderationReason: 'spam' })],
] as const;

function getStoreReference(callerId: string) {
  return doc(getUserFirestore(callerId), 'stores/store');
}

function queryVisibleStores(firestore: Firestore) {
  return query(
    collection(firestore, 'stores'),
    where('status', '==', 'active'),
    where('moderationStatus', '==', 'visible'),
  );
}

beforeEach(() =>
  seedDocuments({
    'users/owner': buildUser({ storeId: 'store' }),
    'users/competitor': buildUser({ storeId: 'otherStore' }),
    'users/shopper': buildUser(),
    'stores/store': buildStore({ ownerId: 'owner' }),
  }),
);

describe('get', () => {
  it('allows a shopper to read a visible store', async () => {
    await expectAllowed(getDoc(getStoreReference('shopper')));
  });

  it.each(HIDDEN_STORES)('allows the owner to read a store hidden by %s', async (_actor, store) => {
    await seedDocuments({ 'stores/store': store });

    await expectAllowed(getDoc(getStoreReference('owner')));
  });

  it.each(HIDDEN_STORES)('denies a shopper a store hidden by %s', async (_actor, store) => {
    await seedDocuments({ 'stores/store': store });

    await expectDenied(getDoc(getStoreReference('shopper')));
  });

  it('denies a signed-out caller', async () => {
    await expectDenied(getDoc(doc(getSignedOutFirestore(), 'stores/store')));
  });
});

describe('list', () => {
  it('allows a query for visible stores', async () => {
    await expectAllowed(getDocs(queryVisibleStores(getUserFirestore('shopper'))));
  });

  it.each([
    ['status', 'active'],
    ['moderationStatus', 'visible'],
  ])('denies a query that filters only on %s', async (fieldName, value) => {
    const stores = collection(getUserFirestore('shopper'), 'stores');

    await expectDenied(getDocs(query(stores, where(fieldName, '==', value))));
  });

  it('denies a signed-out caller', async () => {
    await expectDenied(getDocs(queryVisibleStores(getSignedOutFirestore())));
  });
});

describe('create', () => {
  it('denies a user creating their own store', async () => {
    const reference = doc(getUserFirestore('shopper'), 'stores/newStore');
    const store = buildStore({ ownerId: 'shopper' });

    await expectDenied(setDoc(reference, convertToDocumentData(store)));
  });
});

describe('update', () => {
  it.each([
    ['the shortest name', { name: 'a'.repeat(STORE_NAME_MIN_LENGTH) }],
    ['a move', { lat: -90, lng: 180, geohash: getGeohash({ lat: -90, lng: 180 }) }],
    ['an E.164 phone number', { phone: '+919876543210' }],
    ['hiding the store', { status: 'hidden' }],
  ])('allows %s', async (_description, changes) => {
    await expectAllowed(updateDoc(getStoreReference('owner'), changes));
  });

  it.each(CATEGORIES)('allows the category %s', async (category) => {
    await expectAllowed(updateDoc(getStoreReference('owner'), { category }));
  });

  it.each(MAX_LENGTHS)('allows %s at its limit of %d characters', async (fieldName, maxLength) => {
    const changes = { [fieldName]: 'a'.repeat(maxLength) };

    await expectAllowed(updateDoc(getStoreReference('owner'), changes));
  });

  it.each(MAX_LENGTHS)(
    'denies %s over its limit of %d characters',
    async (fieldName, maxLength) => {
      const changes = { [fieldName]: 'a'.repeat(maxLength + 1) };

      await expectDenied(updateDoc(getStoreReference('owner'), changes));
    },
  );

  it.each([
    ['a name under the minimum length', { name: 'a'.repeat(STORE_NAME_MIN_LENGTH - 1) }],
    ['a blank name', { name: '    ' }],
    ['a name that is a number', { name: 42 }],
    ['an unknown category', { category: 'toys' }],
    ['a latitude out of range', { lat: 90.01 }],
    ['a longitude out of range', { lng: -180.01 }],
    ['a malformed geohash', { geohash: 'nowhere' }],
    ['a phone number without a country code', { phone: '98765 43210' }],
    ['a malformed currency', { currency: 'rupees' }],
    ['an unknown status', { status: 'featured' }],
    ['an unknown field', { isVerified: true }],
  ])('denies %s', async (_description, changes) => {
    await expectDenied(updateDoc(getStoreReference('owner'), changes));
  });

  it.each([
    ['ownerId', 'shopper'],
    ['followerCount', 1000],
    ['moderationStatus', 'hidden'],
    ['moderationReason', 'other'],
    ['createdAt', new Date(0)],
  ])('denies a change to the server-written field %s', async (fieldName, value) => {
    await expectDenied(updateDoc(getStoreReference('owner'), { [fieldName]: value }));
  });

  it.each(['shopper', 'competitor'])('denies a %s', async (callerId) => {
    await expectDenied(updateDoc(getStoreReference(callerId), { name: 'Renamed' }));
  });

  it('denies an owner whose account is being deleted', async () => {
    await seedDocuments({ 'users/owner': buildUser({ storeId: 'store', isDeleting: true }) });

    await expectDenied(updateDoc(getStoreReference('owner'), { name: 'Renamed' }));
  });
});

describe('delete', () => {
  it('denies the owner', async () => {
    await expectDenied(deleteDoc(getStoreReference('owner')));
  });
});
