import { collection, doc, limit, orderBy, type Query, query, where } from 'firebase/firestore';

import { fetchCount } from '@/api/core/reads';
import { type LiveQueryOptions, watchDocuments } from '@/api/core/subscriptions';
import { watchPrivateDocument } from '@/api/core/watchPrivateDocument';
import { commitWrites } from '@/api/core/writes';
import {
  type InboxEntry,
  inboxEntrySchema,
  type InboxFilter,
} from '@/domain/requirements/inboxEntry';
import { DAY_MS } from '@/domain/time/durations';
import type { Backend } from '@/services/backend/types';

const REPLY_RATE_PERIOD_MS = 30 * DAY_MS;

const FILTER_FIELDS: Record<InboxFilter, Partial<InboxEntry>> = {
  pending: { isReplied: false, isActive: true, isDismissed: false },
  replied: { isReplied: true },
  dismissed: { isReplied: false, isActive: true, isDismissed: true },
};

export const inboxKeys = {
  list: (filter: InboxFilter, maxCount: number) => ['inbox', 'list', filter, maxCount] as const,
  entry: (entryId: string) => ['inbox', 'entry', entryId] as const,
  replyRate: (pendingIds: string[] | undefined) => ['inbox', 'replyRate', pendingIds] as const,
};

function queryEntries(backend: Backend, storeId: string, fields: Partial<InboxEntry>): Query {
  return query(
    collection(backend.firestore, 'inboxEntries'),
    ...Object.entries({ storeId, ...fields }).map(([name, value]) => where(name, '==', value)),
    orderBy('createdAt', 'desc'),
  );
}

export function getInboxQuery(
  backend: Backend,
  storeId: string,
  filter: InboxFilter,
  maxCount: number,
): LiveQueryOptions<InboxEntry[]> {
  const newest = query(queryEntries(backend, storeId, FILTER_FIELDS[filter]), limit(maxCount));
  return {
    queryKey: inboxKeys.list(filter, maxCount),
    subscribe: watchDocuments(backend, newest, inboxEntrySchema),
  };
}

export function getInboxEntryQuery(
  backend: Backend,
  entryId: string,
): LiveQueryOptions<InboxEntry | null> {
  return {
    queryKey: inboxKeys.entry(entryId),
    subscribe: watchPrivateDocument(backend, 'inboxEntries', entryId, inboxEntrySchema),
  };
}

/** Returns the answered fraction of the store's recent entries, or `null` when it had none. */
export async function fetchReplyRate(
  backend: Backend,
  storeId: string,
  now: number,
): Promise<number | null> {
  const isRecent = where('createdAt', '>', new Date(now - REPLY_RATE_PERIOD_MS));
  const countEntries = (isReplied: boolean): Promise<number> =>
    fetchCount(backend, query(queryEntries(backend, storeId, { isReplied }), isRecent));
  const [repliedCount, otherCount] = await Promise.all([countEntries(true), countEntries(false)]);
  const entryCount = repliedCount + otherCount;
  return entryCount === 0 ? null : repliedCount / entryCount;
}

export function setEntryDismissed(
  backend: Backend,
  entryId: string,
  isDismissed: boolean,
): Promise<void> {
  return commitWrites(backend, 'requirement_missing', (transaction) =>
    transaction.update(doc(backend.firestore, 'inboxEntries', entryId), { isDismissed }),
  );
}
