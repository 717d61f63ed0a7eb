import { useQueryClient } from '@tanstack/react-query';

import { offerKeys } from '@/api/offers/offers';
import { productKeys } from '@/api/products/productKeys';
import { reelKeys } from '@/api/reels/reelKeys';

import { useMyStore } from './useMyStore';

/** Returns My Store's pull-to-refresh action. Listeners keep the rest of the screen current. */
export function useRefreshMyStore(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const storeId = useMyStore().id;
  const queryKeys = [productKeys.count(storeId), offerKeys.lists(storeId), reelKeys.own(storeId)];
  return () =>
    Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
