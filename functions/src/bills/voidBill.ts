import { type Bill, billSchema, canVoidBill, VOID_WINDOW_MS } from '@/domain/bills/bill';
import { removeBillFromEntries } from '@/domain/bills/summaries';
import { parseDocument } from '@/domain/documents/conversion';
import { RefusalError } from '@/domain/refusal';

import { requireStoreId, type UserContext } from '../platform/callable';
import { notifyShopper } from './notifyShopper';
import { readSummaries, writeSummary } from './summaryDocuments';

/** Voids a bill of the caller's store. A bill that no longer counts is returned unchanged. */
export async function voidBill(
  context: UserContext,
  { billId }: { billId: string },
): Promise<Bill> {
  const { firestore, now } = context;
  const storeId = requireStoreId(context);
  const reference = firestore.collection('bills').doc(billId);

  return firestore.runTransaction(async (transaction) => {
    const bill = parseDocument(await transaction.get(reference), billSchema);
    if (bill?.storeId !== storeId) {
      throw new RefusalError('bill_not_found', `billId ${billId} is not a bill of this store`);
    }
    if (bill.status !== 'issued') return bill;
    if (!canVoidBill(bill, now)) {
      throw new RefusalError(
        'void_window_expired',
        `A bill can be voided for ${VOID_WINDOW_MS} ms; its age is ${now - bill.issuedAt} ms`,
      );
    }
    const summaries = await readSummaries(firestore, transaction, bill);

    transaction.update(reference, { status: 'void' });
    for (const summary of summaries) {
      writeSummary(transaction, summary, removeBillFromEntries(summary.entries, bill));
    }
    notifyShopper(context, transaction, 'bill_void', bill);
    return { ...bill, status: 'void' };
  });
}
