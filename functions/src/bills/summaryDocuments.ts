import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { type Bill, billSchema } from '@/domain/bills/bill';
import {
  getSummaryId,
  summarizeBills,
  type SummaryEntry,
  summarySchema,
} from '@/domain/bills/summaries';
import { parseDocument, parseDocuments } from '@/domain/documents/conversion';

interface SummaryDocument {
  reference: DocumentReference;
  /** The owner and period, under the field names that the summary shares with its bills. */
  scope: Record<string, string>;
  entries: SummaryEntry[];
  revision: number;
}

/** Reads the summaries that count `bill`: its shopper's month and its store's day, if they remain. */
export function readSummaries(
  firestore: Firestore,
  transaction: Transaction,
  { userId, monthKey, storeId, dayKey }: Bill,
): Promise<SummaryDocument[]> {
  async function readSummary(
    path: string,
    scope: SummaryDocument['scope'],
  ): Promise<SummaryDocument> {
    const reference = firestore.doc(path);
    const summary = parseDocument(await transaction.get(reference), summarySchema);
    return { reference, scope, entries: summary?.entries ?? [], revision: summary?.revision ?? 0 };
  }

  const reads: Promise<SummaryDocument>[] = [];
  if (userId !== null) {
    const path = `spendingSummaries/${getSummaryId(userId, monthKey)}`;
    reads.push(readSummary(path, { userId, monthKey }));
  }
  if (storeId !== null) {
    reads.push(readSummary(`salesSummaries/${getSummaryId(storeId, dayKey)}`, { storeId, dayKey }));
  }
  return Promise.all(reads);
}

export function writeSummary(
  transaction: Transaction,
  { reference, scope, revision }: SummaryDocument,
  entries: SummaryEntry[],
): void {
  transaction.set(reference, { ...scope, entries, revision: revision + 1 });
}

/** Recalculates a summary's entries from its stored bills, with `changedBill` in its new state. */
export async function recalculateEntries(
  firestore: Firestore,
  transaction: Transaction,
  { scope }: SummaryDocument,
  changedBill: Bill,
): Promise<SummaryEntry[]> {
  const query = Object.entries(scope).reduce(
    (partialQuery, [field, value]) => partialQuery.where(field, '==', value),
    firestore.collection('bills').where('status', '==', 'issued'),
  );
  const bills = parseDocuments((await transaction.get(query)).docs, billSchema);
  return summarizeBills(bills.map((bill) => (bill.id === changedBill.id ? changedBill : bill)));
}
