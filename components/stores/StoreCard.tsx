import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { Listing } from '@/domain/listings/listing';
import { getListingStore, type StoreSummary } from '@/domain/stores/storeSummary';
import { useOpenStatusText } from '@/hooks/hours/useOpenStatusText';
import { useDistanceKm } from '@/hooks/location/useDistanceKm';
import { formatDistance, joinDetails } from '@/locales/format';

import { OpenStatus } from './OpenStatus';

interface StoreCardProps {
  /** A store, or a listing of any type, whose store is shown. */
  store: StoreSummary | Listing;
  /** An offer's discount text. */
  badge?: string;
  /** Follows the category, as in "Food · 3 min walk". */
  detail?: string;
}

/** A store with its distance and open status. It opens the store's profile. */
export function StoreCard({ store: source, badge, detail }: StoreCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const store = 'storeId' in source ? getListingStore(source) : source;
  const distance = formatDistance(useDistanceKm(store));
  const status = useOpenStatusText(store.hours, store.timeZone);
  const details = joinDetails(t(`categories.${store.category}`), detail);

  return (
    <TouchableCard
      label={store.name}
      accessibilityHint={joinDetails(
        distance,
        details,
        status && status.state + status.detail,
        badge,
      )}
      onPress={() => router.push(`/store/${store.id}`)}
      className="flex-row items-center gap-3 p-2.5"
    >
      <Photo
        url={store.coverUrl}
        category={store.category}
        iconSize={28}
        className="h-[76px] w-[76px]"
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="title" numberOfLines={2} className="flex-1">
            {store.name}
          </Text>
          <Text variant="captionStrong" tone="muted" isNumeric>
            {distance}
          </Text>
        </View>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {details}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <OpenStatus hours={store.hours} timeZone={store.timeZone} className="shrink py-1" />
          {badge !== undefined && <Badge label={badge} tone="accent" />}
        </View>
      </View>
    </TouchableCard>
  );
}
