import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { RefusalError } from '@/domain/refusal';
import type { Backend } from '@/services/backend/types';

/** Tells both clients the connectivity, so that Firestore reconnects without its backoff delay. */
export function setOnline(backend: Backend, isOnline: boolean): void {
  if (isOnline === onlineManager.isOnline()) return;
  void (isOnline ? enableNetwork : disableNetwork)(backend.firestore);
  onlineManager.setOnline(isOnline);
}

/** True when the device has a network, and the backend refused the connection or did not answer. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof RefusalError && ['unreachable', 'timeout'].includes(error.reason);
}

/**
 * Reopens Firestore's connection before the first fetch after a connection error. Otherwise every
 * read fails until the SDK's backoff ends, up to a minute later. Returns the unsubscribe function.
 */
export function reconnectOnRetry({ firestore }: Backend, queryClient: QueryClient): () => void {
  let hasFailed = false;
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action } = event;
    if (action.type === 'error' && isConnectionError(action.error)) hasFailed = true;
    if (action.type !== 'fetch' || !hasFailed || !onlineManager.isOnline()) return;

    hasFailed = false;
    // The SDK runs these and the fetch's own read in the order of the calls.
    void disableNetwork(firestore);
    void enableNetwork(firestore);
  });
}
