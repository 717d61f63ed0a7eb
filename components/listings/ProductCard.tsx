import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AVAILABILITY_TONES } from '@/components/ui/AvailabilityBadge';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getListingHref, type ProductListing } from '@/domain/listings/listing';
import { useSave } from '@/hooks/reactions/useReaction';
import { joinDetails } from '@/locales/format';

import { formatPrice } from './listingText';

function SaveOverlay({ listing }: { listing: ProductListing }): ReactElement {
  const { t } = useTranslation();
  const { isActive, setActive } = useSave(listing);
  return (
    <Touchable
      label={t('listings.saveItem', { title: listing.title })}
      aria-selected={isActive}
      onPress={() => setActive(!isActive)}
      className="absolute right-0.5 top-0.5 h-touch w-touch items-center justify-center"
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-surface">
        <Icon icon={Bookmark} size={16} isFilled={isActive} />
      </View>
    </Touchable>
  );
}

interface ProductCardProps {
  listing: ProductListing;
  /** Follows the availability, such as "2 h ago". */
  availabilityNote?: string;
  /** A last line, such as "Stride Sports · 400 m". */
  detail?: string;
}

/** A tile for a grid of two columns. It is as wide as its parent. */
export function ProductCard({ listing, availabilityNote, detail }: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const price = formatPrice(listing);
  const availability = t(`availability.${listing.availability}`);

  return (
    <View>
      <Touchable
        label={joinDetails(listing.title, price, availability, detail)}
        onPress={() => router.push(getListingHref(listing))}
      >
        <Photo
          url={listing.imageUrl}
          category={listing.category}
          iconSize={36}
          className="mb-2 aspect-square w-full rounded-card"
        />
        <Text
          variant={listing.price === null ? 'bodyStrong' : 'title'}
          tone={listing.price === null ? 'muted' : 'foreground'}
          isNumeric
          numberOfLines={1}
        >
          {price}
        </Text>
        <Text numberOfLines={2}>{listing.title}</Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          <Text variant="captionStrong" tone={AVAILABILITY_TONES[listing.availability]}>
            {availability}
          </Text>
          {availabilityNote !== undefined && ` · ${availabilityNote}`}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Touchable>
      <SaveOverlay listing={listing} />
    </View>
  );
}
