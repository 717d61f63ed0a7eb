import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type StoreChanges, storeKeys, updateStore } from '@/api/stores/store';
import type { Store } from '@/domain/stores/store';
import { useBackend } from '@/hooks/useServices';

export function useUpdateStore(storeId: string): UseMutationResult<void, Error, StoreChanges> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateStore(backend, storeId, changes),
    onSuccess(_result, changes) {
      for (const queryKey of [storeKeys.owned(storeId), storeKeys.detail(storeId)]) {
        queryClient.setQueryData<Store | null>(
          queryKey,
          (store) => store && { ...store, ...changes },
        );
      }
    },
  });
}
