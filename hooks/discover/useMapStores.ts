import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { fetchMapStores, type MapStores, nearbyStoreKeys } from '@/api/discover/nearbyStores';
import { containsCircle } from '@/domain/geo/coordinates';
import { getEnclosingCircle, type Viewport } from '@/domain/geo/viewport';
import type { Store } from '@/domain/stores/store';
import type { StoreFilters } from '@/domain/stores/storeFilters';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useBackend } from '@/hooks/useServices';

import { useVisibleStores } from './useVisibleStores';

/** A run of pans loads only the area where it ends. */
const RELOAD_DELAY_MS = 400;

export interface MapStoresState {
  query: UseQueryResult<MapStores>;
  stores: Store[];
}

/** Loads the stores in `viewport`. `listStores`, which are already loaded, show at once. */
export function useMapStores(
  viewport: Viewport,
  filters: StoreFilters,
  listStores: Store[] | undefined,
): MapStoresState {
  const backend = useBackend();
  const area = useSearchArea();
  const [loadedViewport, setLoadedViewport] = useState(viewport);

  const requestedArea = getEnclosingCircle(loadedViewport);
  const query = useQuery({
    queryKey: nearbyStoreKeys.map(area, requestedArea, filters),
    queryFn: () => fetchMapStores(backend, area, requestedArea, filters),
    placeholderData: keepPreviousData,
  });

  const { data } = query;
  const isLoaded =
    data !== undefined &&
    (containsCircle(data.loadedArea, getEnclosingCircle(viewport)) ||
      containsCircle(data.loadedArea, area));
  useEffect(() => {
    if (isLoaded || query.isFetching) return;
    const timer = setTimeout(() => setLoadedViewport(viewport), RELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, query.isFetching, viewport]);

  const allStores = useMemo(
    () => [...(listStores ?? []), ...(data?.stores ?? [])],
    [listStores, data],
  );
  const stores = useVisibleStores(allStores, filters);

  return { query, stores };
}
