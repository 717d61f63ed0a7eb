import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { convertToDocumentData } from '@/domain/documents/conversion';
import {
  addReportedContent,
  getContentId,
  getReportId,
  type Report,
  REPORT_RATE_LIMIT,
  type ReportInput,
} from '@/domain/moderation/report';
import { RefusalError } from '@/domain/refusal';

import type { UserContext } from '../platform/callable';
import { checkRateLimit } from '../platform/rateLimit';
import { readActiveUser } from '../users/readActiveUser';
import { getCaseReference, readVisibleContent } from './reportedContent';

/** Writes the report, and opens the item's case without reading it: a read would abort others. */
async function createReport(
  context: UserContext,
  transaction: Transaction,
  { reason, ...target }: ReportInput,
): Promise<void> {
  const { firestore, userId, user, now } = context;
  const addUses = await checkRateLimit(context, transaction, REPORT_RATE_LIMIT);
  const content = await readVisibleContent(context, transaction, target);
  if (!content) {
    throw new RefusalError('target_unavailable', `The caller cannot see ${getContentId(target)}`);
  }
  const { storeId } = content;
  if (storeId !== null && storeId === user.storeId) {
    throw new RefusalError('report_own_content', `${getContentId(target)} belongs to the caller`);
  }

  const id = getReportId(userId, target);
  const report: Report = { id, ...target, userId, storeId, reason, createdAt: now };
  const openCase = {
    ...target,
    ...content,
    reasonCounts: { [reason]: FieldValue.increment(1) },
    status: 'open',
    hiddenReason: null,
    updatedAt: now,
  };
  addUses(1);
  transaction.create(firestore.collection('reports').doc(id), convertToDocumentData(report));
  transaction.set(getCaseReference(firestore, target), convertToDocumentData(openCase), {
    merge: true,
  });
}

/** Records one report for each user and item. A repeat succeeds and is not counted again. */
export async function reportContent(context: UserContext, input: ReportInput): Promise<null> {
  const { firestore, userId } = context;
  await firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, transaction);
    const reportReference = firestore.collection('reports').doc(getReportId(userId, input));
    const isRepeat = (await transaction.get(reportReference)).exists;
    if (!isRepeat) await createReport({ ...context, user }, transaction, input);
    transaction.update(firestore.collection('users').doc(userId), {
      reportedContentIds: addReportedContent(user.reportedContentIds, input),
    });
  });
  return null;
}
