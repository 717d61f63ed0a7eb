import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORY_COLORS } from '@/constants/theme';
import { getListingHref, type OfferListing } from '@/domain/listings/listing';
import { formatDistance, joinDetails } from '@/locales/format';

import { formatListingTitle, formatValidity } from './listingText';

interface OfferCardProps {
  listing: OfferListing;
  now: number;
  /** Omitted on the store's own page, where the card names neither store nor distance. */
  distanceKm?: number;
  /** Sets the width in a row. */
  className?: string;
}

export function OfferCard({ listing, now, distanceKm, className }: OfferCardProps): ReactElement {
  const router = useRouter();
  const showsStore = distanceKm !== undefined;
  const details = joinDetails(
    showsStore && formatDistance(distanceKm),
    formatValidity(listing, now),
  );

  return (
    <Touchable
      label={joinDetails(formatListingTitle(listing), showsStore && listing.storeName, details)}
      onPress={() => router.push(getListingHref(listing))}
      className={className}
    >
      <ThemeScope
        scheme="light"
        className="grow flex-row items-center gap-3 rounded-card p-3.5"
        style={{ backgroundColor: CATEGORY_COLORS[listing.category].tint }}
      >
        <View className="flex-1 justify-between gap-3 self-stretch">
          <View>
            <Text variant="heading" numberOfLines={2} className="font-geist-extrabold">
              {listing.discountText}
            </Text>
            <Text numberOfLines={2} className="font-fraunces">
              {listing.title}
            </Text>
          </View>
          <View>
            {showsStore && (
              <Text variant="captionStrong" numberOfLines={1}>
                {listing.storeName}
              </Text>
            )}
            <Text variant="caption">{details}</Text>
          </View>
        </View>
        <Photo
          url={listing.imageUrl}
          category={listing.category}
          iconSize={44}
          className="-my-1.5 -mr-1.5 h-28 w-28"
        />
      </ThemeScope>
    </Touchable>
  );
}
