import { fireEvent, screen } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';

import { generateDocumentId } from '@/api/core/writes';
import { MAX_ACTIVE_REQUIREMENT_COUNT } from '@/domain/requirements/requirement';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { buildProduct } from '@/tests/support/builders/product';
import { writeDocument } from '@/tests/support/documents';
import { fillField, pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';
import {
  createOpenRequirement,
  postRequirement,
  readRequirements,
  REQUIREMENT_TEXT,
  sendReply,
} from '@/tests/support/requirementScreens';
import { moveNorth } from '@/tests/support/testLocations';
import { createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

it('shows a reply on the open request as it arrives', async () => {
  const { shopper, owner, requirementId } = await createOpenRequirement();
  await renderApp({ signedInAs: shopper, path: `/request/${requirementId}` });
  await screen.findByText('Waiting for replies');

  await sendReply(owner, requirementId);

  expect(await screen.findByText('Ready by six.')).toBeOnTheScreen();
  expect(await screen.findByText('Answered')).toBeOnTheScreen();
});

it('offers to call a replying store whose stored listing has no phone field', async () => {
  const { shopper, owner, requirementId } = await createOpenRequirement({ phone: '+442079460199' });
  const listing = getAdminFirestore().doc(`listings/store_${owner.store.id}`);
  await listing.update({ phone: FieldValue.delete() });
  await sendReply(owner, requirementId);

  await renderApp({ signedInAs: shopper, path: `/request/${requirementId}` });

  expect(await screen.findByRole('button', { name: 'Call Corner Bakery' })).toBeOnTheScreen();
});

it('clears the unread badge once the shopper has opened the reply', async () => {
  const { shopper, owner, requirementId } = await createOpenRequirement();
  await sendReply(owner, requirementId);
  await renderApp({ signedInAs: shopper, path: '/requests' });

  await pressButton('Activity, 1 unread');
  await pressButton(`${owner.store.name} replied`);
  await screen.findByText('New');
  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: /^Requests$/ })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Activity')).toBeOnTheScreen();
});

describe('the one-tap reply on My Store', () => {
  async function openSuggestion() {
    const { owner, requirementId } = await createOpenRequirement();
    const firestore = getAdminFirestore();
    const id = generateDocumentId(owner.backend);
    const fields = { title: 'Chocolate cake', price: 850, availability: 'limited' } as const;
    await writeDocument(
      firestore,
      'products',
      buildProduct({ ...fields, id, storeId: owner.store.id }),
    );
    const waitForListedPrice = (price: number) =>
      waitUntil(async () =>
        expect((await firestore.doc(`listings/product_${id}`).get()).get('price')).toBe(price),
      );
    await waitForListedPrice(850);
    await renderApp({ signedInAs: owner, path: '/my-store' });
    await screen.findByText('₹850');
    const replyReference = firestore.doc(`replies/${requirementId}_${owner.store.id}`);
    return { replyReference, waitForListedPrice };
  }

  it("sends the matching product's price and availability", async () => {
    const { replyReference } = await openSuggestion();

    await pressButton('Reply with this');

    await screen.findByText('Reply sent');
    const reply = await replyReference.get();
    expect(reply.data()).toMatchObject({ price: 850, availability: 'limited' });
  });

  it('updates the reply rate', async () => {
    await openSuggestion();
    await screen.findByText('0%');

    await pressButton('Reply with this');

    expect(await screen.findByText('100%')).toBeOnTheScreen();
  });

  it('offers the new price after the owner edits the product', async () => {
    const { waitForListedPrice } = await openSuggestion();
    await pressButton('Products');
    await pressButton('Edit Chocolate cake');
    await fillField('Price in INR', '900');
    await pressButton('Save product');
    await screen.findByLabelText('Edit Chocolate cake');
    await waitForListedPrice(900);

    await pressButton('Back');

    await screen.findByText('From your products');
    expect(await screen.findByText('₹900')).toBeOnTheScreen();
  });
});

it('delivers a requirement with a photo to the store whose profile it was sent from', async () => {
  const owner = await createTestStoreOwner({ category: 'fashion' });
  const shopper = await createTestUser({ location: owner.location });
  const { services } = await renderApp({ signedInAs: shopper, path: `/store/${owner.store.id}` });

  await pressButton('Send requirement to this store');
  await fillField('What you need', REQUIREMENT_TEXT);
  await pressButton('Choose photo');
  await screen.findByLabelText('Remove photo 1');
  await pressButton('Post requirement');
  await screen.findByText('Fashion · sent to Corner Bakery');

  const [requirement] = await readRequirements(shopper);
  expect(await services.mediaStore.getStatus(requirement?.photoUrls[0])).toBe('uploaded');
  await renderApp({ signedInAs: owner, path: '/owner/inbox' });
  expect(await screen.findByLabelText('View photo 1')).toBeOnTheScreen();
});

it('closes a requirement and posts it again as a new one', async () => {
  const shopper = await createTestUser();
  await renderApp({ signedInAs: shopper, path: `/request/${await postRequirement(shopper)}` });

  await pressButton('Close request');
  await pressButton('Yes, close it');
  await pressButton('Post again');
  await pressButton('Post requirement');

  await waitUntil(async () =>
    expect(await readRequirements(shopper)).toMatchObject([
      { text: REQUIREMENT_TEXT, status: 'open' },
      { text: REQUIREMENT_TEXT, status: 'closed' },
    ]),
  );
});

it('offers a wider radius when no store was reached', async () => {
  const shopper = await createTestUser();
  await createTestStoreOwner({ location: moveNorth(shopper.location, 8) });
  await renderApp({ signedInAs: shopper, path: `/request/${await postRequirement(shopper)}` });

  await pressButton('Ask within 10 km');

  expect(await screen.findByText('Food · sent to 1 store within 10 km')).toBeOnTheScreen();
});

it('posts the eleventh requirement after the shopper closes one from the form', async () => {
  const shopper = await createTestUser();
  for (let index = 0; index < MAX_ACTIVE_REQUIREMENT_COUNT; index += 1) {
    await postRequirement(shopper);
  }
  const path = '/request/new?text=Two%20dozen%20cupcakes&category=food';
  await renderApp({ signedInAs: shopper, path });

  await pressButton('Post requirement');
  const [closeButton] = await screen.findAllByRole('button', { name: 'Close' });
  fireEvent.press(closeButton!);

  await screen.findByRole('button', { name: 'Close request' });
  const requirements = await readRequirements(shopper);
  expect(requirements[0]).toMatchObject({ text: 'Two dozen cupcakes', status: 'open' });
  expect(requirements.filter(({ status }) => status === 'closed')).toHaveLength(1);
});
