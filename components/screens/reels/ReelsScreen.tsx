import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WidenAreaActions } from '@/components/location/WidenAreaActions';
import { MuteButton } from '@/components/reels/MuteButton';
import { ReelFrame } from '@/components/reels/ReelFrame';
import { ReelPager } from '@/components/reels/ReelPager';
import { ReelSkeleton } from '@/components/reels/ReelSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryState';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useReelFeed } from '@/hooks/reels/useReelFeed';
import { formatDistance } from '@/locales/format';

function FeedEnd({
  isEmpty,
  onRestart,
}: {
  isEmpty: boolean;
  onRestart: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const radius = formatDistance(useSearchArea().radiusKm);
  return (
    <EmptyState
      icon={isEmpty ? Clapperboard : CircleCheck}
      title={t(isEmpty ? 'reels.feed.emptyTitle' : 'reels.feed.endTitle', { radius })}
      message={t(isEmpty ? 'reels.feed.emptyMessage' : 'reels.feed.endMessage', { radius })}
    >
      <WidenAreaActions />
      {!isEmpty && (
        <Button label={t('reels.feed.watchAgain')} variant="plain" onPress={onRestart} />
      )}
    </EmptyState>
  );
}

export function ReelsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, reels, isLastPageEmpty, restartFeed, reportIndex } = useReelFeed();

  return (
    <ReelFrame
      header={
        <>
          <Heading variant="display" className="flex-1">
            {t('reels.title')}
          </Heading>
          <IconButton
            label={t('reels.player.refresh')}
            icon={RotateCw}
            disabled={!isOnline}
            onPress={restartFeed}
          />
          <MuteButton />
        </>
      }
    >
      {reels ? (
        <ReelPager
          reels={reels}
          query={query}
          isPagingManual={isLastPageEmpty}
          onIndexChange={reportIndex}
          endPage={<FeedEnd isEmpty={reels.length === 0} onRestart={restartFeed} />}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ReelSkeleton />} />
      )}
    </ReelFrame>
  );
}
