import type { Query } from 'firebase-admin/firestore';

import { parseDocument } from '@/domain/documents/conversion';
import { isRequirementActive, requirementSchema } from '@/domain/requirements/requirement';

import { getNotificationReference } from '../notifications/writeNotification';
import type { ServerContext } from '../platform/admin';
import { processInBatches } from '../platform/processInBatches';
import { readRequirement } from './documents';
import { addReachedStores, deleteEntry, reconcileEntry } from './entryWrites';
import { fanOutRequirement } from './fanOut';
import { deleteReplies } from './syncReply';

function queryEntries({ firestore }: ServerContext, requirementId: string): Query {
  return firestore.collection('inboxEntries').where('requirementId', '==', requirementId);
}

function deleteEntries(context: ServerContext, requirementId: string): Promise<void> {
  const { firestore } = context;
  return processInBatches(queryEntries(context, requirementId), async (transaction, entries) => {
    const requirement = await readRequirement(firestore, transaction, requirementId);
    // A moderator has restored it in the meantime.
    if (requirement?.moderationStatus === 'visible') return;
    for (const { id } of entries) deleteEntry(firestore, transaction, id);
    if (requirement) addReachedStores(firestore, transaction, requirementId, -entries.length);
  });
}

function deactivateEntries(context: ServerContext, requirementId: string): Promise<void> {
  const activeEntries = queryEntries(context, requirementId).where('isActive', '==', true);
  return processInBatches(activeEntries, (transaction, entries) => {
    for (const { id, ref } of entries) {
      transaction.update(ref, { isActive: false });
      transaction.delete(getNotificationReference(context.firestore, 'requirement', id));
    }
  });
}

/** Reconciles a requirement's inbox entries with its current state, whatever the event was. */
export async function syncRequirement(
  context: ServerContext,
  requirementId: string,
): Promise<void> {
  const { firestore, now } = context;
  const snapshot = await firestore.collection('requirements').doc(requirementId).get();
  const requirement = parseDocument(snapshot, requirementSchema);

  if (!requirement) {
    await deleteEntries(context, requirementId);
    return deleteReplies(context, 'requirementId', requirementId);
  }
  if (requirement.moderationStatus === 'hidden') return deleteEntries(context, requirementId);

  if (isRequirementActive(requirement, now)) await fanOutRequirement(context, requirement);
  else await deactivateEntries(context, requirementId);

  // A restored requirement returns to each store that answered, wherever that store is now.
  for (const storeId of requirement.replyStoreIds) {
    await reconcileEntry(context, requirementId, storeId);
  }
}
