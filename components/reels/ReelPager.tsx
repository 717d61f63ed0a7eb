import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryState';
import type { ReelListing } from '@/domain/listings/listing';
import { getPlaybackState, type PlaybackIntent } from '@/domain/reels/playback';
import { usePagerPosition } from '@/hooks/reels/usePagerPosition';
import { usePlaybackConditions } from '@/hooks/reels/usePlaybackConditions';
import { useServices } from '@/hooks/useServices';

import { ReelPage } from './ReelPage';
import { ReelSkeleton } from './ReelSkeleton';

/** Pages farther than this from the one on screen are empty. */
const RENDER_DISTANCE = 2;
/** The next page of reels loads when no more than this many are left. */
const PREFETCH_DISTANCE = 4;

interface ReelPagerProps {
  reels: ReelListing[];
  query: UseInfiniteQueryResult;
  /** The page after the last reel. */
  endPage: ReactNode;
  initialIndex?: number;
  /** True when the next page loads only on the user's request. */
  isPagingManual?: boolean;
  onIndexChange?: (index: number) => void;
}

/** The player: one reel to a screen, and a last page for loading, failure or the end. */
export function ReelPager({
  reels,
  query,
  endPage,
  initialIndex = 0,
  isPagingManual = false,
  onIndexChange,
}: ReelPagerProps): ReactElement {
  const { t } = useTranslation();
  const { VerticalPager } = useServices();
  const conditions = usePlaybackConditions();
  const reelIds = reels.map(({ id }) => id);
  const { activeIndex, mountKey, mountIndex, selectIndex } = usePagerPosition(
    reelIds,
    initialIndex,
  );
  const [lastTap, setLastTap] = useState<{ reelId: string; intent: PlaybackIntent } | null>(null);

  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const isNearEnd = reels.length - activeIndex <= PREFETCH_DISTANCE;
  const shouldFetch = isNearEnd && hasNextPage && !isFetching && !error && !isPagingManual;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, fetchNextPage, query.dataUpdatedAt]);

  function selectPage(index: number): void {
    if (index === activeIndex) return;
    selectIndex(index);
    setLastTap(null);
    onIndexChange?.(index);
  }

  function renderLastPage(): ReactNode {
    if (query.data !== undefined && !hasNextPage) return endPage;
    if (isPagingManual && !isFetching && !error) {
      return (
        <EmptyState icon={Clapperboard} title={t('reels.feed.moreTitle')}>
          <Button label={t('reels.feed.keepLooking')} onPress={fetchNextPage} />
        </EmptyState>
      );
    }
    const status = { error, isFetching, refetch: () => fetchNextPage() };
    return <QueryFallback query={status} skeleton={<ReelSkeleton />} />;
  }

  function renderReel(reel: ReelListing, offset: number): ReactElement {
    const intent = lastTap?.reelId === reel.id ? lastTap.intent : null;
    return (
      <ReelPage
        key={reel.id}
        reel={reel}
        playback={conditions ? getPlaybackState(offset, intent, conditions) : 'unloaded'}
        isPausedByUser={intent === 'pause'}
        isAwaitingTap={intent === null && conditions?.isOnWifi === false}
        onIntentChange={(nextIntent) => setLastTap({ reelId: reel.id, intent: nextIntent })}
      />
    );
  }

  function renderPage(index: number): ReactNode {
    const offset = index - activeIndex;
    if (Math.abs(offset) > RENDER_DISTANCE) return null;
    const reel = reels[index];
    // If the view could be flattened, toggling aria-hidden would detach the video on each swipe.
    return (
      <View collapsable={false} aria-hidden={offset !== 0} className="flex-1">
        {reel ? renderReel(reel, offset) : renderLastPage()}
      </View>
    );
  }

  return (
    <VerticalPager
      key={mountKey}
      label={t('reels.player.pagerLabel')}
      pageCount={reels.length + 1}
      initialIndex={mountIndex}
      renderPage={renderPage}
      onIndexChange={selectPage}
    />
  );
}
