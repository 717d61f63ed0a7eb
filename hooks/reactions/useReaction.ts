import { useQuery, useQueryClient } from '@tanstack/react-query';

import { createPageUpdater } from '@/api/core/pageItems';
import { fetchReactionState, reactionKeys, setReaction } from '@/api/reactions/reactions';
import type { SavedItem } from '@/api/reactions/saved';
import { getListingId, type ListingTarget } from '@/domain/listings/listing';
import type { ReactionKind } from '@/domain/reactions/reaction';
import { MINUTE_MS } from '@/domain/time/durations';
import {
  type CountedToggle,
  type Toggle,
  useCountedToggle,
  useToggle,
} from '@/hooks/core/useToggle';
import { useBackend } from '@/hooks/useServices';

/** Only this user changes the state, so it is read again only for another device's sake. */
const STATE_STALE_TIME_MS = 10 * MINUTE_MS;

function useReactionState(kind: ReactionKind, target: ListingTarget): boolean {
  const backend = useBackend();
  const { data } = useQuery({
    queryKey: reactionKeys.state(kind, target),
    queryFn: () => fetchReactionState(backend, kind, target),
    staleTime: STATE_STALE_TIME_MS,
  });
  return data ?? false;
}

/** Returns a function that sends the state, caches it, and resolves with the like count. */
function useSendReaction(
  kind: ReactionKind,
  target: ListingTarget,
): (isActive: boolean) => Promise<number> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const queryKey = reactionKeys.state(kind, target);
  return async (isActive) => {
    const { likeCount } = await setReaction(backend, kind, target, isActive);
    // A read that started before the write would overwrite the new state.
    await queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, isActive);
    return likeCount;
  };
}

/** The user's like of a product, offer or reel. `likeCount` is the count in its document. */
export function useLike(target: ListingTarget, likeCount: number): CountedToggle {
  return useCountedToggle({
    key: reactionKeys.state('like', target),
    isConfirmedActive: useReactionState('like', target),
    loadedCount: likeCount,
    sendState: useSendReaction('like', target),
  });
}

/** The save toggle for a caller that already knows the confirmed state. */
export function useSaveToggle(target: ListingTarget, isConfirmedActive: boolean): Toggle {
  const queryClient = useQueryClient();
  const sendReaction = useSendReaction('save', target);
  const listingId = getListingId(target.type, target.sourceId);
  const savedLists = { queryKey: reactionKeys.savedLists };

  function removeFromSavedLists(): void {
    queryClient.setQueriesData(
      savedLists,
      createPageUpdater<SavedItem>((items) => items.filter(({ id }) => id !== listingId)),
    );
  }

  return useToggle({
    key: reactionKeys.state('save', target),
    isConfirmedActive,
    async sendState(isActive) {
      await sendReaction(isActive);
      if (!isActive) removeFromSavedLists();
      void queryClient.invalidateQueries({
        ...savedLists,
        refetchType: isActive ? 'active' : 'none',
      });
    },
  });
}

/** Whether the user has saved a store, product, offer or reel. */
export function useSave(target: ListingTarget): Toggle {
  return useSaveToggle(target, useReactionState('save', target));
}
