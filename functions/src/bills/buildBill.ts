import type { Bill } from '@/domain/bills/bill';
import { getDayKey, getMonthKey } from '@/domain/bills/calendarKeys';
import type { BillRequest } from '@/domain/bills/endpoints';

import { type BillingParties, getFirstName } from './billingParties';
import { computeDigest } from './digest';

/** The ID follows from the idempotency key, so a retry addresses the same document. */
export function getBillId(storeId: string, { idempotencyKey }: BillRequest): string {
  return computeDigest(storeId, idempotencyKey);
}

export function computeRequestDigest({ code, items, tax, taxPercent }: BillRequest): string {
  const lines = items.map(({ name, qty, unitPrice }) => [name, qty, unitPrice]);
  return computeDigest(code, lines, tax, taxPercent);
}

export function buildBill(
  { store, shopper }: BillingParties,
  request: BillRequest,
  { number, issuedAt }: Pick<Bill, 'number' | 'issuedAt'>,
): Bill {
  return {
    id: getBillId(store.id, request),
    number,
    storeId: store.id,
    storeKey: computeDigest(store.id),
    storeName: store.name,
    storeAddress: store.address,
    storeCoverUrl: store.coverUrl,
    category: store.category,
    userId: shopper.id,
    shopperFirstName: getFirstName(shopper),
    items: request.items,
    tax: request.tax,
    taxPercent: request.taxPercent,
    total: request.total,
    currency: store.currency,
    status: 'issued',
    issuedAt,
    timeZone: store.timeZone,
    monthKey: getMonthKey(new Date(issuedAt), store.timeZone),
    dayKey: getDayKey(new Date(issuedAt), store.timeZone),
    requestDigest: computeRequestDigest(request),
  };
}
