import { billSchema } from '@/domain/bills/bill';
import { removeBillFromEntries } from '@/domain/bills/summaries';
import { parseDocument } from '@/domain/documents/conversion';
import { RefusalError } from '@/domain/refusal';

import type { UserContext } from '../platform/callable';
import { removeBillNotifications } from './notifyShopper';
import { readSummaries, writeSummary } from './summaryDocuments';

const REJECTED_FIELDS = { status: 'rejected', userId: null, shopperFirstName: null };

/** Detaches a bill from the caller, who says that it is not theirs. The store keeps it. */
export async function rejectBill(
  context: UserContext,
  { billId }: { billId: string },
): Promise<null> {
  const { firestore, userId } = context;
  const reference = firestore.collection('bills').doc(billId);

  await firestore.runTransaction(async (transaction) => {
    const bill = parseDocument(await transaction.get(reference), billSchema);
    // A rejected bill no longer names its shopper, so this is how a retry ends.
    if (bill?.status === 'rejected') return;
    if (bill?.userId !== userId) {
      throw new RefusalError('bill_not_found', `billId ${billId} is not a bill of this shopper`);
    }
    const summaries =
      bill.status === 'issued' ? await readSummaries(firestore, transaction, bill) : [];

    // Nobody could read or delete a bill that has neither party.
    if (bill.storeId === null) transaction.delete(reference);
    else transaction.update(reference, REJECTED_FIELDS);
    for (const summary of summaries) {
      writeSummary(transaction, summary, removeBillFromEntries(summary.entries, bill));
    }
    removeBillNotifications(context, transaction, billId);
  });
  return null;
}
