import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import type { NearbyStores } from '@/hooks/discover/useNearbyStores';
import { formatDistance } from '@/locales/format';

/** Says how far the list reaches, and offers to continue a search that hit its read cap. */
export function StoreListFooter({ nearby }: { nearby: NearbyStores }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, stores = [], searchedRadiusKm, isReadCapReached } = nearby;
  const distance = formatDistance(searchedRadiusKm);

  if (!query.isSuccess || query.isFetchingNextPage) return null;
  if (isReadCapReached) {
    const lookFartherButton = (
      <Button
        label={t('discover.lookFarther')}
        variant={stores.length === 0 ? 'primary' : 'secondary'}
        onPress={query.fetchNextPage}
        isDisabled={!isOnline}
      />
    );
    const message = t('discover.searchedSoFar', { distance });
    return stores.length === 0 ? (
      <EmptyState icon={Telescope} title={t('discover.noMatchYet')} message={message}>
        {lookFartherButton}
      </EmptyState>
    ) : (
      <View className="gap-3 py-5">
        <Text tone="muted" className="text-center">
          {message}
        </Text>
        {lookFartherButton}
      </View>
    );
  }
  if (query.hasNextPage || stores.length === 0) return null;
  return (
    <Text variant="caption" tone="muted" className="pt-5 text-center">
      {t('discover.endOfList', { distance })}
    </Text>
  );
}
