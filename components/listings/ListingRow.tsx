import { useRouter } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { getListingHref, type Listing } from '@/domain/listings/listing';
import type { Toggle } from '@/hooks/core/useToggle';
import { useDistanceKm } from '@/hooks/location/useDistanceKm';
import { formatDistance, joinDetails } from '@/locales/format';

import { formatListingTitle } from './listingText';

const ROW_CLASSES = 'flex-row items-center gap-2 p-2.5';
const THUMBNAIL_CLASSES = { regular: 'h-[68px] w-[68px]', compact: 'h-12 w-12' };

type RowSize = keyof typeof THUMBNAIL_CLASSES;

interface ListingRowProps {
  listing: Listing;
  /** A last line, such as a price. */
  status?: ReactNode;
  /** What a screen reader announces for `status`. */
  statusLabel?: string;
  isDimmed?: boolean;
  size?: RowSize;
  /** The control at the end of the row. */
  action: ReactNode;
}

/** A listing of any type in a list of the user's own. It opens the listing's screen. */
export function ListingRow({
  listing,
  status,
  statusLabel,
  isDimmed = false,
  size = 'regular',
  action,
}: ListingRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const title = formatListingTitle(listing);
  const details = joinDetails(
    listing.type === 'store' ? t(`categories.${listing.category}`) : listing.storeName,
    formatDistance(useDistanceKm(listing)),
  );

  return (
    <Card className={ROW_CLASSES}>
      <Touchable
        label={joinDetails(title, details, statusLabel)}
        onPress={() => router.push(getListingHref(listing))}
        className="flex-1 flex-row items-center gap-3"
      >
        <Photo
          url={listing.imageUrl}
          category={listing.category}
          className={mergeClassNames(
            THUMBNAIL_CLASSES[size],
            isDimmed ? 'opacity-50' : 'opacity-100',
          )}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong" tone={isDimmed ? 'muted' : 'foreground'} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {details}
          </Text>
          {status}
        </View>
      </Touchable>
      {action}
    </Card>
  );
}

interface UnavailableRowProps {
  detail: string;
  /** The save or follow that keeps the item in the list. */
  toggle: Toggle;
  size?: RowSize;
}

/** The row of an item that has been hidden or deleted. */
export function UnavailableRow({
  detail,
  toggle,
  size = 'regular',
}: UnavailableRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className={ROW_CLASSES}>
      <View
        className={mergeClassNames(
          THUMBNAIL_CLASSES[size],
          'mr-1 items-center justify-center rounded-control bg-subtle',
        )}
      >
        <Icon icon={CircleSlash} size={24} tone="muted" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" tone="muted">
          {t('listings.unavailable')}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
      <TextButton
        label={t('common.remove')}
        tone={toggle.isActive ? 'foreground' : 'muted'}
        disabled={!toggle.isActive}
        onPress={() => toggle.setActive(false)}
        className="px-1.5"
      />
    </Card>
  );
}
