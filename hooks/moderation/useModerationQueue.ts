import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PAGING_OPTIONS } from '@/api/core/paging';
import {
  fetchCasePage,
  fetchIsModerator,
  reportKeys,
  resolveReport,
} from '@/api/moderation/reports';
import type {
  ModerationCase,
  QueueFilter,
  Resolution,
  ResolutionResult,
} from '@/domain/moderation/moderationCase';
import { useBackend } from '@/hooks/useServices';

export function useIsModerator(): UseQueryResult<boolean> {
  const backend = useBackend();
  return useQuery({ queryKey: reportKeys.isModerator, queryFn: () => fetchIsModerator(backend) });
}

export function useModerationQueue(filter: QueueFilter): UseInfiniteQueryResult<ModerationCase[]> {
  const backend = useBackend();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: reportKeys.queue(filter),
    queryFn: ({ pageParam }) => fetchCasePage(backend, filter, pageParam),
    select: ({ pages }) => pages.flatMap((page) => page.items),
    gcTime: 0,
  });
}

/** Reloads the queue after a refusal too, which means that the case has changed meanwhile. */
export function useResolveReport(
  onSuccess: (result: ResolutionResult) => void,
): UseMutationResult<ResolutionResult, Error, Resolution> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const reloadQueue = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: reportKeys.queues });
  return useMutation({
    mutationFn: (resolution) => resolveReport(backend, resolution),
    async onSuccess(result) {
      onSuccess(result);
      await reloadQueue();
    },
    onError: () => void reloadQueue(),
  });
}
