import { useQueryClient } from '@tanstack/react-query';

import { nearbyStoreKeys } from '@/api/discover/nearbyStores';
import { listingKeys } from '@/api/listings/listingKeys';
import { DEVICE_POSITION_KEY } from '@/hooks/location/useDevicePosition';

/** Returns the action of pull to refresh. It does not wait for a position fix, which can be slow. */
export function useRefreshDiscover(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: DEVICE_POSITION_KEY });
    return Promise.all([
      queryClient.invalidateQueries({ queryKey: nearbyStoreKeys.all }),
      queryClient.invalidateQueries({ queryKey: listingKeys.all }),
    ]);
  };
}
