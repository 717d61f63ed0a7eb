import { screen } from '@testing-library/react-native';

import { getAdminFirestore } from './adminSdk';
import { fillField, pressButton } from './interactions';
import { renderApp } from './renderApp';
import type { TestStoreOwner } from './testUsers';

export async function postReel(owner: TestStoreOwner, caption: string, services = {}) {
  const app = await renderApp({ signedInAs: owner, path: '/owner/reels', services });
  await pressButton('New reel');
  await pressButton('Choose video');
  await screen.findByRole('button', { name: 'Play preview' });
  await fillField('Caption', caption);
  await pressButton('Post reel');
  return app;
}

export async function readStoreDocuments(collectionName: string, { store }: TestStoreOwner) {
  const { docs } = await getAdminFirestore()
    .collection(collectionName)
    .where('storeId', '==', store.id)
    .get();
  return docs.map((snapshot) => snapshot.data());
}
