import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { nearbyStoreKeys } from '@/api/discover/nearbyStores';
import { createStore, storeKeys, updateStore } from '@/api/stores/store';
import type { Store, StoreChanges, StoreDetails } from '@/domain/stores/store';
import { useRefreshCatalogue } from '@/hooks/catalogue/useRefreshCatalogue';
import { usePatchProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export function useCreateStore(): UseMutationResult<Store, Error, StoreDetails> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const patchProfile = usePatchProfile();
  return useMutation({
    mutationFn: (details) => createStore(backend, details),
    onSuccess(store) {
      queryClient.setQueryData(storeKeys.owned(store.id), store);
      patchProfile({ storeId: store.id });
      void queryClient.invalidateQueries({ queryKey: nearbyStoreKeys.all });
    },
  });
}

export function useUpdateStore(storeId: string): UseMutationResult<void, Error, StoreChanges> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const refreshCatalogue = useRefreshCatalogue(nearbyStoreKeys.all);
  return useMutation({
    mutationFn: (changes) => updateStore(backend, storeId, changes),
    onSuccess(_result, changes) {
      for (const queryKey of [storeKeys.owned(storeId), storeKeys.detail(storeId)]) {
        queryClient.setQueryData<Store | null>(
          queryKey,
          (store) => store && { ...store, ...changes },
        );
      }
      refreshCatalogue();
    },
  });
}
