import type { AuthCredential } from 'firebase/auth';

export interface GoogleSignIn {
  /** Resolves to `null` when the user cancels. */
  getCredential(): Promise<AuthCredential | null>;
  signOut(): Promise<void>;
}
