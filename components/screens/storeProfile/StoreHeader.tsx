import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HiddenStoreNotice } from '@/components/stores/HiddenStoreNotice';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Store } from '@/domain/stores/store';
import { useDistanceKm } from '@/hooks/location/useDistanceKm';
import { openDirections } from '@/hooks/stores/storeActions';
import { formatDistance, formatNumber, joinDetails } from '@/locales/format';

import { StoreHours } from './StoreHours';

interface StoreHeaderProps {
  store: Store;
  /** The row of buttons. */
  children: ReactNode;
}

/** The cover and details. It goes inside the page margin, which the cover extends past. */
export function StoreHeader({ store, children }: StoreHeaderProps): ReactElement {
  const { t } = useTranslation();
  const distanceKm = useDistanceKm(store);
  const { name, category, description, address, followerCount } = store;
  const followerText =
    followerCount > 0 &&
    t('stores.followerCount', { count: followerCount, value: formatNumber(followerCount) });

  return (
    <View className="-mx-4">
      <Photo
        url={store.coverUrl}
        category={category}
        version="large"
        iconSize={56}
        className="h-[250px] rounded-none"
      />
      <View className="-mt-6 gap-2 rounded-t-3xl bg-background px-4 pt-4">
        <HiddenStoreNotice store={store} />
        <View>
          <Text role="heading" variant="display">
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {joinDetails(t(`categories.${category}`), formatDistance(distanceKm), followerText)}
          </Text>
        </View>
        {description !== '' && <Text>{description}</Text>}
        <View>
          <StoreHours hours={store.hours} timeZone={store.timeZone} />
          <Touchable
            role="link"
            label={t('stores.directionsTo', { destination: address || name })}
            onPress={() => openDirections(store)}
            className="min-h-touch flex-row items-center gap-2"
          >
            <Icon icon={MapPin} size={18} />
            <Text className="flex-1">{address || t('stores.noAddress')}</Text>
            <Icon icon={ArrowUpRight} size={18} tone="muted" />
          </Touchable>
        </View>
        <View className="flex-row flex-wrap gap-2">{children}</View>
      </View>
    </View>
  );
}
