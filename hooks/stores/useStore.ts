import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchStore, storeKeys } from '@/api/stores/store';
import type { Store } from '@/domain/stores/store';
import { useBackend } from '@/hooks/useServices';

/** The data is `null` for a store that is deleted, or hidden from this user. */
export function useStore(storeId: string): UseQueryResult<Store | null> {
  const backend = useBackend();
  return useQuery({
    queryKey: storeKeys.detail(storeId),
    queryFn: () => fetchStore(backend, storeId),
  });
}
