import * as logger from 'firebase-functions/logger';

import { type Bill, billSchema } from '@/domain/bills/bill';
import { calculateBillTotal } from '@/domain/bills/totals';
import { parseDocuments } from '@/domain/documents/conversion';

import type { ServerContext } from '../platform/admin';
import { readSummaries, recalculateEntries, writeSummary } from './summaryDocuments';

export function hasWrongTotal({ items, tax, total }: Bill): boolean {
  return total !== calculateBillTotal(items, tax);
}

/** Corrects a stored total that differs from the bill's items and tax, and its summaries. */
export async function validateBillTotal(
  { firestore }: ServerContext,
  billId: string,
): Promise<void> {
  const reference = firestore.collection('bills').doc(billId);

  await firestore.runTransaction(async (transaction) => {
    const [storedBill] = parseDocuments([await transaction.get(reference)], billSchema);
    if (!storedBill || !hasWrongTotal(storedBill)) return;

    const bill = { ...storedBill, total: calculateBillTotal(storedBill.items, storedBill.tax) };
    const summaries = await readSummaries(firestore, transaction, bill);
    const corrections = await Promise.all(
      summaries.map(async (summary) => ({
        summary,
        entries: await recalculateEntries(firestore, transaction, summary, bill),
      })),
    );

    logger.warn('Correcting a bill total that differs from its items and tax', { billId });
    transaction.update(reference, { total: bill.total });
    for (const { summary, entries } of corrections) writeSummary(transaction, summary, entries);
  });
}
