import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider } from 'firebase/auth';

import type { GoogleSignIn } from './types';

export function createGoogleSignIn(clientIds: {
  webClientId: string;
  iosClientId: string;
}): GoogleSignIn {
  GoogleSignin.configure(clientIds);
  return {
    async getCredential() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      return GoogleAuthProvider.credential(response.data.idToken);
    },
    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}
