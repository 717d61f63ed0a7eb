import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { NO_STORE_FILTERS } from '@/domain/stores/storeFilters';
import { useNearbyStores } from '@/hooks/discover/useNearbyStores';
import { useRefetchListingsOnFocus } from '@/hooks/discover/useRefetchListingsOnFocus';
import { useSearchArea } from '@/hooks/location/useSearchArea';

import { DiscoverHeader } from './DiscoverHeader';
import { StoreFilterChips } from './StoreFilterChips';
import { StoreListView } from './StoreListView';
import { StoreMapView } from './StoreMapView';
import type { DiscoverView } from './ViewToggle';

export function DiscoverScreen(): ReactElement {
  const [view, setView] = useState<DiscoverView>('list');
  const [filters, setFilters] = useState(NO_STORE_FILTERS);
  const area = useSearchArea();
  const nearby = useNearbyStores(filters);
  useRefetchListingsOnFocus();

  // The keys return the list to its top, and the map to the user, when what they show changes.
  return (
    <Screen dataUpdatedAt={nearby.loadedAt}>
      <DiscoverHeader />
      <StoreFilterChips filters={filters} onChange={setFilters} />
      {view === 'list' ? (
        <StoreListView
          key={JSON.stringify([area, filters])}
          nearby={nearby}
          filters={filters}
          onClearFilters={() => setFilters(NO_STORE_FILTERS)}
          onChangeView={setView}
        />
      ) : (
        <StoreMapView
          key={JSON.stringify(area)}
          nearby={nearby}
          filters={filters}
          onChangeView={setView}
        />
      )}
    </Screen>
  );
}
