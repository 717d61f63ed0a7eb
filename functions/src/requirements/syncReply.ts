import { FieldValue } from 'firebase-admin/firestore';

import { parseDocument } from '@/domain/documents/conversion';
import { getEntryId } from '@/domain/requirements/inboxEntry';
import { replySchema } from '@/domain/requirements/reply';
import { getReplyState, requirementSchema } from '@/domain/requirements/requirement';

import { getNotificationReference, writeNotification } from '../notifications/writeNotification';
import type { ServerContext } from '../platform/admin';
import { processInBatches } from '../platform/processInBatches';
import { readStore } from '../stores/readStore';
import { readRequirement, updateRequirement } from './documents';
import { reconcileEntry } from './entryWrites';

interface ReplyKey {
  requirementId: string;
  storeId: string;
}

/** Writes the requirement without reading it, so that simultaneous replies do not conflict. */
function recordReply(
  { firestore }: ServerContext,
  { requirementId, storeId }: ReplyKey,
  authorId: string,
): Promise<void> {
  const replyId = getEntryId(requirementId, storeId);
  const requirementReference = firestore.collection('requirements').doc(requirementId);
  const notificationReference = getNotificationReference(firestore, 'reply', replyId);

  return firestore.runTransaction(async (transaction) => {
    const replySnapshot = await transaction.get(firestore.collection('replies').doc(replyId));
    const reply = parseDocument(replySnapshot, replySchema);
    const store = await readStore(firestore, transaction, storeId);
    const notification = await transaction.get(notificationReference);

    if (!reply || !store) {
      transaction.update(requirementReference, { replyStoreIds: FieldValue.arrayRemove(storeId) });
      transaction.delete(notificationReference);
      return;
    }
    transaction.update(requirementReference, { replyStoreIds: FieldValue.arrayUnion(storeId) });
    if (notification.exists) {
      transaction.update(notificationReference, { text: reply.message });
      return;
    }
    writeNotification(firestore, transaction, replyId, {
      kind: 'reply',
      userId: authorId,
      storeId,
      storeName: store.name,
      category: store.category,
      requirementId,
      text: reply.message,
      createdAt: reply.createdAt,
    });
  });
}

/** Among simultaneous replies, one write covers all and the others find nothing to change. */
function updateReplyState({ firestore }: ServerContext, requirementId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const requirement = await readRequirement(firestore, transaction, requirementId);
    if (!requirement) return;
    const state = getReplyState(requirement);
    if (state.replyCount === requirement.replyCount && state.status === requirement.status) return;
    updateRequirement(firestore, transaction, requirement, state);
  });
}

/** Reconciles the requirement, the notification and the inbox entry with one reply. */
export async function syncReply(context: ServerContext, key: ReplyKey): Promise<void> {
  const snapshot = await context.firestore.collection('requirements').doc(key.requirementId).get();
  const requirement = parseDocument(snapshot, requirementSchema);
  if (!requirement) return;

  await recordReply(context, key, requirement.userId);
  await updateReplyState(context, key.requirementId);
  await reconcileEntry(context, key.requirementId, key.storeId);
}

/** Deletes the replies of a requirement or of a store. Each deletion triggers `syncReply`. */
export function deleteReplies(
  { firestore }: ServerContext,
  fieldName: keyof ReplyKey,
  id: string,
): Promise<void> {
  const query = firestore.collection('replies').where(fieldName, '==', id);
  return processInBatches(query, (transaction, replies) => {
    for (const reply of replies) {
      transaction.delete(reply.ref);
      transaction.delete(getNotificationReference(firestore, 'reply', reply.id));
    }
  });
}
