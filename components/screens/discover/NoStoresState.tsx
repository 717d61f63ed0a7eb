import MapPinned from 'lucide-react-native/icons/map-pinned';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WidenAreaActions } from '@/components/location/WidenAreaActions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getWiderRadiusKm } from '@/domain/geo/searchArea';
import { hasActiveFilter, type StoreFilters } from '@/domain/stores/storeFilters';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { formatDistance } from '@/locales/format';

interface NoStoresStateProps {
  filters: StoreFilters;
  onClearFilters: () => void;
}

export function NoStoresState({ filters, onClearFilters }: NoStoresStateProps): ReactElement {
  const { t } = useTranslation();
  const { radiusKm } = useSearchArea();
  const radius = formatDistance(radiusKm);

  if (hasActiveFilter(filters)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('discover.noMatchTitle', { radius })}
        message={t(filters.isOpenNow ? 'discover.noneOpenMessage' : 'discover.noMatchMessage')}
      >
        <WidenAreaActions />
        <Button label={t('discover.clearFilters')} variant="plain" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  const canWiden = getWiderRadiusKm(radiusKm) !== null;
  return (
    <EmptyState
      icon={MapPinned}
      title={t(canWiden ? 'discover.emptyTitle' : 'discover.emptyWidestTitle', { radius })}
      message={t('discover.emptyMessage')}
    >
      <WidenAreaActions />
    </EmptyState>
  );
}
