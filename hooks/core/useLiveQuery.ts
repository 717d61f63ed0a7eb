import { hashKey, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { fetchFirstValue, type LiveQueryOptions } from '@/api/core/subscriptions';

/**
 * A query that a Firestore listener keeps current while the component is mounted. The SDK
 * serves identical listeners from one stream, so the query function adds no reads.
 */
export function useLiveQuery<T>({
  subscribe,
  enabled = true,
  ...options
}: LiveQueryOptions<T> & { enabled?: boolean }): UseQueryResult<T> {
  const queryClient = useQueryClient();
  const query = useQuery({ ...options, enabled, queryFn: () => fetchFirstValue(subscribe) });

  const startListener = useEffectEvent(() =>
    subscribe(
      (data) => queryClient.setQueryData(options.queryKey, data),
      (error) => console.warn(`Listener for ${String(options.queryKey[0])} stopped`, error),
    ),
  );

  // A listener ends at its first error, so it restarts when a retry clears `isError`.
  const queryHash = hashKey(options.queryKey);
  useEffect(() => (enabled ? startListener() : undefined), [enabled, queryHash, query.isError]);

  return query;
}
