import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { PERSISTED_QUERY_OPTIONS } from '@/api/core/queryPersistence';
import { nearbyStoreKeys } from '@/api/discover/nearbyStores';
import type { Circle } from '@/domain/geo/coordinates';
import type { Store } from '@/domain/stores/store';

const MAX_PERSISTED_STORE_COUNT = 100;

export interface StoreList {
  area: Circle;
  stores: Store[];
  loadedAt: number;
}

/**
 * Persists `currentList` and returns the last list persisted. One entry, without cursors, keeps
 * the stored cache small however many places the user visits.
 */
export function useLastStoreList(currentList: StoreList | undefined): StoreList | undefined {
  const queryClient = useQueryClient();
  const { data } = useQuery<StoreList>({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: nearbyStoreKeys.lastList,
    queryFn: skipToken,
  });

  useEffect(() => {
    if (!currentList) return;
    queryClient.setQueryData<StoreList>(nearbyStoreKeys.lastList, {
      ...currentList,
      stores: currentList.stores.slice(0, MAX_PERSISTED_STORE_COUNT),
    });
  }, [queryClient, currentList]);

  return data;
}
