import { MutationCache, QueryClient } from '@tanstack/react-query';

import { RefusalError } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/time/durations';

import { isConnectionError } from './connection';

export const RECOVERY_INTERVAL_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: {
      /** The screen shows the failure itself, so the default toast is left out. */
      showsOwnError?: boolean;
    };
  }
}

/** Repeats a failure once, unless it would recur or has already used up the timeout. */
function shouldRetry(failureCount: number, error: Error): boolean {
  const isFinal = error instanceof RefusalError && error.reason !== 'unreachable';
  return !isFinal && failureCount < 1;
}

export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        retry: shouldRetry,
        // No network event announces that the backend is reachable again.
        refetchInterval: ({ state }) => isConnectionError(state.error) && RECOVERY_INTERVAL_MS,
      },
      // The default mode would queue a mutation silently while offline.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.showsOwnError) onMutationError(error);
      },
    }),
  });
}
