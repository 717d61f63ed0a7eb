import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { followKeys } from '@/api/follows/follows';
import {
  type BlockedStore,
  blockKeys,
  fetchBlockedStores,
  setBlock,
} from '@/api/moderation/blocks';
import { applyFollow } from '@/domain/follows/follow';
import { applyBlock } from '@/domain/moderation/block';
import { usePatchProfile, useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export type { BlockedStore };

/** Each visit reads the list again. An unblocked store leaves it without a read. */
export function useBlockedStores(): UseQueryResult<BlockedStore[]> {
  const backend = useBackend();
  const { blockedStoreIds } = useProfile();
  return useQuery({
    queryKey: blockKeys.list,
    queryFn: () => fetchBlockedStores(backend, blockedStoreIds),
    select: (stores) => stores.filter(({ id }) => blockedStoreIds.includes(id)),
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
