import { useQueries, useQuery } from '@tanstack/react-query';

import { fetchReplyStore, getRepliesQuery, replyKeys } from '@/api/requirements/replies';
import { fetchStore, storeKeys } from '@/api/stores/store';
import { getDistanceKm } from '@/domain/geo/coordinates';
import type { StoreListing } from '@/domain/listings/listing';
import type { Reply } from '@/domain/requirements/reply';
import {
  rankReplies,
  type ReplyMarks,
  type ReplyOrder,
} from '@/domain/requirements/replyComparison';
import type { Requirement } from '@/domain/requirements/requirement';
import { type LiveList, useLiveList } from '@/hooks/core/useLiveList';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useContentFilter } from '@/hooks/moderation/useContentFilter';
import { useBackend } from '@/hooks/useServices';

export type ComparedReply = Reply & ReplyMarks & { store: StoreListing; distanceKm: number };

interface ReplyList extends LiveList<ComparedReply> {
  /** True while older replies remain to be loaded. */
  isPartial: boolean;
}

/** The live replies to a requirement, without those of hidden, blocked or reported stores. */
export function useReplies({ id, replyCount }: Requirement, order: ReplyOrder): ReplyList {
  const backend = useBackend();
  const { center } = useSearchArea();
  const isAllowed = useContentFilter();
  const list = useLiveList((maxCount) => getRepliesQuery(backend, id, maxCount));
  const { items: loadedReplies = [] } = list;

  const replies = loadedReplies.filter(({ storeId }) => isAllowed(storeId));
  const storeQueries = useQueries({
    queries: replies.map(({ storeId }) => ({
      queryKey: replyKeys.store(storeId),
      queryFn: () => fetchReplyStore(backend, storeId),
    })),
  });
  const locatedReplies = replies.flatMap((reply, index) => {
    const store = storeQueries[index]?.data;
    return store ? [{ ...reply, store, distanceKm: getDistanceKm(center, store) }] : [];
  });
  const isMissingStores =
    locatedReplies.length === 0 && storeQueries.some(({ data }) => data === undefined);
  const isPartial =
    (list.hasNextPage || list.isFetchingNextPage) && loadedReplies.length < replyCount;

  return {
    ...list,
    isPartial,
    items:
      list.items && !isMissingStores
        ? rankReplies(locatedReplies, order, { isPartial })
        : undefined,
    error: list.error ?? storeQueries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all([list, ...storeQueries].map(({ refetch }) => refetch())),
  };
}

/** The number of replies to a requirement, without those of blocked or reported stores. */
export function useReplyCount({ replyStoreIds }: Requirement): number {
  const isAllowed = useContentFilter();
  return replyStoreIds.filter((storeId) => isAllowed(storeId)).length;
}

/** Reads the store itself only for an older listing, which has no `phone` field. */
export function useStorePhone({ storeId, phone }: StoreListing): string | null {
  const backend = useBackend();
  const { data: store } = useQuery({
    queryKey: storeKeys.detail(storeId),
    queryFn: () => fetchStore(backend, storeId),
    enabled: phone === undefined,
  });
  return phone === undefined ? (store?.phone ?? null) : phone;
}
