import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { fetchMapStores, type MapStores, nearbyStoreKeys } from '@/api/discover/nearbyStores';
import { containsCircle } from '@/domain/geo/coordinates';
import { type CountedCell, limitViewport, subtractDocuments } from '@/domain/geo/mapContent';
import { getEnclosingCircle, type Viewport } from '@/domain/geo/viewport';
import type { Store } from '@/domain/stores/store';
import type { StoreFilters } from '@/domain/stores/storeFilters';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useBackend } from '@/hooks/useServices';

import { useVisibleStores } from './useVisibleStores';

/** Consecutive viewport changes load only the last viewport. */
const LOAD_DELAY_MS = 400;

export interface MapStoresState {
  query: UseQueryResult<MapStores>;
  stores: Store[];
  /** The stores that are counted but not in `stores`. "Open now" does not apply to them. */
  cells: CountedCell[];
}

/** Loads the stores in `viewport`. `listStores`, which are already loaded, show at once. */
export function useMapStores(
  viewport: Viewport,
  filters: StoreFilters,
  listStores: Store[] | undefined,
): MapStoresState {
  const backend = useBackend();
  const area = useSearchArea();
  const { category } = filters;
  const [requestedViewport, setRequestedViewport] = useState<Viewport | null>(null);

  const query = useQuery({
    queryKey: nearbyStoreKeys.map(area, requestedViewport, category),
    queryFn: requestedViewport
      ? () => fetchMapStores(backend, area, requestedViewport, category)
      : skipToken,
    placeholderData: keepPreviousData,
  });

  const { data, isFetching } = query;
  const isLoaded = [getEnclosingCircle(viewport), area].some(
    (circle) => data?.completeArea && containsCircle(data.completeArea, circle),
  );
  useEffect(() => {
    if (isLoaded || isFetching) return;
    const timer = setTimeout(
      () => setRequestedViewport(limitViewport(viewport, area)),
      LOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isLoaded, isFetching, viewport, area]);

  const loadedStores = useMemo(
    () => [...(listStores ?? []), ...(data?.items ?? [])],
    [listStores, data],
  );
  const stores = useVisibleStores(loadedStores, filters);
  const cells = useMemo(
    () => (data?.category === category ? subtractDocuments(data.cells, stores) : []),
    [data, category, stores],
  );

  return { query, stores, cells };
}
