import type { SearchArea } from '@/domain/geo/searchArea';
import type { FeedSession } from '@/domain/reels/feedSession';

export const reelKeys = {
  feed: (area: SearchArea, session: FeedSession) => ['reels', 'feed', area, session] as const,
  linkedListing: (listingId: string | null) => ['reels', 'link', listingId] as const,
  own: (storeId: string) => ['ownReels', storeId] as const,
  ownList: (storeId: string) => ['ownReels', storeId, 'list'] as const,
  ownLiveCount: (storeId: string) => ['ownReels', storeId, 'liveCount'] as const,
  editor: (reelId: string) => ['reels', 'editor', reelId] as const,
};
