import { waitUntil } from '@/tests/support/waitUntil';

import { writeExtremeData } from '../extremeData';
import type { Scenarios } from '../scenario';

const NARROW_VIEWPORT = { width: 320, height: 844 };

const scenarios: Scenarios = {
  async narrowPhone(preview) {
    const { page, firestore, openApp, navigateTo, waitForText, captureScreen } = preview;
    const account = await writeExtremeData(preview);
    const bills = await firestore.collection('bills').where('userId', '==', account.id).get();
    await waitUntil(async () => {
      const paths = ['listings/reel_other', 'listings/offer_other', 'inboxEntries/other_other'];
      const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
      if (!snapshots.every(({ exists }) => exists)) throw new Error('Triggers have not finished');
    });

    async function captureLoadedScreen(name: string): Promise<void> {
      const loadingStates = page.getByRole('progressbar', { name: 'Loading' });
      await loadingStates.first().waitFor({ state: 'hidden' });
      await captureScreen(name);
    }

    await page.setViewportSize(NARROW_VIEWPORT);
    await openApp('/search', account);
    await page.getByRole('searchbox').fill('hardware');
    await page.keyboard.press('Enter');
    await waitForText('Products');
    await captureLoadedScreen('search');

    const paths = {
      discover: '/',
      reels: '/reels',
      requests: '/requests',
      bills: '/bills',
      'my-store': '/my-store',
      store: '/store/other',
      product: '/product/other',
      offer: '/offer/other',
      offers: '/offers',
      request: '/request/other',
      bill: `/bill/${bills.docs[0]?.id}`,
      activity: '/activity',
      profile: '/profile',
      'owner-products': '/owner/products',
      'owner-offers': '/owner/offers',
      'owner-reels': '/owner/reels',
      'owner-bills': '/owner/bills',
      'owner-new-bill': '/owner/bills/new',
    };
    for (const [name, path] of Object.entries(paths)) {
      await navigateTo(path);
      await page.waitForURL(`**${path}`);
      await captureLoadedScreen(name);
    }
  },
};

export default scenarios;
