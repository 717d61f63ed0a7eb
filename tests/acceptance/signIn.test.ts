import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { GoogleAuthProvider, signOut } from 'firebase/auth';

import * as signInScreenModule from '@/components/screens/session/SignInScreen';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { fillField, pressButton } from '@/tests/support/interactions';
import { listOpenListeners } from '@/tests/support/mocks/firestoreListeners';
import { createFixedGoogleSignIn, renderApp } from '@/tests/support/renderApp';
import { createTestAccount, createTestStoreOwner, createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

jest.mock('firebase/firestore', () =>
  jest.requireActual('@/tests/support/mocks/firestoreListeners').createTrackedFirestore(),
);

describe('sign-in', () => {
  it('asks for a display name on first entry and saves it', async () => {
    const { googleAccount, userId } = await createTestAccount();
    await renderApp({ services: { googleSignIn: createFixedGoogleSignIn(googleAccount) } });

    await pressButton('Continue with Google');
    await fillField('Your name', 'Meera');
    await pressButton('Continue');

    await waitUntil(async () => {
      const profile = await getAdminFirestore().doc(`users/${userId}`).get();
      expect(profile.get('displayName')).toBe('Meera');
      expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen();
    });
  });

  it('shows the retry message and stays signed out when sign-in is refused', async () => {
    const googleSignIn = {
      getCredential: async () => GoogleAuthProvider.credential('malformed-id-token'),
      signOut: () => Promise.resolve(),
    };
    const { services } = await renderApp({ services: { googleSignIn } });

    await pressButton('Continue with Google');

    expect(await screen.findByText(/We couldn’t sign you in/)).toBeOnTheScreen();
    expect(services.backend.auth.currentUser).toBeNull();
  });

  it('keeps the session across a restart, with no sign-in screen in between', async () => {
    const shopper = await createTestUser();
    const { restartApp } = await renderApp({ signedInAs: shopper });
    await screen.findByRole('tab', { name: 'Discover' });
    const renderSignInScreen = jest.spyOn(signInScreenModule, 'SignInScreen');

    const { services } = await restartApp();

    await screen.findByRole('tab', { name: 'Discover' });
    expect(services.backend.auth.currentUser?.uid).toBe(shopper.userId);
    expect(renderSignInScreen).not.toHaveBeenCalled();
  });
});

describe('listeners', () => {
  const LIVE_PATHS = [
    '/activity',
    '/bill/missing',
    '/request/missing',
    '/owner/bills',
    '/owner/inbox',
    '/owner/inbox/missing',
  ];

  it('stops those of each screen when the user goes back', async () => {
    await renderApp({ signedInAs: await createTestStoreOwner() });
    await screen.findByText('Corner Bakery');
    const tabListeners = listOpenListeners();
    const countScreenListeners = () =>
      listOpenListeners().filter((listener) => !tabListeners.includes(listener)).length;

    for (const path of LIVE_PATHS) {
      router.push(path);
      await waitUntil(() => expect(countScreenListeners()).toBeGreaterThan(0));

      router.back();

      await waitUntil(() => expect([path, countScreenListeners()]).toEqual([path, 0]));
    }
  });

  it('stops those of every tab at sign-out', async () => {
    const { services } = await renderApp({ signedInAs: await createTestStoreOwner() });
    for (const name of ['Requests', 'Bills', 'My Store']) {
      fireEvent.press(await screen.findByRole('tab', { name }));
      await screen.findByRole('tab', { name, selected: true });
    }
    expect(listOpenListeners()).not.toHaveLength(0);

    await signOut(services.backend.auth);

    await waitUntil(() => expect(listOpenListeners()).toHaveLength(0));
  });
});
