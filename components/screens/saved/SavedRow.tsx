import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingRow, UnavailableRow } from '@/components/listings/ListingRow';
import { formatListingTitle, formatPrice, formatValidity } from '@/components/listings/listingText';
import { OpenStatus } from '@/components/stores/OpenStatus';
import { AVAILABILITY_TONES } from '@/components/ui/AvailabilityBadge';
import { Badge, type TintTone } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Listing } from '@/domain/listings/listing';
import { isOfferActive } from '@/domain/listings/offerFeed';
import { getOfferPhase } from '@/domain/offers/offer';
import { useSaveToggle } from '@/hooks/reactions/useReaction';
import type { SavedItem } from '@/hooks/reactions/useSavedItems';
import { formatDate, joinDetails } from '@/locales/format';
import { i18n } from '@/locales/i18n';

interface Status {
  price?: string;
  label: string;
  tone: TintTone;
}

/** Returns `null` for a store, which shows its opening status instead. */
function getStatus(listing: Listing, now: number): Status | null {
  switch (listing.type) {
    case 'store':
      return null;
    case 'product':
      return {
        price: formatPrice(listing),
        label: i18n.t(`availability.${listing.availability}`),
        tone: AVAILABILITY_TONES[listing.availability],
      };
    case 'offer':
      return {
        label: formatValidity(listing, now),
        tone: isOfferActive(listing, now) ? 'accent' : 'muted',
      };
    case 'reel':
      return { label: i18n.t('listings.types.reel'), tone: 'muted' };
  }
}

function StatusLine({ price, label, tone }: Status): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
      {price !== undefined && (
        <Text variant="bodyStrong" isNumeric>
          {price}
        </Text>
      )}
      <Badge label={label} tone={tone} />
    </View>
  );
}

export function SavedRow({ item, now }: { item: SavedItem; now: number }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveToggle(item, true);
  const { listing } = item;

  if (!listing) {
    return (
      <UnavailableRow
        detail={joinDetails(
          t(`listings.types.${item.type}`),
          t('listings.saved.savedOn', { date: formatDate(item.savedAt) }),
        )}
        toggle={save}
      />
    );
  }

  const status = getStatus(listing, now);
  return (
    <ListingRow
      listing={listing}
      isDimmed={listing.type === 'offer' && getOfferPhase(listing, now) === 'expired'}
      statusLabel={joinDetails(status?.price, status?.label)}
      status={
        status ? (
          <StatusLine {...status} />
        ) : (
          <OpenStatus hours={listing.hours} timeZone={listing.timeZone} />
        )
      }
      action={
        <IconButton
          label={t('listings.saveItem', { title: formatListingTitle(listing) })}
          icon={Bookmark}
          variant="plain"
          isFilled={save.isActive}
          aria-selected={save.isActive}
          onPress={() => save.setActive(!save.isActive)}
        />
      }
    />
  );
}
