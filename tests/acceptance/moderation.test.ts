import { fireEvent, screen, within } from '@testing-library/react-native';

import { getAdminAuth, getAdminFirestore } from '@/tests/support/adminSdk';
import { buildProduct } from '@/tests/support/builders/product';
import { writeDocument } from '@/tests/support/documents';
import { pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

async function selectOption(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

it('a reported product leaves the reporter at once, and everyone once a moderator hides it', async () => {
  const firestore = getAdminFirestore();
  const owner = await createTestStoreOwner();
  const { id: storeId } = owner.store;
  const title = `Replica watch ${storeId}`;
  await writeDocument(firestore, 'products', buildProduct({ id: storeId, storeId, title }));
  const productPath = `/product/${storeId}`;
  const moderator = await createTestUser();
  await getAdminAuth().setCustomUserClaims(moderator.userId, { moderator: true });

  await renderApp({ signedInAs: await createTestUser(), path: productPath });
  await pressButton('More options');
  await pressButton('Report this product');
  await selectOption('Misleading');
  await pressButton('Send report');
  expect(await screen.findByText('You reported this')).toBeOnTheScreen();
  expect(screen.queryByText(title)).not.toBeOnTheScreen();

  await renderApp({ signedInAs: moderator, path: '/profile' });
  await pressButton('Moderation queue');
  // The queue also holds the cases of other tests.
  const card = await screen.findByLabelText(title);
  fireEvent.press(within(card).getByRole('button', { name: 'Hide' }));
  await pressButton('Hide from everyone');
  await screen.findByText('Hidden from everyone');
  await waitUntil(async () => {
    expect((await firestore.doc(`listings/product_${storeId}`).get()).exists).toBe(false);
  });

  await renderApp({ signedInAs: await createTestUser(), path: productPath });
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  await renderApp({ signedInAs: owner, path: '/owner/products' });
  expect(await screen.findByText(/it was reported as misleading/)).toBeOnTheScreen();
});

it('a blocked store leaves Discover until it is unblocked in Profile', async () => {
  const { location } = await createTestStoreOwner({ name: 'Corner Bakery' });
  const shopper = await createTestUser({ location });
  await renderApp({ signedInAs: shopper });

  fireEvent.press(await screen.findByText('Corner Bakery'));
  await pressButton('More options');
  await pressButton('Block Corner Bakery');
  await pressButton('Block store');
  await screen.findByText('You blocked this store');
  await pressButton('Back');
  expect(await screen.findByText(/No stores within/)).toBeOnTheScreen();

  await pressButton('Profile');
  await pressButton('Blocked stores');
  await pressButton('Unblock');
  await screen.findByText('No blocked stores');
  await pressButton('Back');
  await pressButton('Back');
  expect(await screen.findByText('Corner Bakery')).toBeOnTheScreen();
});

it('a link to the queue refuses a user who is not a moderator', async () => {
  await renderApp({ signedInAs: await createTestUser(), path: '/moderation' });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});
