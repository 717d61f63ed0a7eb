import fc from 'fast-check';
import type { Firestore } from 'firebase-admin/firestore';

import { type Bill, billSchema, VOID_WINDOW_MS } from '@/domain/bills/bill';
import { parseDocuments } from '@/domain/documents/conversion';
import { DAY_MS } from '@/domain/time/durations';
import { rejectBill } from '@/functions/src/bills/rejectBill';
import { validateBillTotal } from '@/functions/src/bills/validateBillTotal';
import { voidBill } from '@/functions/src/bills/voidBill';
import type { UserContext } from '@/functions/src/platform/callable';
import { getAdminFirestore, resetIsolatedFirestore } from '@/tests/support/adminSdk';
import {
  createOwnerContext,
  createShopperContext,
  fetchSummaryEntries,
  issueBill,
} from '@/tests/support/billing';
import { buildBill } from '@/tests/support/builders/bill';
import { writeDocument } from '@/tests/support/documents';
import { waitUntil } from '@/tests/support/waitUntil';

let firestore: Firestore;
let owner: UserContext;
let shopper: UserContext;
let billId: string;

async function createParties(): Promise<void> {
  firestore = await resetIsolatedFirestore();
  owner = await createOwnerContext(firestore);
  shopper = await createShopperContext(firestore);
}

/** Leaves two bills of 218, so that a second subtraction would show. */
async function createTwoBills(): Promise<void> {
  await createParties();
  await issueBill(owner, shopper);
  billId = (await issueBill(owner, shopper)).id;
}

async function fetchTotals(): Promise<{ spending?: number; sales?: number }> {
  const [spending] = await fetchSummaryEntries(firestore, 'spendingSummaries');
  const [sales] = await fetchSummaryEntries(firestore, 'salesSummaries');
  return { spending: spending?.total, sales: sales?.total };
}

describe('voidBill', () => {
  beforeEach(createTwoBills);

  it('subtracts the bill from both parties’ totals', async () => {
    await voidBill({ ...owner, now: owner.now + VOID_WINDOW_MS - 1 }, { billId });

    expect(await fetchTotals()).toEqual({ spending: 218, sales: 218 });
  });

  it('changes nothing the second time, even after the window', async () => {
    await voidBill(owner, { billId });

    const bill = await voidBill({ ...owner, now: owner.now + 2 * VOID_WINDOW_MS }, { billId });

    expect(bill.status).toBe('void');
    expect(await fetchTotals()).toEqual({ spending: 218, sales: 218 });
  });

  it('refuses a bill that is 24 hours old', async () => {
    const result = voidBill({ ...owner, now: owner.now + VOID_WINDOW_MS }, { billId });

    await expect(result).rejects.toMatchObject({ reason: 'void_window_expired' });
  });

  it('refuses another store', async () => {
    const result = voidBill(await createOwnerContext(firestore, { id: 'other' }), { billId });

    await expect(result).rejects.toMatchObject({ reason: 'bill_not_found' });
  });

  it('notifies the shopper', async () => {
    await voidBill(owner, { billId });

    const notification = await firestore.doc(`notifications/bill_void_${billId}`).get();
    expect(notification.get('userId')).toBe('shopper');
  });

  it('corrects only the store’s totals when the shopper has been deleted', async () => {
    await firestore.doc(`bills/${billId}`).update({ userId: null });
    await firestore.recursiveDelete(firestore.collection('spendingSummaries'));

    await voidBill(owner, { billId });

    expect((await fetchTotals()).sales).toBe(218);
    expect((await firestore.collection('spendingSummaries').get()).size).toBe(0);
  });
});

describe('rejectBill', () => {
  beforeEach(createTwoBills);

  it('leaves the store a rejected bill that no longer names the shopper', async () => {
    await rejectBill(shopper, { billId });

    expect((await firestore.doc(`bills/${billId}`).get()).data()).toMatchObject({
      status: 'rejected',
      storeId: 'store',
      userId: null,
      shopperFirstName: null,
    });
  });

  it('subtracts the bill once when it is repeated', async () => {
    await rejectBill(shopper, { billId });
    await rejectBill(shopper, { billId });

    expect(await fetchTotals()).toEqual({ spending: 218, sales: 218 });
  });

  it('subtracts the bill once when the store voids it at the same time', async () => {
    await Promise.all([rejectBill(shopper, { billId }), voidBill(owner, { billId })]);

    expect(await fetchTotals()).toEqual({ spending: 218, sales: 218 });
  });

  it('removes the bill from Activity', async () => {
    await rejectBill(shopper, { billId });

    expect((await firestore.doc(`notifications/bill_${billId}`).get()).exists).toBe(false);
  });

  it('corrects the shopper’s totals when the store has been deleted', async () => {
    await firestore.doc(`bills/${billId}`).update({ storeId: null });

    await rejectBill(shopper, { billId });

    expect((await fetchTotals()).spending).toBe(218);
  });

  it('deletes the bill when the store has been deleted', async () => {
    await firestore.doc(`bills/${billId}`).update({ storeId: null });

    await rejectBill(shopper, { billId });

    expect((await firestore.doc(`bills/${billId}`).get()).exists).toBe(false);
  });

  it('refuses anyone but the recipient', async () => {
    await expect(rejectBill(owner, { billId })).rejects.toMatchObject({ reason: 'bill_not_found' });
  });
});

describe('validateBillTotal', () => {
  beforeEach(createTwoBills);

  it('corrects a stored total when the trigger fires', async () => {
    const sharedFirestore = getAdminFirestore();
    const bill = buildBill({ id: billId, userId: null, storeId: null, total: 5 });

    await writeDocument(sharedFirestore, 'bills', bill);

    await waitUntil(async () => {
      expect((await sharedFirestore.doc(`bills/${billId}`).get()).get('total')).toBe(218);
    });
  });

  it('recalculates the summaries from the corrected total', async () => {
    await firestore.doc(`bills/${billId}`).update({ tax: 0 });

    await validateBillTotal(owner, billId);

    expect(await fetchTotals()).toEqual({ spending: 418, sales: 418 });
  });
});

describe('summaries', () => {
  const operationArbitrary = fc.record({
    action: fc.constantFrom('issue', 'issue', 'void', 'reject'),
    index: fc.nat(),
    ageInDays: fc.constantFrom(0, 1, 40),
    cents: fc.nat(99_999),
    qty: fc.constantFrom(0.25, 1, 1.5, 3),
  });

  function addCents(totals: Record<string, number>, key: string, amount: number): void {
    totals[key] = (totals[key] ?? 0) + Math.round(amount * 100);
  }

  async function sumStoredBills(): Promise<Record<string, number>> {
    const totals = {};
    const { docs } = await firestore.collection('bills').where('status', '==', 'issued').get();
    for (const bill of parseDocuments(docs, billSchema)) {
      addCents(totals, `${bill.userId}_${bill.monthKey} ${bill.currency}`, bill.total);
      addCents(totals, `${bill.storeId}_${bill.dayKey} ${bill.currency}`, bill.total);
    }
    return totals;
  }

  async function sumStoredSummaries(): Promise<Record<string, number>> {
    const totals = {};
    for (const collectionName of ['spendingSummaries', 'salesSummaries']) {
      for (const summary of (await firestore.collection(collectionName).get()).docs) {
        for (const { currency, total } of summary.get('entries')) {
          addCents(totals, `${summary.id} ${currency}`, total);
        }
      }
    }
    return totals;
  }

  it('equal the sum of the bills after any sequence of issue, void and reject', async () => {
    const sequenceArbitrary = fc.array(operationArbitrary, { minLength: 15, maxLength: 25 });
    const property = fc.asyncProperty(sequenceArbitrary, async (operations) => {
      await createParties();
      const euroOwner = await createOwnerContext(firestore, { id: 'euro', currency: 'EUR' });
      const issued: { bill: Bill; issuer: UserContext }[] = [];

      for (const { action, index, ageInDays, cents, qty } of operations) {
        const target = issued[index % issued.length];
        if (action === 'issue' || !target) {
          const now = owner.now - ageInDays * DAY_MS;
          const issuer = { ...(index % 2 === 0 ? owner : euroOwner), now };
          const items = [{ name: 'Item', qty, unitPrice: cents / 100 }];
          issued.push({ issuer, bill: await issueBill(issuer, shopper, { items }) });
        } else if (action === 'void') {
          await voidBill(target.issuer, { billId: target.bill.id });
        } else {
          await rejectBill(shopper, { billId: target.bill.id });
        }
      }

      expect(await sumStoredSummaries()).toEqual(await sumStoredBills());
    });

    await fc.assert(property, { numRuns: 5, endOnFailure: true });
  });
});
