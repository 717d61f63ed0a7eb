import { convertToDocumentData, parseDocument } from '@/domain/documents/conversion';
import {
  ACTION_STATUSES,
  AVAILABLE_ACTIONS,
  moderationCaseSchema,
  type Resolution,
  type ResolutionResult,
} from '@/domain/moderation/moderationCase';
import { getContentId } from '@/domain/moderation/report';
import { RefusalError } from '@/domain/refusal';

import type { UserContext } from '../platform/callable';
import { getCaseReference, getTargetReference } from './reportedContent';

/**
 * Resolves the case of one item, and so all of its reports. The triggers of the item's collection
 * then update its listings or inbox entries. A repeat succeeds and changes nothing.
 */
export async function resolveReport(
  { firestore, user, isModerator, now }: UserContext,
  resolution: Resolution,
): Promise<ResolutionResult> {
  if (!isModerator) {
    throw new RefusalError('moderator_required', 'resolveReport requires the moderator claim');
  }
  const { action } = resolution;
  const contentId = getContentId(resolution);
  const caseReference = getCaseReference(firestore, resolution);

  return firestore.runTransaction(async (transaction) => {
    const source = await transaction.get(getTargetReference(firestore, resolution));
    const storedCase = parseDocument(await transaction.get(caseReference), moderationCaseSchema);
    if (!storedCase) throw new RefusalError('report_missing', `${contentId} has no reports`);

    const { storeId } = storedCase;
    if (storeId === null ? source.get('userId') === user.id : storeId === user.storeId) {
      throw new RefusalError('resolve_own_content', `${contentId} belongs to the caller`);
    }
    const status = source.exists ? ACTION_STATUSES[action] : 'deleted';
    if (status === storedCase.status) return { status };
    if (!AVAILABLE_ACTIONS[storedCase.status].includes(action)) {
      throw new RefusalError(
        'report_already_resolved',
        `action ${action} does not apply to ${contentId}, whose status is ${storedCase.status}`,
      );
    }

    const hiddenReason = source.exists && resolution.action === 'hide' ? resolution.reason : null;
    const changes = { status, hiddenReason, updatedAt: now };
    transaction.update(caseReference, convertToDocumentData(changes));
    if (source.exists) {
      transaction.update(source.ref, {
        moderationStatus: status === 'hidden' ? 'hidden' : 'visible',
        moderationReason: hiddenReason,
      });
    }
    return { status };
  });
}
