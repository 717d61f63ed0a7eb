import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findShopper } from '@/api/bills/billActions';
import { billKeys } from '@/api/bills/billKeys';
import { isBillCode } from '@/domain/users/billCode';
import { useBackend } from '@/hooks/useServices';

/** Looks up a complete code. Only a connection error is retried, since failures are rate-limited. */
export function useShopperLookup(code: string): UseQueryResult<{ firstName: string }> {
  const backend = useBackend();
  return useQuery({
    queryKey: billKeys.shopper(code),
    queryFn: () => findShopper(backend, code),
    enabled: isBillCode(code),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}
