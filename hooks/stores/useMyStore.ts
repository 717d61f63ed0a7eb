import type { UseQueryResult } from '@tanstack/react-query';

import { getOwnedStoreQuery } from '@/api/stores/store';
import type { Store } from '@/domain/stores/store';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

/** The live store of a user whose profile has a `storeId`. */
export function useMyStoreQuery(): UseQueryResult<Store | null> {
  const backend = useBackend();
  const { storeId } = useProfile();
  if (storeId === null) throw new Error('useMyStoreQuery requires a profile with a storeId');
  return useLiveQuery(getOwnedStoreQuery(backend, storeId));
}

/** Returns the user's live store. The My Store tab and every `/owner/` screen have one. */
export function useMyStore(): Store {
  const { data } = useMyStoreQuery();
  if (!data) throw new Error('useMyStore requires a MyStoreGate ancestor');
  return data;
}
