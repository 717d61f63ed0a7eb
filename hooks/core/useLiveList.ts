import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { LiveQueryOptions } from '@/api/core/subscriptions';

import { useLiveQuery } from './useLiveQuery';

const DEFAULT_INITIAL_COUNT = 20;

export interface LiveList<T> extends Pick<UseQueryResult, 'error' | 'isFetching'> {
  /** `undefined` until the first items have loaded. */
  items: T[] | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<void>;
  refetch: () => Promise<unknown>;
}

/**
 * A list for `PagedList` that one listener keeps current. Each further page doubles the
 * listener's limit, so scrolling reads each document about twice at most.
 */
export function useLiveList<T>(
  getQuery: (maxCount: number) => LiveQueryOptions<T[]>,
  initialCount = DEFAULT_INITIAL_COUNT,
): LiveList<T> {
  const queryClient = useQueryClient();
  const [maxCount, setMaxCount] = useState(initialCount);
  const { data, error, isFetching, refetch } = useLiveQuery(getQuery(maxCount));
  const previousItems =
    maxCount > initialCount
      ? queryClient.getQueryData<T[]>(getQuery(maxCount / 2).queryKey)
      : undefined;

  return {
    items: data ?? previousItems,
    error,
    isFetching,
    refetch,
    hasNextPage: data?.length === maxCount,
    isFetchingNextPage: isFetching && !data && previousItems !== undefined,
    fetchNextPage: async () => setMaxCount(maxCount * 2),
  };
}
