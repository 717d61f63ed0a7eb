import { randomUUID } from 'node:crypto';

import { CITY_CENTER } from '@/dev/seed/city';
import { writeDocuments } from '@/dev/seed/writeDocuments';
import { buildNewStore } from '@/domain/stores/store';

import type { Scenarios } from '../scenario';

const scenarios: Scenarios = {
  async home({ page, openApp, waitForText, captureScreen }) {
    await openApp('/my-store', 'owner');
    await waitForText('View as shopper');
    await waitForText('Reply with this');
    await captureScreen('home');
  },

  async noStore({ openApp, waitForText, captureScreen }) {
    await openApp('/my-store', 'shopper');
    await waitForText('Create a store to list products');
    await captureScreen('no-store');
  },

  async hiddenStore({ page, firestore, createUser, openApp, waitForText, captureScreen }) {
    const storeId = randomUUID();
    const owner = await createUser({ storeId });
    const store = buildNewStore({
      id: storeId,
      ownerId: owner.id,
      name: 'The Very Long Named Neighbourhood Umbrella Repair Company',
      category: 'professional_services',
      description: '',
      address: '',
      ...CITY_CENTER,
      phone: '+442079460199',
      hours: '',
      currency: 'INR',
      timeZone: 'Asia/Kolkata',
      coverUrl: null,
      createdAt: Date.now(),
    });
    store.status = 'hidden';
    await writeDocuments(firestore, 'stores', [store]);

    await openApp('/my-store', owner);
    await waitForText('Add your first product');
    await captureScreen('hidden-with-checklist');

    await firestore
      .doc(`stores/${storeId}`)
      .update({ moderationStatus: 'hidden', moderationReason: 'misleading' });
    await waitForText('Hidden by our moderators');
    await page.getByRole('button', { name: /View as shopper/ }).click();
    await waitForText('Hours not listed');
    await captureScreen('moderated-store-profile');
  },
};

export default scenarios;
