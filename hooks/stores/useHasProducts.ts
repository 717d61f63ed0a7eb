import type { UseQueryResult } from '@tanstack/react-query';

import { getHasProductsQuery } from '@/api/stores/storeSetup';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { useBackend } from '@/hooks/useServices';

export function useHasProducts(storeId: string): UseQueryResult<boolean> {
  return useLiveQuery(getHasProductsQuery(useBackend(), storeId));
}
