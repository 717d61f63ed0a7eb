import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { convertToDocumentData } from '@/domain/documents/conversion';
import { RADIUS_OPTIONS_KM } from '@/domain/geo/searchArea';
import { DISPLAY_NAME_MAX_LENGTH, LOCATION_LABEL_MAX_LENGTH } from '@/domain/users/user';
import { buildUser } from '@/tests/support/builders/user';
import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

const { getUserFirestore, getSignedOutFirestore, seedDocuments } = setUpRulesEnvironment();

function getProfileReference(callerId: string) {
  return doc(getUserFirestore(callerId), 'users/asha');
}

beforeEach(() => seedDocuments({ 'users/asha': buildUser(), 'users/ben': buildUser() }));

describe('get', () => {
  it('allows a user to read their own profile', async () => {
    await expectAllowed(getDoc(getProfileReference('asha')));
  });

  it('allows a new user to find that they have no profile', async () => {
    await expectAllowed(getDoc(doc(getUserFirestore('newcomer'), 'users/newcomer')));
  });

  it('denies another user', async () => {
    await expectDenied(getDoc(getProfileReference('ben')));
  });

  it('denies a signed-out caller', async () => {
    await expectDenied(getDoc(doc(getSignedOutFirestore(), 'users/asha')));
  });
});

describe('list', () => {
  it('denies a signed-in user', async () => {
    await expectDenied(getDocs(collection(getUserFirestore('asha'), 'users')));
  });
});

describe('create', () => {
  it('denies a user creating their own profile', async () => {
    const reference = doc(getUserFirestore('newcomer'), 'users/newcomer');

    await expectDenied(setDoc(reference, convertToDocumentData(buildUser())));
  });
});

describe('update', () => {
  it.each([
    ['the longest display name', { displayName: 'a'.repeat(DISPLAY_NAME_MAX_LENGTH) }],
    ['the longest location label', { homeLabel: 'a'.repeat(LOCATION_LABEL_MAX_LENGTH) }],
    ['the largest coordinates', { locationMode: 'manual', homeLat: 90, homeLng: 180 }],
    ['the smallest coordinates', { locationMode: 'manual', homeLat: -90, homeLng: -180 }],
    ['device location', { locationMode: 'device' }],
  ])('allows %s', async (_description, changes) => {
    await expectAllowed(updateDoc(getProfileReference('asha'), changes));
  });

  it.each(RADIUS_OPTIONS_KM)('allows a radius of %d km', async (radiusKm) => {
    await expectAllowed(updateDoc(getProfileReference('asha'), { radiusKm }));
  });

  it.each([
    ['a blank display name', { displayName: '  ' }],
    ['a display name over the limit', { displayName: 'a'.repeat(DISPLAY_NAME_MAX_LENGTH + 1) }],
    ['a location label over the limit', { homeLabel: 'a'.repeat(LOCATION_LABEL_MAX_LENGTH + 1) }],
    ['a latitude out of range', { homeLat: 90.01 }],
    ['a longitude out of range', { homeLng: -180.01 }],
    ['a latitude that is a string', { homeLat: '12' }],
    ['a latitude that is NaN', { homeLat: NaN }],
    ['a radius that is not an option', { radiusKm: 7 }],
    ['an unknown location mode', { locationMode: 'satellite' }],
    ['an unknown field', { nickname: 'Ash' }],
  ])('denies %s', async (_description, changes) => {
    await expectDenied(updateDoc(getProfileReference('asha'), changes));
  });

  it.each([
    ['billCode', 'AAAAAA'],
    ['storeId', 'store'],
    ['followedStoreIds', ['store']],
    ['blockedStoreIds', ['store']],
    ['reportedContentIds', ['store_store']],
    ['isDeleting', true],
    ['createdAt', new Date(0)],
  ])('denies a change to the server-written field %s', async (fieldName, value) => {
    await expectDenied(updateDoc(getProfileReference('asha'), { [fieldName]: value }));
  });

  it('denies another user', async () => {
    await expectDenied(updateDoc(getProfileReference('ben'), { displayName: 'Ben' }));
  });

  it('denies a user whose account is being deleted', async () => {
    await seedDocuments({ 'users/asha': buildUser({ isDeleting: true }) });

    await expectDenied(updateDoc(getProfileReference('asha'), { displayName: 'Asha' }));
  });
});

describe('delete', () => {
  it('denies a user deleting their own profile', async () => {
    await expectDenied(deleteDoc(getProfileReference('asha')));
  });
});
