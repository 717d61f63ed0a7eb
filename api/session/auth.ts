import { onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';

import { sendRequest } from '@/api/core/requests';
import type { Backend } from '@/services/backend/types';
import type { GoogleSignIn } from '@/services/googleSignIn/types';

const SIGN_IN_TIMEOUT_MS = 15_000;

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

/** Resolves without signing in when the user cancels Google's account picker. */
export async function signInWithGoogle(
  backend: Backend,
  googleSignIn: GoogleSignIn,
): Promise<void> {
  const credential = await googleSignIn.getCredential();
  if (!credential) return;
  await sendRequest(() => signInWithCredential(backend.auth, credential), SIGN_IN_TIMEOUT_MS);
}

export async function signOutUser(backend: Backend, googleSignIn: GoogleSignIn): Promise<void> {
  await Promise.all([signOut(backend.auth), googleSignIn.signOut()]);
}
