import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { listingKeys } from '@/api/listings/listingKeys';

/** A tab stays mounted, so on each return it refetches the listings that a save has invalidated. */
export function useRefetchListingsOnFocus(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({
        queryKey: listingKeys.all,
        type: 'active',
        predicate: ({ state }) => state.isInvalidated,
      });
    }, [queryClient]),
  );
}
