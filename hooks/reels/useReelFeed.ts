import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { fetchFeedPage, type ReelFeedCursor } from '@/api/reels/feed';
import { reelKeys } from '@/api/reels/reelKeys';
import type { ReelListing } from '@/domain/listings/listing';
import { type FeedSession, isSessionOutdated } from '@/domain/reels/feedSession';
import { useVisibleListings } from '@/hooks/listings/useVisibleListings';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

interface ReelFeed {
  query: UseInfiniteQueryResult;
  /** `undefined` until the first page has loaded. */
  reels: ReelListing[] | undefined;
  /** True after a page that reached its read limit without finding a reel. */
  isLastPageEmpty: boolean;
  restartFeed: () => void;
  reportIndex: (index: number) => void;
}

/** The Reels tab's feed. It starts again only when the area changes or the tab is selected. */
export function useReelFeed(): ReelFeed {
  const backend = useBackend();
  const navigation = useNavigation();
  const area = useSearchArea();
  const { followedStoreIds } = useProfile();
  const createSession = (): FeedSession => ({ followedStoreIds, startedAt: Date.now() });
  const [session, setSession] = useState(createSession);
  const activeIndexRef = useRef(0);

  const query = useInfiniteQuery({
    queryKey: reelKeys.feed(area, session),
    queryFn: ({ pageParam }) =>
      fetchFeedPage(backend, { area, followedStoreIds: session.followedStoreIds }, pageParam),
    initialPageParam: null as ReelFeedCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 'static',
    gcTime: 0,
  });

  function restartFeed(): void {
    activeIndexRef.current = 0;
    setSession(createSession());
  }

  // Unlike `focus`, the tab navigator's `state` event is not sent on a return from a store's page.
  const handleTabChange = useEffectEvent(() => {
    const isOutdated = isSessionOutdated(session, createSession(), activeIndexRef.current);
    if (navigation.isFocused() && isOutdated) restartFeed();
  });
  useEffect(() => navigation.addListener('state', () => handleTabChange()), [navigation]);

  const pages = query.data?.pages;
  return {
    query,
    reels: useVisibleListings(pages?.flatMap((page) => page.items)).listings,
    isLastPageEmpty: pages?.at(-1)?.items.length === 0,
    restartFeed,
    reportIndex(index) {
      activeIndexRef.current = index;
    },
  };
}
