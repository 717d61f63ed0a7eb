import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { Store } from '@/domain/stores/store';
import { useDistanceKm } from '@/hooks/location/useDistanceKm';
import { formatDistance, joinDetails } from '@/locales/format';

export function StoreRow({ store, children }: { store: Store; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const distanceKm = useDistanceKm(store);
  return (
    <View className="flex-row items-center gap-3 py-2">
      <Photo url={store.coverUrl} category={store.category} className="h-touch w-touch" />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {store.name}
        </Text>
        <Text variant="caption" tone="muted">
          {joinDetails(t(`categories.${store.category}`), formatDistance(distanceKm))}
        </Text>
      </View>
      {children}
    </View>
  );
}
