import {
  collection,
  doc,
  type DocumentReference,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';

import { createBatchedRead } from '@/api/core/batchedRead';
import { fetchDocument } from '@/api/core/reads';
import { type LiveQueryOptions, watchDocuments } from '@/api/core/subscriptions';
import { commitWrites } from '@/api/core/writes';
import { fetchListingsById } from '@/api/listings/listings';
import { getListingId, type StoreListing } from '@/domain/listings/listing';
import { getEntryId } from '@/domain/requirements/inboxEntry';
import { type Reply, type ReplyContent, replySchema } from '@/domain/requirements/reply';
import type { Backend } from '@/services/backend/types';

export const replyKeys = {
  list: (requirementId: string, maxCount: number) =>
    ['replies', 'list', requirementId, maxCount] as const,
  store: (storeId: string) => ['replies', 'store', storeId] as const,
  own: (entryId: string) => ['replies', 'own', entryId] as const,
};

export type ReplyDraft = ReplyContent & Pick<Reply, 'requirementId' | 'storeId'>;

function getReplyReference(backend: Backend, entryId: string): DocumentReference {
  return doc(backend.firestore, 'replies', entryId);
}

export function getRepliesQuery(
  backend: Backend,
  requirementId: string,
  maxCount: number,
): LiveQueryOptions<Reply[]> {
  const newest = query(
    collection(backend.firestore, 'replies'),
    where('requirementId', '==', requirementId),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return {
    queryKey: replyKeys.list(requirementId, maxCount),
    subscribe: watchDocuments(backend, newest, replySchema),
  };
}

const fetchListingBatch = createBatchedRead(fetchListingsById);

/**
 * Returns `null` for a hidden or deleted store. It reads listings, because the rules may deny a
 * query of `stores` by ID when one of the IDs is not visible.
 */
export async function fetchReplyStore(
  backend: Backend,
  storeId: string,
): Promise<StoreListing | null> {
  const listingId = getListingId('store', storeId);
  const listing = (await fetchListingBatch(backend, listingId)).get(listingId);
  return listing?.type === 'store' ? listing : null;
}

export function fetchOwnReply(backend: Backend, entryId: string): Promise<Reply | null> {
  return fetchDocument(backend, getReplyReference(backend, entryId), replySchema);
}

export function createReply(backend: Backend, draft: ReplyDraft): Promise<void> {
  const reference = getReplyReference(backend, getEntryId(draft.requirementId, draft.storeId));
  const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return commitWrites(backend, 'reply_denied', (transaction) =>
    transaction.set(reference, { ...draft, ...timestamps }),
  );
}

export function updateReply(
  backend: Backend,
  { requirementId, storeId, ...changes }: ReplyDraft,
): Promise<void> {
  const reference = getReplyReference(backend, getEntryId(requirementId, storeId));
  return commitWrites(backend, 'reply_edit_denied', (transaction) =>
    transaction.update(reference, { ...changes, updatedAt: serverTimestamp() }),
  );
}
