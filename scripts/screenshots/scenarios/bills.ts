import type { Page } from 'playwright-core';

import { type SampleBill, writeSampleBills } from '@/dev/seed/billDocuments';
import { type GoogleAccount, TEST_LOGINS } from '@/dev/testLogins';
import { parseDocument } from '@/domain/documents/conversion';
import { DAY_MS } from '@/domain/time/durations';
import { type User, userSchema } from '@/domain/users/user';
import { buildStore } from '@/tests/support/builders/store';
import { writeDocument } from '@/tests/support/documents';

import type { Preview, Scenarios } from '../scenario';

const LONG_NAME = 'Sri Lakshmi Venkateshwara Provisions and General Stores';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

async function fetchUser({ firestore }: Preview, userId: string): Promise<User> {
  const user = parseDocument(await firestore.doc(`users/${userId}`).get(), userSchema);
  if (!user) throw new Error(`No profile exists for userId ${userId}`);
  return user;
}

/** Writes two bills in two currencies, the first with a long name and a rounding row. */
async function writeTravelBills(preview: Preview, account: GoogleAccount): Promise<void> {
  const shopper = await fetchUser(preview, account.id);
  const line = {
    name: '<b>Tea</b>, loose leaf from the Nilgiri hills',
    qty: 0.25,
    unitPrice: 4.02,
  };
  const samples: SampleBill[] = [
    {
      shopper,
      store: buildStore({ id: `${account.id}-provisions`, name: LONG_NAME }),
      items: [line, line, { name: 'Basmati rice', qty: 12.5, unitPrice: 9999 }],
      taxPercent: 5,
      issuedAt: Date.now(),
    },
    {
      shopper,
      store: buildStore({ id: `${account.id}-cafe`, name: 'Café Lumière', currency: 'EUR' }),
      items: [{ name: 'Espresso', qty: 2, unitPrice: 2.4 }],
      taxPercent: null,
      issuedAt: Date.now() - DAY_MS,
    },
  ];
  await writeSampleBills(preview.firestore, samples);
}

const scenarios: Scenarios = {
  async history({ page, openApp, waitForText, captureScreen, setOnline }) {
    await openApp('/bills', 'shopper');
    await waitForText('Written by AI');
    await captureScreen('history');

    await page.getByRole('radio', { name: '12M' }).click();
    await page.getByRole('radio', { name: 'By store' }).click();
    await page.getByRole('slider', { name: 'Spending by month' }).click();
    await pressButton(page, 'Next month');
    await waitForText('Written by AI');
    await captureScreen('chart-by-store');

    await pressButton(page, 'Show all months');
    await pressButton(page, 'Filter');
    await captureScreen('filter');
    await pressButton(page, /^Food$/);
    await page.getByRole('button', { name: / · Void · / }).waitFor();
    await page
      .getByRole('heading', { name: 'History' })
      .evaluate((heading) => heading.scrollIntoView());
    await captureScreen('filtered');

    await pressButton(page, 'Remove the filter Food');
    await setOnline(false);
    await page.getByRole('radio', { name: '3M' }).click();
    await waitForText('You spent the most at');
    await captureScreen('offline');

    await pressButton(page, / · Void · /);
    await waitForText('The store voided this bill');
    await captureScreen('detail-void-offline');
  },

  async firstBills(preview) {
    const { page, openApp, navigateTo, waitForText, captureScreen } = preview;
    const account = await preview.createUser();
    await openApp('/profile', account);
    await pressButton(page, 'Replace bill code');
    await captureScreen('replace-code');
    await pressButton(page, 'Cancel');

    await preview.stallBackend();
    await navigateTo('/bills');
    await captureScreen('loading');
    await preview.restoreBackend();
    await waitForText('No bills yet');
    await captureScreen('empty');
    await pressButton(page, 'Show my bill code');
    await captureScreen('bill-code');
    await pressButton(page, 'Done');

    await writeTravelBills(preview, account);
    await waitForText('Café Lumière');
    await page.getByRole('button', { name: '€4.80', exact: true }).waitFor();
    await captureScreen('two-currencies');

    await pressButton(page, new RegExp(`^${LONG_NAME}`));
    await captureScreen('detail');
    await pressButton(page, 'This isn’t my bill');
    await captureScreen('reject');
    await pressButton(page, 'Remove bill');
    await waitForText('Bill removed');

    await navigateTo('/bill/missing');
    await waitForText('It isn’t in your history');
    await captureScreen('detail-missing');
  },

  async createBill(preview) {
    const { page, openApp, waitForText, captureScreen } = preview;
    const { billCode } = await fetchUser(preview, TEST_LOGINS.shopper.id);
    await openApp('/owner/bills/new', 'owner');
    await waitForText('Butter croissant');
    await captureScreen('create-empty');

    await pressButton(page, 'Scan QR code');
    await captureScreen('create-scanning');
    await page.getByLabel('Text of the QR code').fill('333333');
    await waitForText('We can’t send a bill to this code');
    await pressButton(page, /^Send bill/);
    await captureScreen('create-invalid');

    await page.getByLabel('Shopper’s bill code').fill(billCode.toLowerCase());
    await pressButton(page, /^Add Butter croissant/);
    await pressButton(page, 'One more Butter croissant');
    await pressButton(page, /^Add Sourdough loaf/);
    await page.getByRole('radio', { name: 'Percentage' }).click();
    await page.getByLabel('Tax rate (%)').fill('5');
    await waitForText('Sending to Asha');
    await page.getByRole('alert', { name: 'Add at least one item.' }).waitFor({ state: 'hidden' });
    await captureScreen('create');

    await page.getByLabel('Add a product or type an item').fill('Gift wrap');
    await pressButton(page, 'New item “Gift wrap”');
    await page.getByLabel('Quantity', { exact: true }).fill('0');
    await pressButton(page, 'Add to bill');
    await captureScreen('create-item');

    await page.getByLabel('Quantity', { exact: true }).fill('12.5');
    await page.getByLabel('Price each').fill('9999.50');
    await pressButton(page, 'Add to bill');
    await preview.setOnline(false);
    await captureScreen('create-offline');

    await pressButton(page, 'Clear this bill');
    await captureScreen('create-clear');
  },

  async issuedBills({ page, openApp, waitForText, captureScreen }) {
    await openApp('/my-store', 'owner');
    await pressButton(page, 'Issued bills');
    await waitForText(/Today · \d+ bills?/);
    await captureScreen('issued');

    await page
      .getByRole('button', { name: /^Meera · / })
      .first()
      .click();
    await waitForText('You can void this bill until');
    await captureScreen('detail-owner');
    await pressButton(page, 'Void bill');
    await captureScreen('void');
  },

  async loadFailure({ createUser, openApp, navigateTo, waitForText, captureScreen, failBackend }) {
    await openApp('/profile', await createUser());
    await waitForText('Replace bill code');

    await failBackend();
    await navigateTo('/bills');
    await waitForText('Try again');
    await captureScreen('error');
  },

  async noIssuedBills({ firestore, createUser, openApp, waitForText, captureScreen }) {
    const storeId = firestore.collection('stores').doc().id;
    const account = await createUser({ storeId });
    const store = buildStore({ id: storeId, ownerId: account.id, status: 'hidden' });
    await writeDocument(firestore, 'stores', store);

    await openApp('/owner/bills', account);
    await waitForText('Scan a shopper’s bill code');
    await captureScreen('issued-empty');
  },
};

export default scenarios;
