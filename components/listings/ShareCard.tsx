import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Photo } from '@/components/ui/Photo';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import type { Listing } from '@/domain/listings/listing';
import { formatDateTime, joinDetails } from '@/locales/format';
import { i18n } from '@/locales/i18n';

import { formatListingTitle, formatPrice } from './listingText';

const QR_CODE_SIZE = 76;

/** A picture outlives the moment of sharing, so it has no relative time. */
function formatDetail(listing: Listing): string {
  switch (listing.type) {
    case 'store':
      return i18n.t(`categories.${listing.category}`);
    case 'product':
      return joinDetails(listing.price !== null && formatPrice(listing), listing.storeName);
    case 'offer':
      return joinDetails(
        listing.storeName,
        i18n.t('listings.endsOn', { date: formatDateTime(listing.endsAt) }),
      );
    case 'reel':
      return listing.storeName;
  }
}

/** What a shared picture shows. An image cannot carry a link, so `url` is a QR code. */
export function ShareCard({ listing, url }: { listing: Listing; url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeScope scheme="light" className="gap-3 bg-surface p-3">
      <Photo
        url={listing.imageUrl}
        category={listing.category}
        version="large"
        iconSize={56}
        className="aspect-[4/3] w-full"
      />
      <View className="flex-row items-center gap-3 p-1">
        <View className="flex-1 gap-0.5">
          <Text variant="label" tone="accent">
            {t('common.appName')}
          </Text>
          <Text variant="title" numberOfLines={2}>
            {formatListingTitle(listing)}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {formatDetail(listing)}
          </Text>
        </View>
        <QrCode errorCorrection="L" value={url} size={QR_CODE_SIZE} />
      </View>
    </ThemeScope>
  );
}
