import { useQueryClient } from '@tanstack/react-query';

/** Returns the pull-to-refresh action for a screen whose parts each have a query of their own. */
export function useRefreshActiveQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
