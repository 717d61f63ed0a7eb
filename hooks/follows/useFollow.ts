import { useQueryClient } from '@tanstack/react-query';

import { followKeys, setFollow } from '@/api/follows/follows';
import { userKeys } from '@/api/users/profile';
import { applyFollow } from '@/domain/follows/follow';
import type { User } from '@/domain/users/user';
import { type CountedToggle, useCountedToggle } from '@/hooks/core/useToggle';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

/** The user's follow of a store. Pass the store's `followerCount` to show `count`. */
export function useFollow(storeId: string, followerCount = 0): CountedToggle {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const profile = useProfile();

  return useCountedToggle({
    key: followKeys.state(storeId),
    isConfirmedActive: profile.followedStoreIds.includes(storeId),
    loadedCount: followerCount,
    async sendState(isFollowing) {
      const result = await setFollow(backend, storeId, isFollowing);
      queryClient.setQueryData<User>(
        userKeys.profile(profile.id),
        (user) =>
          user && {
            ...user,
            followedStoreIds: applyFollow(user.followedStoreIds, storeId, isFollowing),
          },
      );
      // An open Following list keeps an unfollowed row, so that the user can undo it.
      void queryClient.invalidateQueries({ queryKey: followKeys.list, refetchType: 'none' });
      return result.followerCount;
    },
  });
}
