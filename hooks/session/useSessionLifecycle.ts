import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startQueryPersistence } from '@/api/core/queryPersistence';
import { type AuthUser, watchAuthUser } from '@/api/session/auth';
import { useBackend } from '@/hooks/useServices';
import { activateAccountStorage, createAccountStorage } from '@/state/accountStorage';
import { loadAccountValues } from '@/state/accountValues';
import { type Session, setSession, useSession } from '@/state/session';

/** Follows the signed-in user: loads that account's stored data and erases any other's. */
export function useSessionLifecycle(queryClient: QueryClient): Session {
  const backend = useBackend();

  useEffect(() => {
    let stopPersistence: (() => void) | undefined;
    let lastSwitch = Promise.resolve();

    async function switchAccount(user: AuthUser | null): Promise<void> {
      stopPersistence?.();
      if (!user) setSession({ status: 'signedOut' });
      await activateAccountStorage(user?.uid ?? null);
      await loadAccountValues(user?.uid ?? null);
      queryClient.clear();
      if (!user) return;

      stopPersistence = await startQueryPersistence(queryClient, createAccountStorage(user.uid));
      setSession({ status: 'signedIn', userId: user.uid, suggestedName: user.displayName ?? '' });
    }

    const stopWatching = watchAuthUser(backend, (user) => {
      lastSwitch = lastSwitch.then(() => switchAccount(user));
    });

    return () => {
      stopWatching();
      stopPersistence?.();
      queryClient.clear();
      setSession({ status: 'loading' });
    };
  }, [backend, queryClient]);

  return useSession();
}
