import { randomUUID } from 'node:crypto';

import type { Bill } from '@/domain/bills/bill';
import type { BillRequest } from '@/domain/bills/endpoints';
import { type SpendingSummary, summarizeBills } from '@/domain/bills/summaries';
import { calculateBillTotal } from '@/domain/bills/totals';

/** 2 × 100 with tax 18, unless overridden. */
export function buildBillRequest(code: string, overrides: Partial<BillRequest> = {}): BillRequest {
  const { items = [{ name: 'Butter croissant', qty: 2, unitPrice: 100 }], tax = 18 } = overrides;
  const total = calculateBillTotal(items, tax);
  return { idempotencyKey: randomUUID(), code, items, tax, taxPercent: null, total, ...overrides };
}

export function buildBill(overrides: Partial<Bill> = {}): Bill {
  return {
    id: 'bill',
    number: 1,
    storeId: 'store',
    storeKey: 'bakery',
    storeName: 'Corner Bakery',
    storeAddress: '12 Market Road',
    storeCoverUrl: null,
    category: 'food',
    userId: 'shopper',
    shopperFirstName: 'Asha',
    items: [{ name: 'Butter croissant', qty: 2, unitPrice: 100 }],
    tax: 18,
    taxPercent: null,
    total: 218,
    currency: 'INR',
    status: 'issued',
    issuedAt: Date.parse('2026-02-10T06:00Z'),
    timeZone: 'Asia/Kolkata',
    monthKey: '2026-02',
    dayKey: '2026-02-10',
    requestDigest: 'digest',
    ...overrides,
  };
}

export function buildSpendingSummary(monthKey: string, bills: Partial<Bill>[]): SpendingSummary {
  const entries = summarizeBills(bills.map((overrides) => buildBill(overrides)));
  return { id: `shopper_${monthKey}`, userId: 'shopper', monthKey, entries, revision: 1 };
}
