import { useRouter } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatListingTitle } from '@/components/listings/listingText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import { VIDEO_CONTROL_STYLE } from '@/constants/videoColors';
import { getListingHref, type ReelListing, reelListingSchema } from '@/domain/listings/listing';
import { useStoreListings } from '@/hooks/listings/useStoreListings';
import { formatNumber } from '@/locales/format';

import { buildGridRows, type StoreTab } from './storeTab';

const COLUMN_COUNT = 3;

function ReelTile({ reel }: { reel: ReelListing }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Touchable
      label={t('reels.storeTab.open', { title: formatListingTitle(reel) })}
      onPress={() => router.push(getListingHref(reel))}
    >
      <Photo url={reel.imageUrl} category={reel.category} className="aspect-[9/16] w-full" />
      <ThemeScope
        scheme="dark"
        className="absolute bottom-1.5 left-1.5 min-h-6 flex-row items-center gap-1 rounded-full px-2"
        style={VIDEO_CONTROL_STYLE}
      >
        <Icon icon={reel.likeCount > 0 ? Heart : Play} size={12} isFilled />
        {reel.likeCount > 0 && <Text variant="captionStrong">{formatNumber(reel.likeCount)}</Text>}
      </ThemeScope>
    </Touchable>
  );
}

export function useReelTab(storeId: string): StoreTab {
  const { t } = useTranslation();
  const { query, listings, count } = useStoreListings({
    storeId,
    type: 'reel',
    schema: reelListingSchema,
  });

  return {
    label: t('reels.title'),
    count,
    query,
    rows: listings && buildGridRows(listings, COLUMN_COUNT, (reel) => <ReelTile reel={reel} />),
    empty: (
      <EmptyState
        icon={Clapperboard}
        title={t('reels.storeTab.emptyTitle')}
        message={t('reels.storeTab.emptyMessage')}
      />
    ),
    skeleton: (
      <SkeletonGroup className="flex-row gap-2.5">
        {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
          <Skeleton key={columnIndex} className="aspect-[9/16] flex-1" />
        ))}
      </SkeletonGroup>
    ),
  };
}
