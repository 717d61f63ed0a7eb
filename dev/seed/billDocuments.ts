import type { Firestore } from 'firebase-admin/firestore';

import type { Bill, BillItem } from '@/domain/bills/bill';
import { getSummaryId, summarizeBills } from '@/domain/bills/summaries';
import { calculateBillTotal, calculateTax } from '@/domain/bills/totals';
import type { BillingParties } from '@/functions/src/bills/billingParties';
import { buildBill } from '@/functions/src/bills/buildBill';

import { writeDocuments } from './writeDocuments';

export interface SampleBill extends BillingParties {
  items: BillItem[];
  taxPercent: number | null;
  issuedAt: number;
  status?: Bill['status'];
}

/** Numbers each store's bills from 1, in the order of issue. */
function buildBills(samples: SampleBill[]): Bill[] {
  const lastNumbers = new Map<string, number>();
  return [...samples]
    .sort((first, second) => first.issuedAt - second.issuedAt)
    .map(({ store, shopper, items, taxPercent, issuedAt, status = 'issued' }) => {
      const number = (lastNumbers.get(store.id) ?? 0) + 1;
      lastNumbers.set(store.id, number);
      const tax = calculateTax(items, taxPercent ?? 0);
      const total = calculateBillTotal(items, tax);
      const idempotencyKey = `sample${number}`;
      const request = { idempotencyKey, code: shopper.billCode, items, tax, taxPercent, total };
      const bill = { ...buildBill({ store, shopper }, request, { number, issuedAt }), status };
      return status === 'rejected' ? { ...bill, userId: null, shopperFirstName: null } : bill;
    });
}

function buildSummaries(
  bills: Bill[],
  partyField: 'userId' | 'storeId',
  periodField: 'monthKey' | 'dayKey',
): { id: string }[] {
  const groups = new Map<string, Bill[]>();
  for (const bill of bills) {
    const partyId = bill[partyField];
    if (partyId === null) continue;
    const id = getSummaryId(partyId, bill[periodField]);
    groups.set(id, [...(groups.get(id) ?? []), bill]);
  }
  return [...groups].map(([id, group]) => ({
    id,
    [partyField]: group[0]?.[partyField],
    [periodField]: group[0]?.[periodField],
    entries: summarizeBills(group),
    revision: 1,
  }));
}

/** Writes bills with their summaries and counters, for stores and shoppers that have none yet. */
export async function writeSampleBills(
  firestore: Firestore,
  samples: SampleBill[],
): Promise<Bill[]> {
  const bills = buildBills(samples);
  const lastNumbers = new Map(bills.map((bill) => [String(bill.storeId), bill.number]));
  const counters = [...lastNumbers].map(([id, lastNumber]) => ({ id, storeId: id, lastNumber }));

  await writeDocuments(firestore, 'bills', bills);
  await writeDocuments(firestore, 'billCounters', counters);
  await writeDocuments(firestore, 'spendingSummaries', buildSummaries(bills, 'userId', 'monthKey'));
  await writeDocuments(firestore, 'salesSummaries', buildSummaries(bills, 'storeId', 'dayKey'));
  return bills;
}
