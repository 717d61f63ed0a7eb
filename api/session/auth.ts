import {
  type Auth,
  type AuthCredential,
  beforeAuthStateChanged,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';

import { sendRequest } from '@/api/core/requests';
import type { Backend } from '@/services/backend/types';
import type { GoogleSignIn } from '@/services/googleSignIn/types';

const SIGN_IN_TIMEOUT_MS = 15_000;

let awaitedSignInCount = 0;

export interface AuthUser {
  uid: string;
  displayName: string | null;
}

export function watchAuthUser(
  backend: Backend,
  onChange: (user: AuthUser | null) => void,
): () => void {
  return onAuthStateChanged(backend.auth, onChange);
}

/** A request cannot be aborted, so one that completes after its timeout is kept from signing in. */
function exchangeCredential(auth: Auth, credential: AuthCredential): Promise<unknown> {
  const removeGuard = beforeAuthStateChanged(auth, (user) => {
    if (user && awaitedSignInCount === 0)
      throw new Error('The sign-in completed after its timeout');
  });
  return signInWithCredential(auth, credential).finally(removeGuard);
}

/** Resolves without signing in when the user cancels Google's account picker. */
export async function signInWithGoogle(
  backend: Backend,
  googleSignIn: GoogleSignIn,
): Promise<void> {
  const credential = await googleSignIn.getCredential();
  if (!credential) return;
  awaitedSignInCount += 1;
  try {
    await sendRequest(() => exchangeCredential(backend.auth, credential), SIGN_IN_TIMEOUT_MS);
  } finally {
    awaitedSignInCount -= 1;
  }
}

export async function signOutUser(backend: Backend, googleSignIn: GoogleSignIn): Promise<void> {
  await Promise.all([signOut(backend.auth), googleSignIn.signOut()]);
}
