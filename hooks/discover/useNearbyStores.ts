import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getPageItems } from '@/api/core/pageItems';
import { fetchNearbyStores, nearbyStoreKeys } from '@/api/discover/nearbyStores';
import { containsCircle } from '@/domain/geo/coordinates';
import { NEAREST_PAGE_SIZE, type NearestCursor } from '@/domain/geo/nearest';
import type { Store } from '@/domain/stores/store';
import { hasActiveFilter, type StoreFilters } from '@/domain/stores/storeFilters';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useBackend } from '@/hooks/useServices';

import { useLastStoreList } from './useLastStoreList';
import { useVisibleStores } from './useVisibleStores';

export interface NearbyStores {
  query: UseInfiniteQueryResult;
  /** Nearest first; `undefined` while there is nothing to show. */
  stores: Store[] | undefined;
  loadedAt: number | undefined;
  /** No store nearer than this is missing from `stores`. */
  searchedRadiusKm: number;
  /** The last page stopped at its read cap, so the user decides whether to look farther. */
  isReadCapReached: boolean;
}

export function useNearbyStores(filters: StoreFilters): NearbyStores {
  const backend = useBackend();
  const area = useSearchArea();
  const isOnline = useIsOnline();

  const query = useInfiniteQuery({
    queryKey: nearbyStoreKeys.list(area, filters),
    queryFn: ({ pageParam }) => fetchNearbyStores(backend, area, filters, pageParam),
    initialPageParam: null as NearestCursor<Store> | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const { data, dataUpdatedAt } = query;
  const loadedList = useMemo(
    () => data && { area, stores: getPageItems(data), loadedAt: dataUpdatedAt },
    [area, data, dataUpdatedAt],
  );

  // The persisted list is shown while the same area loads, and for any area that cannot load.
  const lastList = useLastStoreList(hasActiveFilter(filters) ? undefined : loadedList);
  const isSameList = lastList && !hasActiveFilter(filters) && containsCircle(lastList.area, area);
  const list = loadedList ?? (isSameList || !isOnline || query.isError ? lastList : undefined);

  const stores = useVisibleStores(list?.stores, filters);

  const lastPage = data?.pages.at(-1);
  const hasResult = loadedList !== undefined || stores.length > 0;
  return {
    query,
    stores: hasResult ? stores : undefined,
    loadedAt: hasResult ? list?.loadedAt : undefined,
    searchedRadiusKm: lastPage?.searchedRadiusKm ?? area.radiusKm,
    isReadCapReached: query.hasNextPage && (lastPage?.items.length ?? 0) < NEAREST_PAGE_SIZE,
  };
}
