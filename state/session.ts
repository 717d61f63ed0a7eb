import { create } from 'zustand';

export type Session =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; userId: string; suggestedName: string };

export const useSession = create<Session>(() => ({ status: 'loading' }));

export function setSession(session: Session): void {
  useSession.setState(session, true);
}
