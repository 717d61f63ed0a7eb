import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { OWNER_STORE_ID } from '@/dev/seed/city';
import { convertToDocumentData } from '@/domain/documents/conversion';
import { buildNewOffer } from '@/domain/offers/offer';
import { DAY_MS } from '@/domain/time/durations';

import { resolveProjectPath } from '../../paths';
import type { Preview, Scenarios } from '../scenario';

/** Returns the files of four of the seeded owner's product photos. */
async function listPhotoPaths({ firestore }: Preview): Promise<string[]> {
  const products = firestore.collection('products').where('storeId', '==', OWNER_STORE_ID);
  const { docs } = await products.limit(4).get();
  return docs.map((product) => resolveProjectPath(`dev/public${product.get('imageUrls')[0]}`));
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();
}

async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<Page['setInputFiles']>[1],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(files);
}

function chooseCsv(page: Page, buttonName: string, rows: string[]): Promise<void> {
  const buffer = Buffer.from(rows.join('\n'));
  return chooseFiles(page, buttonName, { name: 'price-list.csv', mimeType: 'text/csv', buffer });
}

/** Opens `path` as the owner of a new, hidden and empty store, and returns the store's ID. */
async function openEmptyStore(
  { firestore, createUser, openApp }: Preview,
  path: string,
): Promise<string> {
  const storeId = randomUUID();
  const account = await createUser({ storeId });
  const template = (await firestore.doc(`stores/${OWNER_STORE_ID}`).get()).data();
  await firestore
    .doc(`stores/${storeId}`)
    .set({ ...template, ownerId: account.id, status: 'hidden' });
  await openApp(path, account);
  return storeId;
}

const scenarios: Scenarios = {
  async products({ page, openApp, navigateTo, waitForText, captureScreen, setOnline }) {
    await openApp('/owner/products', 'owner');
    await waitForText('Few left');
    await captureScreen('products');

    await page.getByRole('searchbox').fill('umbrella');
    await waitForText('None of your products');
    await captureScreen('products-no-match');

    await page.getByRole('searchbox').fill('croiss');
    await pressButton(page, /^Edit .*croissant/i);
    await waitForText('Save product');
    await captureScreen('product-edit');

    await pressButton(page, 'Delete product');
    await captureScreen('product-delete');
    await pressButton(page, 'Cancel');

    await navigateTo('/owner/products/deleted');
    await waitForText('This has been deleted');
    await captureScreen('product-deleted');

    await navigateTo('/owner/products');
    await pressButton(page, 'Import or export');
    await captureScreen('products-spreadsheet');
    const download = page.waitForEvent('download');
    await pressButton(page, 'Export to CSV');
    await download;

    await setOnline(false);
    await captureScreen('products-offline');
  },

  async newProduct(preview) {
    const { page, waitForText, captureScreen } = preview;
    await openEmptyStore(preview, '/owner/products');
    await waitForText('Add what you sell');
    await captureScreen('products-empty');

    await pressButton(page, 'Add product');
    await page.getByLabel('Price in INR').fill('2.500');
    await pressButton(page, 'Save product');
    await captureScreen('product-invalid');

    await page.getByLabel('Name').fill('Celebration hamper');
    await page.getByLabel('Price in INR').fill('2,500');
    await chooseFiles(page, 'Choose photo', await listPhotoPaths(preview));
    await page.getByLabel('Remove photo 4').waitFor();
    await captureScreen('product-photos');

    await pressButton(page, 'Save product');
    await waitForText('₹2,500');
    await captureScreen('product-saved');
  },

  async offers({ page, openApp, waitForText, captureScreen }) {
    await openApp('/owner/offers', 'owner');
    await waitForText(/^Ends /);
    await captureScreen('offers-active');

    await pressButton(page, /^Edit /);
    await waitForText('Save offer');
    await captureScreen('offer-edit');
    await pressButton(page, 'Back');

    await pressButton(page, 'Create offer');
    await pressButton(page, /^Ends on/);
    await page.getByLabel('yyyy-MM-dd').fill('2020-01-01');
    await pressButton(page, /^Ends on/);
    await pressButton(page, 'Save offer');
    await waitForText('Choose a time after the start');
    await captureScreen('offer-invalid');
  },

  async offerLists(preview) {
    const { page, firestore, navigateTo, waitForText, captureScreen } = preview;
    const storeId = await openEmptyStore(preview, '/owner/products');
    for (const startDayCount of [3, -9]) {
      const startsAt = Date.now() + startDayCount * DAY_MS;
      const offer = buildNewOffer({
        id: randomUUID(),
        storeId,
        title: 'Weekend breakfast box',
        details: '',
        discountText: '25% off',
        startsAt,
        endsAt: startsAt + 2 * DAY_MS,
        imageUrl: null,
        createdAt: Date.now(),
      });
      const hiding = startDayCount > 0 && { moderationStatus: 'hidden', moderationReason: 'spam' };
      await firestore.doc(`offers/${offer.id}`).set(convertToDocumentData({ ...offer, ...hiding }));
    }
    await waitForText('Add what you sell');

    await preview.stallBackend();
    await navigateTo('/owner/offers');
    await captureScreen('offers-loading');
    await preview.restoreBackend();
    await waitForText('An offer puts your store');
    await captureScreen('offers-empty');

    await page.getByRole('radio', { name: 'Scheduled' }).click();
    await captureScreen('offers-scheduled-moderated');

    await page.getByRole('radio', { name: 'Expired' }).click();
    await waitForText(/^Ended /);
    await captureScreen('offers-expired');

    await preview.failBackend();
    await pressButton(page, /^Edit /);
    await captureScreen('editor-loading');
    await waitForText('Try again');
    await captureScreen('editor-failed');
  },

  async import(preview) {
    const { page, waitForText, captureScreen } = preview;
    await openEmptyStore(preview, '/owner/products/import');
    await waitForText('Choose CSV file');
    await captureScreen('import');

    await chooseCsv(page, 'Choose CSV file', ['Colour,Price', 'Red,5']);
    await waitForText('No column of product names');
    await captureScreen('import-refused');

    const goodRows = ['Masala chai,40,yes', 'Plum cake,"₹1,250",few left', 'Gift box,,'];
    const badRows = ['Rye loaf,2.500,3', ',90,1', 'Bagel,80,soon', 'plum cake,900,1'];
    await chooseCsv(page, 'Choose CSV file', ['Item,Price,Stock', ...goodRows, ...badRows]);
    await waitForText('Masala chai');
    await captureScreen('import-additions');
    await page.getByRole('radio', { name: /^Skip/ }).click();
    await captureScreen('import-skipped');

    await preview.stallBackend();
    await pressButton(page, 'Import 3 products');
    await captureScreen('import-progress');
    await preview.restoreBackend();
    await waitForText('3 added');
    await captureScreen('import-done');

    await pressButton(page, 'See your products');
    await pressButton(page, 'Import or export');
    await pressButton(page, 'Import from CSV');
    const changedRows = ['Masala chai,45,yes', 'Plum cake,1250,0', 'Gift box,,'];
    await chooseCsv(page, 'Choose CSV file', ['Item,Price,Stock', ...changedRows]);
    await waitForText('already up to date');
    await captureScreen('import-updates');

    await preview.failBackend();
    await pressButton(page, 'Import 2 products');
    await waitForText('Continue import');
    await captureScreen('import-stopped');
  },
};

export default scenarios;
