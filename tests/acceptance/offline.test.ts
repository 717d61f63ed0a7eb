import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { filesStandIn } from '@/dev/standIns/filesStandIn';
import { rebuildStoreListings } from '@/functions/src/listings/rebuildListings';
import { setReaction } from '@/functions/src/reactions/setReaction';
import { recentSearches } from '@/state/recentSearches';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { buildProduct } from '@/tests/support/builders/product';
import { buildInboxEntry } from '@/tests/support/builders/requirement';
import { writeDocument } from '@/tests/support/documents';
import { createHandlerContext } from '@/tests/support/handlerContext';
import { pressButton } from '@/tests/support/interactions';
import { setNetworkType } from '@/tests/support/mocks/network';
import {
  BILL_ROW,
  cacheBills,
  OFFLINE_MESSAGE,
  openTab,
  readStorage,
  waitForBills,
  waitUntilStored,
  writeBills,
} from '@/tests/support/offlineScreens';
import { createFixedGoogleSignIn, renderApp } from '@/tests/support/renderApp';
import {
  createTestStoreOwner,
  createTestUser,
  type TestStoreOwner,
  type TestUser,
} from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

let owner: TestStoreOwner;
let shopper: TestUser;

async function saveProduct(): Promise<void> {
  const firestore = getAdminFirestore();
  const { id } = owner.store;
  await writeDocument(firestore, 'products', buildProduct({ id, storeId: id }));
  await rebuildStoreListings(firestore, id);
  const reaction = { kind: 'save', targetType: 'product', targetId: id, isActive: true } as const;
  await setReaction(createHandlerContext(firestore, shopper.user), reaction);
}

beforeEach(async () => {
  owner = await createTestStoreOwner();
  shopper = await createTestUser({ location: owner.location });
  await writeBills(owner, shopper, 3);
});

describe('offline', () => {
  it('opens Discover, Saved and a bill while the backend hangs, before Auth has started', async () => {
    await saveProduct();
    const { restartApp, setBackendMode } = await cacheBills(shopper);
    await openTab(/Discover/);
    router.push('/saved');
    await waitUntilStored('lastNearbyStores', 'savedAt');
    setBackendMode('hang');

    const { services } = await restartApp();

    await screen.findByRole('tab', { name: /Discover/ });
    expect(services.backend.auth.currentUser).toBeNull();
    expect((await screen.findAllByText('Corner Bakery')).length).toBeGreaterThan(0);
    await openTab(/Bills/);
    await waitForBills(3);
    fireEvent.press(screen.getAllByRole('button', { name: BILL_ROW })[0]!);
    expect(await screen.findByText('2 × ₹100.00')).toBeOnTheScreen();
    router.push('/saved');
    expect(await screen.findByText('Sourdough loaf')).toBeOnTheScreen();
    setBackendMode('refuse');
  });

  it('shows cached data with an error while the backend refuses, and loads on retry', async () => {
    await saveProduct();
    const { restartApp, setBackendMode } = await cacheBills(shopper);
    router.push('/saved');
    await waitUntilStored('savedAt');
    setBackendMode('refuse');

    await restartApp('/saved');

    await screen.findByText(/Couldn’t refresh/);
    expect(screen.getByText('Sourdough loaf')).toBeOnTheScreen();
    const product = getAdminFirestore().doc(`products/${owner.store.id}`);
    await product.update({ title: 'Rye loaf' });
    await rebuildStoreListings(getAdminFirestore(), owner.store.id);
    setBackendMode('forward');
    await pressButton('Try again');
    expect(await screen.findByText('Rye loaf')).toBeOnTheScreen();
  });

  it('shows a new bill by itself when the network returns', async () => {
    const { restartApp } = await cacheBills(shopper);
    setNetworkType('NONE');
    await restartApp('/bills');
    await screen.findByText('Offline');
    await writeBills(owner, shopper, 4);

    setNetworkType('WIFI');

    await waitForBills(4);
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });

  it('disables replying, billing and searching, each with a message', async () => {
    const entry = buildInboxEntry({ storeId: owner.store.id });
    await writeDocument(getAdminFirestore(), 'inboxEntries', entry);
    await renderApp({ signedInAs: owner, path: '/owner/inbox' });
    await screen.findByText(entry.text);

    setNetworkType('NONE');

    await screen.findByText(OFFLINE_MESSAGE);
    expect(screen.getByRole('button', { name: /Write/ })).toBeDisabled();
    router.push('/owner/bills/new');
    expect(await screen.findByRole('button', { name: /^Send bill/ })).toBeDisabled();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    router.push('/search');
    expect(await screen.findByText(/You can search again as soon as/)).toBeOnTheScreen();
  });

  it('keeps nothing of a user who signed out, on screen or in storage', async () => {
    const nextUser = await createTestUser();
    const googleSignIn = createFixedGoogleSignIn(nextUser.googleAccount);
    await cacheBills(shopper, { services: { googleSignIn } });
    recentSearches.setValue(['croissant']);
    router.push('/profile');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await pressButton('Continue with Google');

    await waitUntilStored(`account/${nextUser.userId}/queries`);
    router.push('/bills');
    await waitUntilStored('recentSummaries');
    expect(screen.queryByRole('button', { name: BILL_ROW })).not.toBeOnTheScreen();
    expect(await readStorage()).not.toMatch(new RegExp(`${shopper.userId}|croissant`));
    expect(recentSearches.getValue()).toEqual([]);
  });

  it('removes the exported files at sign-out', async () => {
    const files = { ...filesStandIn, removeExportFiles: jest.fn(filesStandIn.removeExportFiles) };
    await renderApp({ signedInAs: shopper, path: '/profile', services: { files } });
    await pressButton('Sign out');

    await pressButton('Yes, sign out');

    await waitUntil(() => expect(files.removeExportFiles).toHaveBeenCalledTimes(1));
  });

  it('starts when the stored queries and values are corrupt', async () => {
    await AsyncStorage.setItem(
      `account/${shopper.userId}/queries`,
      JSON.stringify({
        buster: '1',
        timestamp: 1,
        queries: [{ queryKey: ['users', shopper.userId], data: { id: 7 }, dataUpdatedAt: 1 }],
      }),
    );
    await AsyncStorage.setItem(`account/${shopper.userId}/values`, '{"state":');

    await renderApp({ signedInAs: shopper, path: '/bills' });

    await waitForBills(3);
  });
});
