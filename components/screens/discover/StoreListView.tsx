import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedStoreCard } from '@/components/listings/BadgedStoreCard';
import { FollowedUpdatesStrip } from '@/components/listings/FollowedUpdatesStrip';
import { NearbyOffersStrip } from '@/components/listings/NearbyOffersStrip';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { StoreFilters } from '@/domain/stores/storeFilters';
import type { NearbyStores } from '@/hooks/discover/useNearbyStores';
import { useRefreshDiscover } from '@/hooks/discover/useRefreshDiscover';

import { NoStoresState } from './NoStoresState';
import { StoreListFooter } from './StoreListFooter';
import { type DiscoverView, ViewToggle } from './ViewToggle';

interface StoreListViewProps {
  nearby: NearbyStores;
  filters: StoreFilters;
  onClearFilters: () => void;
  onChangeView: (view: DiscoverView) => void;
}

export function StoreListView({
  nearby,
  filters,
  onClearFilters,
  onChangeView,
}: StoreListViewProps): ReactElement {
  const { t } = useTranslation();
  const refreshDiscover = useRefreshDiscover();
  const { query, stores, isReadCapReached } = nearby;

  return (
    <PagedList
      query={{ ...query, hasNextPage: query.hasNextPage && !isReadCapReached }}
      items={stores}
      renderItem={(store) => <BadgedStoreCard store={store} />}
      onRefresh={refreshDiscover}
      header={
        <>
          <NearbyOffersStrip category={filters.category} />
          {filters.category === null && <FollowedUpdatesStrip />}
          <SectionHeader title={t('discover.closest')} className="mb-2.5 mt-1">
            <ViewToggle value="list" onChange={onChangeView} />
          </SectionHeader>
        </>
      }
      empty={
        !query.hasNextPage && <NoStoresState filters={filters} onClearFilters={onClearFilters} />
      }
      footer={<StoreListFooter nearby={nearby} />}
    />
  );
}
