import { useQueries } from '@tanstack/react-query';

import { getRepliesQuery } from '@/api/requirements/replies';
import { fetchStore, storeKeys } from '@/api/stores/store';
import { getDistanceKm } from '@/domain/geo/coordinates';
import type { Reply } from '@/domain/requirements/reply';
import {
  rankReplies,
  type ReplyMarks,
  type ReplyOrder,
} from '@/domain/requirements/replyComparison';
import type { Store } from '@/domain/stores/store';
import { type LiveList, useLiveList } from '@/hooks/core/useLiveList';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useContentFilter } from '@/hooks/moderation/useContentFilter';
import { useBackend } from '@/hooks/useServices';

/** Sorting and marking cover only the loaded replies, so the first page is a large one. */
const INITIAL_REPLY_COUNT = 50;

export type ComparedReply = Reply & ReplyMarks & { store: Store; distanceKm: number };

/** The live replies to a requirement, without those of hidden, blocked or reported stores. */
export function useReplies(requirementId: string, order: ReplyOrder): LiveList<ComparedReply> {
  const backend = useBackend();
  const { center } = useSearchArea();
  const isAllowed = useContentFilter();
  const list = useLiveList(
    (maxCount) => getRepliesQuery(backend, requirementId, maxCount),
    INITIAL_REPLY_COUNT,
  );

  const replies = (list.items ?? []).filter(({ storeId }) => isAllowed(storeId));
  const storeQueries = useQueries({
    queries: replies.map(({ storeId }) => ({
      queryKey: storeKeys.detail(storeId),
      queryFn: () => fetchStore(backend, storeId),
    })),
  });
  const locatedReplies = replies.flatMap((reply, index) => {
    const store = storeQueries[index]?.data;
    return store ? [{ ...reply, store, distanceKm: getDistanceKm(center, store) }] : [];
  });
  const isMissingStores =
    locatedReplies.length === 0 && storeQueries.some(({ data }) => data === undefined);

  return {
    ...list,
    items: list.items && !isMissingStores ? rankReplies(locatedReplies, order) : undefined,
    error: list.error ?? storeQueries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all([list, ...storeQueries].map(({ refetch }) => refetch())),
  };
}
