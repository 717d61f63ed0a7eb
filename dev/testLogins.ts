import { type AuthCredential, GoogleAuthProvider } from 'firebase/auth';

export interface GoogleAccount {
  /** The Google subject. The seed also uses it as the Firebase user ID. */
  id: string;
  displayName: string;
  email: string;
}

export const TEST_LOGINS = {
  shopper: { id: 'test-shopper', displayName: 'Asha Rao', email: 'asha@example.com' },
  owner: { id: 'test-owner', displayName: 'Vikram Shah', email: 'vikram@example.com' },
  newUser: { id: 'test-new-user', displayName: 'Meera Nair', email: 'meera@example.com' },
  moderator: { id: 'test-moderator', displayName: 'Kiran', email: 'kiran@example.com' },
} satisfies Record<string, GoogleAccount>;

export type TestLoginName = keyof typeof TEST_LOGINS;

/** The Auth emulator accepts plain JSON claims in place of a signed Google ID token. */
export function createTestCredential({ id, displayName, email }: GoogleAccount): AuthCredential {
  const claims = { sub: id, name: displayName, email, email_verified: true };
  return GoogleAuthProvider.credential(JSON.stringify(claims));
}
