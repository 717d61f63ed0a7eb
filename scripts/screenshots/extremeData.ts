import { writeSampleBills } from '@/dev/seed/billDocuments';
import { writeDocuments } from '@/dev/seed/writeDocuments';
import type { GoogleAccount } from '@/dev/testLogins';
import { OFFER_DISCOUNT_TEXT_MAX_LENGTH } from '@/domain/offers/offer';
import { PRODUCT_TITLE_MAX_LENGTH } from '@/domain/products/product';
import { STORE_NAME_MAX_LENGTH } from '@/domain/stores/store';
import { DISPLAY_NAME_MAX_LENGTH, LOCATION_LABEL_MAX_LENGTH } from '@/domain/users/user';
import { buildOffer } from '@/tests/support/builders/offer';
import { buildProduct } from '@/tests/support/builders/product';
import { buildReel } from '@/tests/support/builders/reel';
import { buildReply, buildRequirement } from '@/tests/support/builders/requirement';
import { buildStore } from '@/tests/support/builders/store';
import { buildUser } from '@/tests/support/builders/user';

import type { Preview } from './scenario';

/** Far from the sample city, so that other scenarios see none of this. */
const LOCATION = { lat: 8.5241, lng: 76.9366 };
const LARGE_PRICE = 98_765_432.1;
const LARGE_COUNT = 1_234_567;

function buildText(length: number): string {
  return ''.padEnd(length, 'Thiruvananthapuram Wholesale Hardware and Waterproofing ');
}

/**
 * Writes a user who owns one store and shops at another, with the longest allowed names, large
 * amounts and no photos. Each item's ID is `own` or `other`, after its store.
 */
export async function writeExtremeData({ firestore, createUser }: Preview): Promise<GoogleAccount> {
  const displayName = buildText(DISPLAY_NAME_MAX_LENGTH);
  const account = await createUser({
    displayName,
    storeId: 'own',
    followedStoreIds: ['other'],
    homeLat: LOCATION.lat,
    homeLng: LOCATION.lng,
    homeLabel: buildText(LOCATION_LABEL_MAX_LENGTH),
    radiusKm: 25,
  });
  const neighbor = await createUser({ storeId: 'other' });
  const sampleReel = await firestore.doc('reels/sampleReel1').get();
  const title = buildText(PRODUCT_TITLE_MAX_LENGTH);
  const sides = [
    { storeId: 'own', ownerId: account.id, shopperId: neighbor.id },
    { storeId: 'other', ownerId: neighbor.id, shopperId: account.id },
  ];

  for (const { storeId, ownerId, shopperId } of sides) {
    const item = { id: storeId, storeId, likeCount: LARGE_COUNT };
    const store = buildStore({
      id: storeId,
      ownerId,
      name: buildText(STORE_NAME_MAX_LENGTH),
      address: buildText(120),
      category: 'home_essentials',
      phone: '+442079460199',
      followerCount: LARGE_COUNT,
      ...LOCATION,
    });
    await writeDocuments(firestore, 'stores', [store]);
    await writeDocuments(firestore, 'products', [
      buildProduct({ ...item, title, price: LARGE_PRICE, availability: 'out' }),
    ]);
    await writeDocuments(firestore, 'offers', [
      buildOffer({ ...item, title, discountText: buildText(OFFER_DISCOUNT_TEXT_MAX_LENGTH) }),
    ]);
    await writeDocuments(firestore, 'reels', [
      buildReel({ ...item, videoUrl: sampleReel.get('videoUrl'), caption: buildText(200) }),
    ]);
    await writeDocuments(firestore, 'requirements', [
      buildRequirement({
        id: storeId,
        userId: shopperId,
        text: buildText(500),
        category: store.category,
        ...LOCATION,
      }),
    ]);
    await writeSampleBills(firestore, [
      {
        store,
        shopper: buildUser({ id: shopperId, displayName }),
        items: [{ name: title, qty: 2.125, unitPrice: LARGE_PRICE }],
        taxPercent: 18,
        issuedAt: Date.now(),
      },
    ]);
  }
  await writeDocuments(firestore, 'replies', [
    buildReply({ requirementId: 'other', storeId: 'other', price: LARGE_PRICE, message: title }),
  ]);
  return account;
}
