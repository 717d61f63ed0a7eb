import type { Page } from 'playwright-core';

import type { Scenarios } from '../scenario';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

const scenarios: Scenarios = {
  async create({ page, createUser, openApp, waitForText, captureScreen, firestore }) {
    const owner = await createUser();
    await openApp('/', owner);
    await pressButton(page, 'Profile');
    await pressButton(page, 'Create store');
    await waitForText('Cover photo');
    await captureScreen('create');

    await page.getByLabel('Phone', { exact: true }).fill('12345');
    await pressButton(page, 'Create my store');
    await waitForText('Please check');
    await page.getByText('This isn’t a valid number').scrollIntoViewIfNeeded();
    await captureScreen('create-invalid');

    await page.getByLabel('Store name', { exact: true }).fill('Morning Loaf');
    await page.getByLabel('Phone', { exact: true }).fill('+44 20 7946 0198');
    await pressButton(page, 'Food');
    await pressButton(page, 'Place the pin');
    await waitForText('Use this location');
    await captureScreen('pin');

    await pressButton(page, 'Use this location');
    await pressButton(page, 'Create my store');
    await waitForText('Add your first product');
    await captureScreen('created');

    // Scenarios share the database, and this store would head every later Discover list.
    const { docs } = await firestore.collection('stores').where('ownerId', '==', owner.id).get();
    await Promise.all(docs.map((store) => store.ref.delete()));
  },

  async edit({ page, openApp, waitForText, captureScreen }) {
    await openApp('/my-store', 'owner');
    await pressButton(page, 'Store profile');
    await waitForText('Visible to shoppers');
    await captureScreen('edit');

    await pressButton(page, 'Tuesday');
    await pressButton(page, 'Add shift');
    await pressButton(page, /^Opens/);
    await page.getByLabel('HH:mm').fill('22:00');
    await page.getByLabel('HH:mm').press('Enter');
    await waitForText('Two shifts overlap');
    await page.getByRole('button', { name: 'Thursday' }).scrollIntoViewIfNeeded();
    await captureScreen('hours');

    await pressButton(page, 'Time zone');
    await page.getByLabel('Search for a city').fill('London');
    await waitForText('Europe/London');
    await captureScreen('time-zone');
    await page.getByRole('radio', { name: 'Europe/London' }).click();

    await pressButton(page, 'Currency');
    await waitForText('Indian rupees');
    await captureScreen('currency');
    await page.getByRole('radio', { name: 'GBP' }).click();
    await page.getByText('Suggested from where').scrollIntoViewIfNeeded();
    await captureScreen('currency-changed');

    await pressButton(page, 'Back');
    await waitForText('Discard your changes?');
    await captureScreen('discard');
  },
};

export default scenarios;
