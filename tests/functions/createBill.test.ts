import type { Firestore } from 'firebase-admin/firestore';

import { createBill } from '@/functions/src/bills/createBill';
import { FAILED_LOOKUP_LIMIT } from '@/functions/src/bills/billingParties';
import { findShopper } from '@/functions/src/bills/findShopper';
import { replaceBillCode } from '@/functions/src/bills/replaceBillCode';
import type { UserContext } from '@/functions/src/platform/callable';
import { resetIsolatedFirestore } from '@/tests/support/adminSdk';
import {
  createOwnerContext,
  createShopperContext,
  fetchSummaryEntries,
  issueBill,
} from '@/tests/support/billing';
import { buildBillRequest } from '@/tests/support/builders/bill';

const UNKNOWN_CODE = '333333';

let firestore: Firestore;
let owner: UserContext;
let shopper: UserContext;

beforeEach(async () => {
  firestore = await resetIsolatedFirestore();
  owner = await createOwnerContext(firestore);
  shopper = await createShopperContext(firestore);
});

async function failLookups(count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await expect(findShopper(owner, { code: UNKNOWN_CODE })).rejects.toMatchObject({
      reason: 'bill_code_unknown',
    });
  }
}

describe('createBill', () => {
  it('stores the bill with its total and the store’s details', async () => {
    const { id } = await issueBill(owner, shopper);

    expect((await firestore.doc(`bills/${id}`).get()).data()).toMatchObject({
      userId: 'shopper',
      storeId: 'store',
      storeName: 'Corner Bakery',
      category: 'food',
      currency: 'INR',
      total: 218,
      status: 'issued',
    });
  });

  it('keeps user IDs out of every field but userId', async () => {
    const customer = await createShopperContext(firestore, { id: 'customer-uid' });

    const bill = await issueBill(owner, customer);

    expect(JSON.stringify({ ...bill, userId: null })).not.toMatch(/customer-uid|owner-of-store/);
  });

  it('sets monthKey and dayKey in the store’s time zone', async () => {
    const bill = await issueBill({ ...owner, now: Date.parse('2026-01-31T19:00Z') }, shopper);

    expect(bill).toMatchObject({ monthKey: '2026-02', dayKey: '2026-02-01' });
  });

  it('notifies the shopper', async () => {
    const { id } = await issueBill(owner, shopper);

    const notification = await firestore.doc(`notifications/bill_${id}`).get();
    expect(notification.data()).toMatchObject({ userId: 'shopper', billId: id, total: 218 });
  });

  it('numbers each store’s bills in sequence, also when they are concurrent', async () => {
    await issueBill(await createOwnerContext(firestore, { id: 'other' }), shopper);

    const bills = await Promise.all([1, 2, 3].map(() => issueBill(owner, shopper)));

    expect(bills.map((bill) => bill.number).sort()).toEqual([1, 2, 3]);
  });

  it.each([
    ['a total that differs from its items and tax', { total: 217.99 }],
    ['a tax that differs from its percentage', { taxPercent: 5 }],
  ])('refuses %s', async (_title, overrides) => {
    await expect(issueBill(owner, shopper, overrides)).rejects.toMatchObject({
      reason: 'bill_total_mismatch',
    });
  });

  it('refuses a caller without a store', async () => {
    await expect(issueBill(shopper, owner)).rejects.toMatchObject({ reason: 'store_required' });
  });

  it('refuses a store that a moderator has hidden', async () => {
    await firestore.doc('stores/store').update({ moderationStatus: 'hidden' });

    await expect(issueBill(owner, shopper)).rejects.toMatchObject({ reason: 'billing_suspended' });
  });

  it.each([
    ['has blocked the store', { blockedStoreIds: ['store'] }],
    ['is deleting their account', { isDeleting: true }],
  ])('refuses a shopper who %s', async (_title, fields) => {
    await firestore.doc('users/shopper').update(fields);

    await expect(issueBill(owner, shopper)).rejects.toMatchObject({ reason: 'bill_code_unknown' });
  });
});

describe('idempotency', () => {
  it('makes one bill from 20 concurrent calls with one key', async () => {
    const request = buildBillRequest(shopper.user.billCode);

    const bills = await Promise.all(Array.from({ length: 20 }, () => createBill(owner, request)));

    expect(new Set(bills.map((bill) => `${bill.id} ${bill.number}`)).size).toBe(1);
    expect((await firestore.collection('bills').get()).size).toBe(1);
    expect(await fetchSummaryEntries(firestore, 'spendingSummaries')).toMatchObject([
      { total: 218, billCount: 1 },
    ]);
  });

  it('answers a retry after the shopper has replaced their code', async () => {
    const request = buildBillRequest(shopper.user.billCode);
    const bill = await createBill(owner, request);
    await replaceBillCode(shopper);

    expect(await createBill(owner, request)).toEqual(bill);
  });

  it('refuses a key that is reused with different content', async () => {
    await issueBill(owner, shopper, { idempotencyKey: 'key' });

    const result = issueBill(owner, shopper, { idempotencyKey: 'key', tax: 0 });

    await expect(result).rejects.toMatchObject({
      reason: 'idempotency_key_reused',
      values: { number: 1 },
    });
  });

  it('keeps the keys of different stores apart', async () => {
    const otherOwner = await createOwnerContext(firestore, { id: 'other' });
    await issueBill(owner, shopper, { idempotencyKey: 'key' });

    const bill = await issueBill(otherOwner, shopper, { idempotencyKey: 'key' });

    expect(bill.storeId).toBe('other');
  });
});

describe('lookups', () => {
  const { maxCount, windowMs } = FAILED_LOOKUP_LIMIT;

  it('reveals only the first name', async () => {
    expect(await findShopper(owner, { code: shopper.user.billCode })).toEqual({
      firstName: 'Asha',
    });
  });

  it('refuses even a correct code once the failures reach the limit', async () => {
    await failLookups(maxCount);

    await expect(issueBill(owner, shopper)).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  it('counts a failure of createBill', async () => {
    await failLookups(maxCount - 1);
    await createBill(owner, buildBillRequest(UNKNOWN_CODE)).catch(() => undefined);

    await expect(findShopper(owner, { code: shopper.user.billCode })).rejects.toMatchObject({
      reason: 'rate_limited',
    });
  });

  it('neither counts a success nor lets it reset the failures', async () => {
    await failLookups(maxCount - 1);
    for (let index = 0; index <= maxCount; index++) {
      await findShopper(owner, { code: shopper.user.billCode });
    }
    await failLookups(1);

    await expect(findShopper(owner, { code: UNKNOWN_CODE })).rejects.toMatchObject({
      reason: 'rate_limited',
    });
  });

  it('answers no more concurrent guesses than the limit has left', async () => {
    await failLookups(maxCount - 2);

    const reasons = await Promise.all(
      Array.from({ length: 12 }, () =>
        findShopper(owner, { code: UNKNOWN_CODE }).catch((error) => error.reason),
      ),
    );

    expect(reasons.filter((reason) => reason === 'bill_code_unknown')).toHaveLength(2);
  });

  it('allows lookups again after the window', async () => {
    await failLookups(maxCount);

    const bill = await issueBill({ ...owner, now: owner.now + windowMs }, shopper);

    expect(bill.number).toBe(1);
  });
});

describe('replaceBillCode', () => {
  it('invalidates the old code', async () => {
    await replaceBillCode(shopper);

    await expect(issueBill(owner, shopper)).rejects.toMatchObject({ reason: 'bill_code_unknown' });
  });

  it('stores a valid code in the profile', async () => {
    const { billCode } = await replaceBillCode(shopper);

    expect((await firestore.doc('users/shopper').get()).get('billCode')).toBe(billCode);
    expect(await findShopper(owner, { code: billCode })).toEqual({ firstName: 'Asha' });
  });
});
