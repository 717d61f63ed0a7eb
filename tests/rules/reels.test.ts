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
import { type Reel, REEL_CAPTION_MAX_LENGTH } from '@/domain/reels/reel';
import { buildReel } from '@/tests/support/builders/reel';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';
import {
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

const { getUserFirestore, getSignedOutFirestore, seedDocuments } = setUpRulesEnvironment();

const REMOVAL = { status: 'removed', videoUrl: null, thumbUrl: null };

const buildUnconfirmedReel = (status: Reel['status']) => buildReel({ status, videoUrl: null });
const getReference = (userId: string, id: string) => doc(getUserFirestore(userId), 'reels', id);
const listAs = (userId: string) =>
  getDocs(query(collection(getUserFirestore(userId), 'reels'), where('storeId', '==', 'store')));
const updateAs = (userId: string, id: string, fields: object) =>
  updateDoc(getReference(userId, id), { updatedAt: serverTimestamp(), ...fields });
const createAs = (userId: string, fields: object = {}) =>
  setDoc(getReference(userId, 'added'), {
    ...convertToDocumentData(buildUnconfirmedReel('processing')),
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...fields,
  });

beforeEach(() =>
  seedDocuments({
    'users/owner': buildUser({ storeId: 'store' }),
    'users/rival': buildUser({ storeId: 'rivalStore' }),
    'users/shopper': buildUser(),
    'stores/store': buildStore(),
    'reels/live': buildReel(),
    'reels/hidden': buildReel({ moderationStatus: 'hidden', moderationReason: 'spam' }),
    'reels/processing': buildUnconfirmedReel('processing'),
    'reels/failed': buildUnconfirmedReel('failed'),
    'reels/removed': buildUnconfirmedReel('removed'),
  }),
);

describe('reading', () => {
  it('lets a shopper get a live reel', () =>
    expectAllowed(getDoc(getReference('shopper', 'live'))));

  it.each(['hidden', 'processing', 'failed', 'removed'])('denies a shopper a %s reel', (id) =>
    expectDenied(getDoc(getReference('shopper', id))),
  );

  it('denies a shopper a hidden store’s reel', async () => {
    await seedDocuments({ 'stores/store': buildStore({ status: 'hidden' }) });

    await expectDenied(getDoc(getReference('shopper', 'live')));
  });

  it('denies a signed-out get', () =>
    expectDenied(getDoc(doc(getSignedOutFirestore(), 'reels/live'))));

  it('lets the owner list every reel', () => expectAllowed(listAs('owner')));

  it('denies another owner the list', () => expectDenied(listAs('rival')));
});

describe('creating', () => {
  it.each([{ caption: 'a'.repeat(REEL_CAPTION_MAX_LENGTH) }, { linkedListingId: 'offer_abc' }])(
    'lets the owner create a processing reel with %j',
    (fields) => expectAllowed(createAs('owner', fields)),
  );

  it.each(['rival', 'shopper'])('denies %s', (userId) => expectDenied(createAs(userId)));

  it.each([
    { status: 'live' },
    { videoUrl: 'video.mp4' },
    { likeCount: 1 },
    { caption: 'a'.repeat(REEL_CAPTION_MAX_LENGTH + 1) },
    { kind: 'story' },
    { linkedListingId: 'store_abc' },
    { failureReason: 'Free text' },
    { createdAt: new Date('2100-01-01') },
    { isPromoted: true },
  ])('denies the owner %j', (fields) => expectDenied(createAs('owner', fields)));
});

describe('changing', () => {
  it.each([
    ['processing', { thumbUrl: 'thumbnail.jpg' }],
    ['processing', { status: 'failed', failureReason: 'upload_failed' }],
    ['failed', { status: 'processing', caption: 'Second try' }],
    ['live', REMOVAL],
    ['hidden', REMOVAL],
  ])('lets the owner update a %s reel with %j', (id, fields) =>
    expectAllowed(updateAs('owner', id, fields)),
  );

  it.each([
    ['processing', { status: 'live' }],
    ['processing', { videoUrl: 'video.mp4' }],
    ['processing', { likeCount: 5 }],
    ['processing', { storeId: 'rivalStore' }],
    ['live', { likeCount: 5 }],
    ['live', { videoUrl: 'other.mp4' }],
    ['live', { status: 'processing', videoUrl: null }],
    ['live', { status: 'removed' }],
    ['removed', { status: 'processing' }],
    ['hidden', { moderationStatus: 'visible' }],
    ['hidden', { ...REMOVAL, moderationStatus: 'visible' }],
  ])('denies the owner a %s reel with %j', (id, fields) =>
    expectDenied(updateAs('owner', id, fields)),
  );

  it('denies another owner a removal', () => expectDenied(updateAs('rival', 'live', REMOVAL)));

  it('denies the owner a delete', () => expectDenied(deleteDoc(getReference('owner', 'hidden'))));
});
