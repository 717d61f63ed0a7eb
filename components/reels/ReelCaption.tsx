import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatListingTitle, formatPrice } from '@/components/listings/listingText';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getListingHref, type Listing, type ReelListing } from '@/domain/listings/listing';
import { useDistanceKm } from '@/hooks/location/useDistanceKm';
import { useLinkedListing } from '@/hooks/reels/useLinkedListing';
import { useProfile } from '@/hooks/users/useProfile';
import { formatDistance, joinDetails } from '@/locales/format';

const COLLAPSED_LINE_COUNT = 2;

function LinkedListingButton({ listing }: { listing: Listing }): ReactElement {
  const router = useRouter();
  const title = formatListingTitle(listing);
  const price = listing.type === 'product' && listing.price !== null && formatPrice(listing);
  return (
    <Touchable
      role="link"
      label={joinDetails(title, price)}
      onPress={() => router.push(getListingHref(listing))}
      className="mb-1 min-h-touch max-w-full flex-row items-center gap-2 rounded-control bg-subtle py-1 pl-1 pr-2"
    >
      <Photo
        url={listing.imageUrl}
        category={listing.category}
        iconSize={16}
        className="h-9 w-9 rounded-lg"
      />
      <Text variant="captionStrong" numberOfLines={1} className="shrink">
        {title}
      </Text>
      {price && <Text variant="caption">{price}</Text>}
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
}

function StoreLink({ reel }: { reel: ReelListing }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { storeId, storeName } = reel;
  const details = joinDetails(
    formatDistance(useDistanceKm(reel)),
    useProfile().followedStoreIds.includes(storeId) && t('listings.following'),
  );
  return (
    <Touchable
      role="link"
      label={t('reels.player.openStore', { storeName })}
      accessibilityHint={details}
      onPress={() => router.push(getListingHref({ type: 'store', sourceId: storeId }))}
      className="min-h-touch max-w-full flex-row items-center gap-2.5"
    >
      <Photo
        url={reel.storeCoverUrl}
        category={reel.category}
        iconSize={18}
        className="h-10 w-10 rounded-full"
      />
      <View className="shrink">
        <Text variant="bodyStrong" numberOfLines={1}>
          {storeName}
        </Text>
        <Text variant="caption">{details}</Text>
      </View>
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
}

/** The linked product or offer, the store, and the caption, which a tap expands. */
export function ReelCaption({ reel }: { reel: ReelListing }): ReactElement {
  const linkedListing = useLinkedListing(reel);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="items-start gap-1.5">
      {linkedListing && <LinkedListingButton listing={linkedListing} />}
      <StoreLink reel={reel} />
      {reel.title !== '' && (
        <Touchable
          label={reel.title}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-touch max-w-full"
        >
          <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{reel.title}</Text>
        </Touchable>
      )}
    </View>
  );
}
