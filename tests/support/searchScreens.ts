import { fireEvent, screen } from '@testing-library/react-native';

import { getListingId } from '@/domain/listings/listing';

import { getAdminFirestore } from './adminSdk';
import { buildProduct } from './builders/product';
import { writeDocument } from './documents';
import { fillField } from './interactions';
import { renderApp } from './renderApp';
import { moveNorth } from './testLocations';
import { createTestStoreOwner, createTestUser } from './testUsers';
import { waitUntil } from './waitUntil';

const PRICES = { 'Blue running shoes': 2500, 'Carbon running shoes': 9000, 'Yoga mat': 800 };

export async function openSearchNearStore(): Promise<void> {
  const firestore = getAdminFirestore();
  const { store, location } = await createTestStoreOwner({ name: 'Stride', category: 'fashion' });
  for (const [title, price] of Object.entries(PRICES)) {
    const id = `${store.id}${price}`;
    await writeDocument(
      firestore,
      'products',
      buildProduct({ id, storeId: store.id, title, price }),
    );
    await waitUntil(async () => {
      const listing = await firestore.collection('listings').doc(getListingId('product', id)).get();
      expect(listing.exists).toBe(true);
    });
  }
  const shopper = await createTestUser({ location: moveNorth(location, 1) });
  await renderApp({ signedInAs: shopper, path: '/search' });
}

export async function submitSearch(text: string): Promise<void> {
  await fillField('Search nearby', text);
  fireEvent(screen.getByLabelText('Search nearby'), 'submitEditing');
}
