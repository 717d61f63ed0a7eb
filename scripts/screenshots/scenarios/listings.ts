import type { Page } from 'playwright-core';

import { writeDocuments } from '@/dev/seed/writeDocuments';
import { parseDocument } from '@/domain/documents/conversion';
import { buildFollow } from '@/domain/follows/follow';
import { productSchema } from '@/domain/products/product';
import { buildReaction } from '@/domain/reactions/reaction';

import type { Scenarios } from '../scenario';
import { setStoreDaytime } from '../setStoreDaytime';

const REMOTE_LOCATION = { homeLat: 14.5, homeLng: 76.2 };

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, distance);
}

const scenarios: Scenarios = {
  async browse({ page, openApp, navigateTo, waitForText, captureScreen }) {
    await setStoreDaytime(page);
    await openApp('/', 'shopper');
    await waitForText(/Ends in/);
    await page.getByRole('button', { name: 'Stride Sports', exact: true }).waitFor();
    await waitForText(/Indigo Loom · /);
    await captureScreen('discover');

    await clickButton(page, 'See all');
    await waitForText('Offers nearby');
    await captureScreen('offers');

    await navigateTo('/store/strideSports');
    await waitForText('Blue running shoes');
    await captureScreen('store');

    await scrollDown(page, 420);
    await captureScreen('store-products');

    await page.getByRole('radio', { name: /^Offers/ }).click();
    await captureScreen('store-offers');

    await navigateTo('/product/strideSportsProduct1');
    await waitForText('Cushioned road shoes');
    await captureScreen('product');

    await navigateTo('/offer/indigoLoomOffer1');
    await waitForText('Mention Shopstroll at Indigo Loom');
    await captureScreen('offer');

    await navigateTo('/offer/strideSportsOffer2');
    await waitForText('With any pair of shoes');
    await captureScreen('offer-expired');

    await navigateTo('/product/strideSportsProduct4');
    await waitForText('Breathable');
    await clickButton(page, 'Share');
    await waitForText('Share link');
    await captureScreen('share');
  },

  async ownLists({ page, openApp, navigateTo, waitForText, captureScreen, setOnline }) {
    await setStoreDaytime(page);
    await openApp('/following', 'shopper');
    await waitForText('Indigo Loom');
    await captureScreen('following');

    await navigateTo('/saved');
    await waitForText('Expired');
    await captureScreen('saved');

    await setOnline(false);
    await waitForText('Offline');
    await captureScreen('saved-offline');

    await navigateTo('/product/indigoLoomProduct1');
    await waitForText('back online');
    await captureScreen('product-offline');
  },

  async gallery({ page, firestore, createUser, openApp, waitForText, captureScreen }) {
    const { docs } = await firestore
      .collection('products')
      .where('storeId', '==', 'peakOutdoor')
      .get();
    const products = docs.flatMap((snapshot) => parseDocument(snapshot, productSchema) ?? []);
    const [firstProduct] = products;
    if (!firstProduct) throw new Error('The seed has no product with storeId peakOutdoor');
    const product = {
      ...firstProduct,
      id: 'galleryProduct',
      title: 'Complete monsoon trekking kit for two, with boots, tent, jackets and gloves',
      price: null,
      imageUrls: products.flatMap(({ imageUrls }) => imageUrls).slice(0, 5),
    };
    await writeDocuments(firestore, 'products', [product]);

    await openApp('/product/galleryProduct', await createUser());
    await clickButton(page, 'Like');
    await waitForText(/^1$/);
    await captureScreen('product-gallery');
    await firestore.doc('products/galleryProduct').delete();
  },

  async unavailable({ firestore, createUser, openApp, navigateTo, waitForText, captureScreen }) {
    const account = await createUser({ followedStoreIds: ['deleted'] });
    const saves = ['deleted', 'indigoLoomProduct1'].map((targetId) =>
      buildReaction(account.id, { kind: 'save', targetType: 'product', targetId }, Date.now()),
    );
    await writeDocuments(firestore, 'reactions', saves);
    await writeDocuments(firestore, 'follows', [buildFollow(account.id, 'deleted', Date.now())]);

    await openApp('/saved', account);
    await waitForText('No longer available');
    await captureScreen('saved-unavailable');

    await navigateTo('/following');
    await waitForText(/^Store$/);
    await captureScreen('following-unavailable');

    await navigateTo('/product/deleted');
    await waitForText('removed this product');
    await captureScreen('product-unavailable');
  },

  async empty({ page, createUser, openApp, navigateTo, waitForText, captureScreen }) {
    await openApp('/saved', await createUser(REMOTE_LOCATION));
    await waitForText('Nothing saved');
    await captureScreen('saved-empty');

    await navigateTo('/following');
    await waitForText('No stores followed');
    await captureScreen('following-empty');

    await navigateTo('/offers');
    await waitForText('No offers within');
    await captureScreen('offers-empty');

    await navigateTo('/store/peakOutdoor');
    await page.getByRole('radio', { name: /^Offers/ }).click();
    await waitForText('see its next one');
    await scrollDown(page, 420);
    await captureScreen('store-offers-empty');
  },

  async pending(preview) {
    const { page, openApp, navigateTo, waitForText, captureScreen } = preview;
    await openApp('/store/strideSports', await preview.createUser());
    await waitForText('Blue running shoes');

    await preview.failBackend(['functions']);
    await clickButton(page, 'Follow');
    await waitForText('reach Shopstroll');
    await captureScreen('follow-failed');

    await preview.restoreBackend();
    await preview.stallBackend();
    await navigateTo('/offers?category=fashion');
    await captureScreen('offers-loading');

    await navigateTo('/product/strideSportsProduct2');
    await captureScreen('product-loading');

    await waitForText('Try again');
    await captureScreen('product-error');
  },
};

export default scenarios;
