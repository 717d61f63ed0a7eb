import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getAdminAuth, getAdminFirestore } from '@/tests/support/adminSdk';
import { pressButton } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';
import { createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

describe('account deletion', () => {
  it('says what goes and stays, then deletes the account, signs out and wipes the device', async () => {
    const owner = await createTestStoreOwner();
    await renderApp({ signedInAs: owner, path: '/profile' });
    await pressButton('Delete account');
    await screen.findByText(/^Your store, with its products/);
    await screen.findByText(/^Shoppers keep the bills you sent them/);

    await pressButton('Delete my account');

    await screen.findByRole('button', { name: 'Continue with Google' });
    await waitUntil(async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(JSON.stringify(entries)).not.toContain(owner.userId);
      expect((await getAdminAuth().getUsers([{ uid: owner.userId }])).users).toEqual([]);
    });
  });

  it('shows only the progress of a deletion that another device started, then signs out', async () => {
    const shopper = await createTestUser({ isDeleting: true });
    await renderApp({ signedInAs: shopper });
    await screen.findByText(/This can take a few minutes/);
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();

    await getAdminFirestore().doc(`users/${shopper.userId}`).delete();

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });
});
