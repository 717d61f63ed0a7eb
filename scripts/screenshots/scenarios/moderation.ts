import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '@/dev/testLogins';

import type { Scenarios } from '../scenario';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).first().click();
}

const scenarios: Scenarios = {
  async queue(preview) {
    const { page, openApp, navigateTo, waitForText, captureScreen } = preview;
    await openApp('/profile', 'moderator');
    await page.getByRole('button', { name: 'Moderation queue' }).scrollIntoViewIfNeeded();
    await captureScreen('profile-rows');

    await preview.stallBackend();
    await navigateTo('/moderation');
    await waitForText('Resolved');
    await captureScreen('queue-loading');
    await preview.restoreBackend();
    await waitForText('Misleading · 2');
    await captureScreen('queue-open');

    await pressButton(page, 'Hide');
    await waitForText('Hide from everyone?');
    await captureScreen('queue-hide');
    await page.mouse.click(10, 10);

    await page.getByRole('button', { name: 'Play video' }).scrollIntoViewIfNeeded();
    await captureScreen('queue-reel');
    await pressButton(page, 'Play video');
    await page.locator('video').waitFor();
    await captureScreen('queue-video');
    await pressButton(page, 'Close');

    await page.getByRole('radio', { name: 'Resolved' }).click();
    await waitForText('Hidden as misleading');
    await captureScreen('queue-resolved');

    await preview.setOnline(false);
    await page.getByRole('radio', { name: 'Open' }).click();
    await captureScreen('queue-offline');
    await preview.failBackend();
    await preview.setOnline(true);
    await waitForText('Try again');
    await captureScreen('queue-error');
  },

  async reportAndBlock({
    page,
    firestore,
    createUser,
    openApp,
    navigateTo,
    waitForText,
    captureScreen,
  }) {
    const account = await createUser();
    await openApp('/blocked', account);
    await waitForText('No blocked stores');
    await captureScreen('blocked-empty');

    await navigateTo('/moderation');
    await waitForText('For moderators only');
    await captureScreen('queue-refused');

    await navigateTo('/product/voltElectronicsProduct1');
    await pressButton(page, 'More options');
    await waitForText('Report this product');
    await captureScreen('menu');
    await pressButton(page, 'Report this product');
    await page.getByRole('radio', { name: 'Misleading' }).click();
    await captureScreen('report');
    await pressButton(page, 'Send report');
    await waitForText('You reported this');
    await captureScreen('reported');

    await navigateTo('/reels');
    await page.getByRole('button', { name: 'Share' }).filter({ visible: true }).first().waitFor();
    await captureScreen('reel-button');

    await navigateTo('/store/denimDepot');
    await waitForText('Denim Depot');
    await captureScreen('store-button');
    await pressButton(page, 'More options');
    await pressButton(page, 'Block Denim Depot');
    await waitForText('Block Denim Depot?');
    await captureScreen('block');
    await pressButton(page, 'Block store');
    await waitForText('You blocked this store');
    await captureScreen('blocked-store');

    const blockedStoreIds = ['deletedStore', 'brightHome', 'denimDepot'];
    await firestore.doc(`users/${account.id}`).update({ blockedStoreIds });
    await navigateTo('/profile');
    await waitForText('3 stores');
    await pressButton(page, 'Blocked stores');
    await waitForText('Bright Home Appliances');
    await captureScreen('blocked-list');
  },

  async billMenu({ page, firestore, openApp, waitForText, captureScreen }) {
    const bills = firestore.collection('bills').where('userId', '==', TEST_LOGINS.shopper.id);
    const { docs } = await bills.limit(1).get();
    await openApp(`/bill/${docs[0]?.id}`, 'shopper');
    await waitForText('View store');
    await pressButton(page, 'More options');
    await waitForText('Report this store');
    await captureScreen('bill-menu');
  },
};

export default scenarios;
