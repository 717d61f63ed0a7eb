import { useQueryClient } from '@tanstack/react-query';

/**
 * Returns the function to call after the owner changes their store or its content. It refetches
 * `ownerKeys`, and marks all other data stale, so that the shopper's screens reload when opened.
 */
export function useRefreshCatalogue(...ownerKeys: (readonly string[])[]): () => void {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ refetchType: 'none' });
    ownerKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
  };
}
