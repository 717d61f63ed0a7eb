import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { followKeys } from '@/api/follows/follows';
import {
  type BlockedStore,
  blockKeys,
  fetchBlockedStorePage,
  setBlock,
} from '@/api/moderation/blocks';
import { applyFollow } from '@/domain/follows/follow';
import { applyBlock } from '@/domain/moderation/block';
import { usePatchProfile, useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export type { BlockedStore };

/** Each visit reads the list again. An unblocked store leaves it without a read. */
export function useBlockedStores(): UseInfiniteQueryResult<BlockedStore[]> {
  const backend = useBackend();
  const { blockedStoreIds } = useProfile();
  return useInfiniteQuery({
    queryKey: blockKeys.list,
    // A refetch passes the first page's old parameter, so that page takes the current IDs.
    queryFn: ({ pageParam }) => fetchBlockedStorePage(backend, pageParam ?? blockedStoreIds),
    initialPageParam: null as string[] | null,
    getNextPageParam: ({ remainingIds }) => (remainingIds.length > 0 ? remainingIds : null),
    select: ({ pages }) =>
      pages.flatMap((page) => page.items).filter(({ id }) => blockedStoreIds.includes(id)),
    staleTime: 0,
    gcTime: 0,
  });
}

/** `onSuccess` runs even if the change has already unmounted the calling component. */
export function useSetBlock(
  storeId: string,
  onSuccess: () => void,
): UseMutationResult<null, Error, boolean> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const { blockedStoreIds, followedStoreIds } = useProfile();
  const patchProfile = usePatchProfile();
  return useMutation({
    mutationFn: (isBlocked) => setBlock(backend, { storeId, isBlocked }),
    onSuccess(_result, isBlocked) {
      patchProfile({
        blockedStoreIds: applyBlock(blockedStoreIds, { storeId, isBlocked }),
        followedStoreIds: applyFollow(followedStoreIds, storeId, false),
      });
      if (isBlocked) void queryClient.invalidateQueries({ queryKey: followKeys.list });
      onSuccess();
    },
  });
}
