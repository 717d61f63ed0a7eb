import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { getPageItems } from '@/api/core/pageItems';
import { PAGING_OPTIONS } from '@/api/core/paging';
import { fetchFollowedStorePage, type FollowedStore, followKeys } from '@/api/follows/follows';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export type { FollowedStore };

export function useFollowedStores(): UseInfiniteQueryResult<FollowedStore[]> {
  const backend = useBackend();
  const { id: userId } = useProfile();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: followKeys.list,
    queryFn: ({ pageParam }) => fetchFollowedStorePage(backend, userId, pageParam),
    select: getPageItems,
  });
}
