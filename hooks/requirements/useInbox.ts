import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchReplyRate,
  getInboxEntryQuery,
  getInboxQuery,
  inboxKeys,
} from '@/api/requirements/inbox';
import { fetchOwnReply, replyKeys } from '@/api/requirements/replies';
import { type InboxEntry, type InboxFilter, isEntryActive } from '@/domain/requirements/inboxEntry';
import type { ReplyContent } from '@/domain/requirements/reply';
import { type LiveList, useLiveList } from '@/hooks/core/useLiveList';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { useNow } from '@/hooks/core/useNow';
import { useIsRequirementReported } from '@/hooks/moderation/useContentFilter';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { useBackend } from '@/hooks/useServices';

/** More than the one shown, since an expired or reported entry is filtered out after the read. */
const PREVIEW_READ_COUNT = 5;

/** The store's live entries. An unanswered one leaves at its `expiresAt`. */
export function useInbox(filter: InboxFilter, initialCount?: number): LiveList<InboxEntry> {
  const backend = useBackend();
  const store = useMyStore();
  const isReported = useIsRequirementReported();
  const list = useLiveList(
    (maxCount) => getInboxQuery(backend, store.id, filter, maxCount),
    initialCount,
  );
  const now = useNow(list.items?.map(({ expiresAt }) => expiresAt));
  const items = list.items?.filter(
    (entry) => !isReported(entry.requirementId) && (entry.isReplied || isEntryActive(entry, now)),
  );
  return { ...list, items };
}

/** The newest unanswered entries, for My Store. */
export function useInboxPreview(): LiveList<InboxEntry> {
  return useInbox('pending', PREVIEW_READ_COUNT);
}

type InboxEntryQuery = Pick<
  UseQueryResult<InboxEntry | null>,
  'data' | 'error' | 'isFetching' | 'refetch'
>;

/** The data is `null` for an entry that is removed, reported or another store's. */
export function useInboxEntry(entryId: string): InboxEntryQuery {
  const isReported = useIsRequirementReported();
  const { data, error, isFetching, refetch } = useLiveQuery(
    getInboxEntryQuery(useBackend(), entryId),
  );
  return { data: data && isReported(data.requirementId) ? null : data, error, isFetching, refetch };
}

/** Has the data of a reply that was just sent even before the server has set `isReplied`. */
export function useOwnReply(entry: InboxEntry): UseQueryResult<ReplyContent | null> {
  const backend = useBackend();
  return useQuery({
    queryKey: replyKeys.own(entry.id),
    queryFn: () => fetchOwnReply(backend, entry.id),
    enabled: entry.isReplied,
  });
}

/** Firestore has no live count, so it is counted again when the preview's entries change. */
export function useReplyRate(): UseQueryResult<number | null> {
  const backend = useBackend();
  const store = useMyStore();
  const pendingIds = useInboxPreview().items?.map(({ id }) => id);
  return useQuery({
    queryKey: inboxKeys.replyRate(pendingIds),
    queryFn: () => fetchReplyRate(backend, store.id, Date.now()),
    enabled: pendingIds !== undefined,
    placeholderData: keepPreviousData,
    // The same IDs can recur, such as none, with another rate.
    gcTime: 0,
  });
}
