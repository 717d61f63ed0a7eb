import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import type * as Linking from 'expo-linking';

import { setReaction } from '@/api/reactions/reactions';
import { buildOfferListing } from '@/domain/listings/buildListing';
import type { ListingType } from '@/domain/listings/listing';
import { NEARBY_OFFER_PAGE_SIZE } from '@/domain/listings/offerFeed';
import type { Store } from '@/domain/stores/store';
import { MINUTE_MS } from '@/domain/time/durations';
import { installAdjustableClock } from '@/tests/support/adjustableClock';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { buildOffer } from '@/tests/support/builders/offer';
import { buildProduct } from '@/tests/support/builders/product';
import { buildStore } from '@/tests/support/builders/store';
import { writeDocument } from '@/tests/support/documents';
import { pressButton } from '@/tests/support/interactions';
import { publishOffer, waitForListing, writeListings } from '@/tests/support/listings';
import { setNetworkType } from '@/tests/support/mocks/network';
import { createFixedGoogleSignIn, renderApp } from '@/tests/support/renderApp';
import { moveNorth } from '@/tests/support/testLocations';
import { createTestStoreOwner, createTestUser, type TestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

let store: Store;
let shopper: TestUser;

async function publishProduct(): Promise<void> {
  const product = buildProduct({ id: store.id, storeId: store.id });
  await writeDocument(getAdminFirestore(), 'products', product);
  await waitForListing(store, 'product');
}

async function saveItem(type: ListingType): Promise<void> {
  await setReaction(shopper.backend, 'save', { type, sourceId: store.id }, true);
}

beforeEach(async () => {
  const owner = await createTestStoreOwner();
  store = owner.store;
  shopper = await createTestUser({ location: moveNorth(owner.location, 1) });
});

describe('offers', () => {
  it('shows a scheduled offer on Discover when it starts', async () => {
    installAdjustableClock();
    await publishOffer(store, {
      discountText: 'Half price',
      startsAt: Date.now() + 10 * MINUTE_MS,
    });
    await renderApp({ signedInAs: shopper });
    await waitUntil(() => {
      expect(screen.getByText('Corner Bakery')).toBeOnTheScreen();
      expect(screen.queryByText(/^Offers/)).not.toBeOnTheScreen();
    });

    jest.advanceTimersByTime(10 * MINUTE_MS);

    await waitUntil(() => screen.getByRole('button', { name: /^Half price/ }));
  });

  it("shows an offer on Discover behind a page of a blocked store's nearer offers", async () => {
    const blockedStore = buildStore({ id: `${store.id}Blocked`, ...shopper.location });
    const blockedOffers = Array.from({ length: NEARBY_OFFER_PAGE_SIZE }, (_, index) =>
      buildOfferListing(buildOffer({ id: `${blockedStore.id}${index}` }), blockedStore),
    );
    await writeListings(blockedOffers);
    await publishOffer(store, { discountText: 'Half price' });
    const signedInAs = await createTestUser({
      location: shopper.location,
      blockedStoreIds: [blockedStore.id],
    });

    await renderApp({ signedInAs });

    expect(await screen.findByRole('button', { name: /^Half price/ })).toBeOnTheScreen();
  });
});

describe('following', () => {
  it("brings the store's products to Discover", async () => {
    await publishProduct();
    await renderApp({ signedInAs: shopper, path: `/store/${store.id}` });

    await pressButton('Follow');
    await screen.findByText(/1 follower/);
    await pressButton('Back');

    expect(await screen.findByText(/From stores/)).toBeOnTheScreen();
    expect(await screen.findByText('Sourdough loaf')).toBeOnTheScreen();
  });
});

describe('product detail', () => {
  it('stores a like', async () => {
    await publishProduct();
    await renderApp({ signedInAs: shopper, path: `/product/${store.id}` });

    await pressButton('Like');

    await screen.findByRole('button', { name: 'Like, 1 like', selected: true });
    const product = getAdminFirestore().doc(`products/${store.id}`);
    await waitUntil(async () => expect((await product.get()).get('likeCount')).toBe(1));
  });
});

describe('a shared link', () => {
  function renderSignedOut(path: string): Promise<unknown> {
    const googleSignIn = createFixedGoogleSignIn(shopper.googleAccount);
    return renderApp({ path, services: { googleSignIn } });
  }

  beforeEach(publishProduct);

  it('names the product and its store', async () => {
    const sharing = { shareText: jest.fn(() => Promise.resolve()), shareViewImage: jest.fn() };
    await renderApp({ signedInAs: shopper, path: `/product/${store.id}`, services: { sharing } });

    await pressButton('Share');
    await pressButton('Share link');

    const message = expect.stringMatching(
      `^Sourdough loaf at Corner Bakery .*://product/${store.id}$`,
    );
    await waitUntil(() => expect(sharing.shareText).toHaveBeenCalledWith(message));
  });

  it('opens its screen after sign-in when it launches the app', async () => {
    await renderSignedOut(`/product/${store.id}`);

    await pressButton('Continue with Google');

    expect(await screen.findByRole('heading', { name: 'Sourdough loaf' })).toBeOnTheScreen();
  });

  it('opens its screen after sign-in when it arrives at the sign-in screen', async () => {
    const addListener = jest.spyOn(
      jest.requireMock<typeof Linking>('expo-linking'),
      'addEventListener',
    );
    await renderSignedOut('/');
    await screen.findByText('Continue with Google');
    expect(addListener).toHaveBeenCalled();

    const event = { url: `shopstroll://product/${store.id}` };
    await Promise.all(addListener.mock.calls.map(([, listener]) => listener(event)));
    await pressButton('Continue with Google');

    expect(await screen.findByRole('heading', { name: 'Sourdough loaf' })).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  beforeEach(async () => {
    await publishProduct();
    await saveItem('product');
  });

  it("lets the user remove a hidden store's product, which is no longer available", async () => {
    await getAdminFirestore().doc(`stores/${store.id}`).update({ status: 'hidden' });
    await waitForListing(store, 'product', false);
    await renderApp({ signedInAs: shopper, path: '/saved' });
    await screen.findByText('No longer available');

    await pressButton('Remove');

    expect(await screen.findByText(/Nothing saved/)).toBeOnTheScreen();
  });

  it('shows its items after a restart without a network', async () => {
    const { restartApp } = await renderApp({ signedInAs: shopper, path: '/saved' });
    await waitUntil(async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(entries.join()).toContain('Sourdough loaf');
    });
    setNetworkType('NONE');

    await restartApp('/saved');

    expect(await screen.findByText('Sourdough loaf')).toBeOnTheScreen();
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });
});
