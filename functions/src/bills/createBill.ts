import type { Transaction } from 'firebase-admin/firestore';

import { type Bill, billSchema } from '@/domain/bills/bill';
import type { BillRequest } from '@/domain/bills/endpoints';
import { addBillToEntries } from '@/domain/bills/summaries';
import { calculateBillTotal, calculateTax } from '@/domain/bills/totals';
import {
  convertToDocumentData,
  type DocumentSnapshotLike,
  parseDocument,
} from '@/domain/documents/conversion';
import { RefusalError } from '@/domain/refusal';

import { requireStoreId, type UserContext } from '../platform/callable';
import { type BillingParties, refuseUnknownCode, runWithBillingParties } from './billingParties';
import { buildBill, computeRequestDigest, getBillId } from './buildBill';
import { notifyShopper } from './notifyShopper';
import { readSummaries, writeSummary } from './summaryDocuments';

function checkAmounts({ items, tax, taxPercent, total }: BillRequest): void {
  const expectedTax = taxPercent === null ? tax : calculateTax(items, taxPercent);
  if (tax !== expectedTax) {
    throw new RefusalError('bill_total_mismatch', `tax must be ${expectedTax}; received ${tax}`);
  }
  const expectedTotal = calculateBillTotal(items, tax);
  if (total !== expectedTotal) {
    throw new RefusalError(
      'bill_total_mismatch',
      `total must be ${expectedTotal}; received ${total}`,
    );
  }
}

/** Returns the bill that an earlier attempt created, and refuses one with different content. */
function parseEarlierBill(snapshot: DocumentSnapshotLike, request: BillRequest): Bill | null {
  const bill = parseDocument(snapshot, billSchema);
  if (bill && bill.requestDigest !== computeRequestDigest(request)) {
    throw new RefusalError(
      'idempotency_key_reused',
      `idempotencyKey already identifies bill number ${bill.number}, whose content differs`,
      { number: bill.number },
    );
  }
  return bill;
}

/** Writes the bill with the store's next number, together with its summaries and notification. */
async function writeBill(
  context: UserContext,
  transaction: Transaction,
  parties: BillingParties,
  request: BillRequest,
): Promise<Bill> {
  const { firestore, now } = context;
  const storeId = parties.store.id;
  const counter = await transaction.get(firestore.collection('billCounters').doc(storeId));
  const number: number = (counter.get('lastNumber') ?? 0) + 1;
  const bill = buildBill(parties, request, { number, issuedAt: now });
  const summaries = await readSummaries(firestore, transaction, bill);

  transaction.create(firestore.collection('bills').doc(bill.id), convertToDocumentData(bill));
  transaction.set(counter.ref, { storeId, lastNumber: number });
  for (const summary of summaries) {
    writeSummary(transaction, summary, addBillToEntries(summary.entries, bill));
  }
  notifyShopper(context, transaction, 'bill', bill);
  return bill;
}

/** A retry needs no lookup, so it succeeds even if the code has since been replaced. */
export async function createBill(context: UserContext, request: BillRequest): Promise<Bill> {
  const { firestore } = context;
  const reference = firestore.collection('bills').doc(getBillId(requireStoreId(context), request));
  checkAmounts(request);

  const bill = await firestore.runTransaction(
    async (transaction) =>
      parseEarlierBill(await transaction.get(reference), request) ??
      runWithBillingParties(context, transaction, request.code, (parties) =>
        writeBill(context, transaction, parties, request),
      ),
  );
  return bill ?? refuseUnknownCode();
}
