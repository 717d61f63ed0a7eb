import { useLocalSearchParams, useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscoverButton } from '@/components/listings/DiscoverButton';
import { ExcludedContent } from '@/components/moderation/ExcludedContent';
import { MuteButton } from '@/components/reels/MuteButton';
import { ReelFrame } from '@/components/reels/ReelFrame';
import { ReelPager } from '@/components/reels/ReelPager';
import { ReelSkeleton } from '@/components/reels/ReelSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryState';
import { buildReelListing } from '@/domain/listings/buildListing';
import { getListingHref, type ReelListing, reelListingSchema } from '@/domain/listings/listing';
import { reelSchema } from '@/domain/reels/reel';
import { useGoBack } from '@/hooks/core/useGoBack';
import { useListingDetail } from '@/hooks/listings/useListingDetail';
import { useStoreListings } from '@/hooks/listings/useStoreListings';
import { useExclusion } from '@/hooks/moderation/useContentFilter';

/** Plays `reel`, and the store's other reels around it. */
function StoreReelPager({ reel }: { reel: ReelListing }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { storeId, storeName } = reel;
  const { query, listings = [] } = useStoreListings({
    storeId,
    type: 'reel',
    schema: reelListingSchema,
  });
  // Only a list that had loaded before, such as the store's grid, puts reels ahead of this one.
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      listings.findIndex(({ id }) => id === reel.id),
    ),
  );
  const otherReels = listings.filter(({ id }) => id !== reel.id);

  return (
    <ReelPager
      reels={[...otherReels.slice(0, initialIndex), reel, ...otherReels.slice(initialIndex)]}
      query={query}
      initialIndex={initialIndex}
      endPage={
        <EmptyState
          icon={CircleCheck}
          title={t('reels.feed.endTitle')}
          message={t('reels.feed.storeEndMessage', { storeName })}
        >
          <Button
            label={t('listings.detail.viewStore')}
            onPress={() => router.push(getListingHref({ type: 'store', sourceId: storeId }))}
          />
        </EmptyState>
      }
    />
  );
}

function ReelBody({ reelId }: { reelId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useListingDetail({ type: 'reel', sourceId: reelId }, reelSchema);
  const reel = query.data && buildReelListing(query.data.source, query.data.store);
  const exclusion = useExclusion(reel?.storeId, reel?.id);

  if (reel === undefined) return <QueryFallback query={query} skeleton={<ReelSkeleton />} />;
  if (reel && exclusion) {
    const store = { id: reel.storeId, name: reel.storeName };
    return <ExcludedContent exclusion={exclusion} store={store} />;
  }
  if (reel) return <StoreReelPager key={reel.id} reel={reel} />;
  return (
    <EmptyState
      icon={CircleSlash}
      title={t('listings.detail.unavailableTitle')}
      message={t('reels.player.unavailableMessage')}
    >
      <DiscoverButton />
    </EmptyState>
  );
}

export function ReelScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  return (
    <ReelFrame
      header={
        <>
          <IconButton label={t('common.back')} icon={ChevronLeft} onPress={goBack} />
          <View className="flex-1" />
          <MuteButton />
        </>
      }
    >
      <ReelBody reelId={id} />
    </ReelFrame>
  );
}
