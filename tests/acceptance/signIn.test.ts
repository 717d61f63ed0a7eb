import { screen } from '@testing-library/react-native';
import { GoogleAuthProvider } from 'firebase/auth';

import * as signInScreenModule from '@/components/screens/session/SignInScreen';
import { getAdminFirestore } from '@/tests/support/adminSdk';
import { fillField, pressButton } from '@/tests/support/interactions';
import { createFixedGoogleSignIn, renderApp } from '@/tests/support/renderApp';
import { createTestAccount, createTestUser } from '@/tests/support/testUsers';
import { waitUntil } from '@/tests/support/waitUntil';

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
