import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { getListingHref, type Listing } from '@/domain/listings/listing';
import { getPublishedAt } from '@/domain/listings/publishedAt';
import { useFollowedUpdates } from '@/hooks/listings/useDiscoverListings';
import { formatTimeAgo, joinDetails } from '@/locales/format';

import { ListingStrip } from './ListingStrip';
import { formatListingTitle } from './listingText';

function UpdateCard({ listing, now }: { listing: Listing; now: number }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const title =
    listing.type === 'reel' ? t('listings.updates.newReel') : formatListingTitle(listing);
  const details = joinDetails(listing.storeName, formatTimeAgo(getPublishedAt(listing), now));

  return (
    <TouchableCard
      label={joinDetails(title, details)}
      onPress={() => router.push(getListingHref(listing))}
      className="w-64 flex-row items-center gap-2.5 p-2"
    >
      <Photo url={listing.imageUrl} category={listing.category} className="h-12 w-12" />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {details}
        </Text>
      </View>
    </TouchableCard>
  );
}

export function FollowedUpdatesStrip(): ReactElement {
  const { t } = useTranslation();
  const { query, listings, now } = useFollowedUpdates();
  return (
    <ListingStrip
      title={t('listings.updates.title')}
      query={query}
      errorMessage={t('listings.updates.loadFailed')}
      skeletonClassName="h-[66px] w-64 rounded-card"
      cards={listings?.map((listing) => (
        <UpdateCard key={listing.id} listing={listing} now={now} />
      ))}
    />
  );
}
