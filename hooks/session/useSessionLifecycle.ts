import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { reconnectOnRetry } from '@/api/core/connection';
import { startQueryPersistence } from '@/api/core/queryPersistence';
import { PERSISTED_DATA_FORMATS } from '@/api/offline/persistedDataFormats';
import { type AuthUser, watchAuthUser } from '@/api/session/auth';
import { useServices } from '@/hooks/useServices';
import type { Backend } from '@/services/backend/types';
import {
  activateAccountStorage,
  createAccountStorage,
  readStoredUserId,
} from '@/state/accountStorage';
import { loadAccountValues } from '@/state/accountValues';
import { type Session, setSession, useSession } from '@/state/session';

/**
 * Reports the account that has data on this device, until Firebase Auth reports its user. Auth
 * reloads that user over the network first, which takes up to a minute when the backend hangs.
 */
function watchUser(backend: Backend, onChange: (user: AuthUser | null) => void): () => void {
  let isAwaitingAuth = true;
  const stopWatching = watchAuthUser(backend, (user) => {
    isAwaitingAuth = false;
    onChange(user);
  });
  void readStoredUserId().then((uid) => {
    if (isAwaitingAuth && uid !== null) onChange({ uid, displayName: null });
  });
  return () => {
    isAwaitingAuth = false;
    stopWatching();
  };
}

/** Follows the signed-in user: loads that account's stored data and erases any other's. */
export function useSessionLifecycle(queryClient: QueryClient): Session {
  const { backend, files } = useServices();

  useEffect(() => reconnectOnRetry(backend, queryClient), [backend, queryClient]);

  useEffect(() => {
    let loadedUserId: string | null | undefined;
    let stopPersistence: (() => void) | undefined;
    let lastChange = Promise.resolve();

    async function loadAccount(userId: string | null): Promise<void> {
      stopPersistence?.();
      // The previous account's screens unmount before its data goes.
      if (userId === null) setSession({ status: 'signedOut' });
      else if (loadedUserId) setSession({ status: 'loading' });
      loadedUserId = userId;

      await activateAccountStorage(userId);
      await loadAccountValues(userId);
      queryClient.clear();
      if (userId === null) return files.removeExportFiles().catch(console.warn);
      const storage = createAccountStorage(userId);
      stopPersistence = await startQueryPersistence(queryClient, storage, PERSISTED_DATA_FORMATS);
    }

    async function applyUser(user: AuthUser | null): Promise<void> {
      const userId = user?.uid ?? null;
      if (userId !== loadedUserId) await loadAccount(userId);
      if (!user) return;
      setSession({ status: 'signedIn', userId: user.uid, suggestedName: user.displayName ?? '' });
    }

    const stopWatching = watchUser(backend, (user) => {
      lastChange = lastChange.then(() => applyUser(user));
    });

    return () => {
      stopWatching();
      stopPersistence?.();
      queryClient.clear();
      setSession({ status: 'loading' });
    };
  }, [backend, files, queryClient]);

  return useSession();
}
