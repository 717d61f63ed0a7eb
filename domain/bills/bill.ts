import * as z from 'zod';

import {
  currencySchema,
  idSchema,
  mediaUrlSchema,
  timestampSchema,
} from '@/domain/documents/fields';
import { amountSchema } from '@/domain/money/amount';
import { AMOUNT_DECIMAL_COUNT, hasAtMostDecimals } from '@/domain/money/arithmetic';
import { PRODUCT_TITLE_MAX_LENGTH } from '@/domain/products/product';
import { categorySchema } from '@/domain/stores/category';
import { HOUR_MS } from '@/domain/time/durations';

import { dayKeySchema, monthKeySchema } from './calendarKeys';

export const BILL_MAX_ITEM_COUNT = 200;
export const ITEM_NAME_MAX_LENGTH = PRODUCT_TITLE_MAX_LENGTH;
export const MAX_QUANTITY = 100_000;
export const QUANTITY_DECIMAL_COUNT = 3;
export const VOID_WINDOW_MS = 24 * HOUR_MS;

export const billAmountSchema = amountSchema.refine(
  (amount) => hasAtMostDecimals(amount, AMOUNT_DECIMAL_COUNT),
  `Expected at most ${AMOUNT_DECIMAL_COUNT} decimals`,
);

export const taxPercentSchema = z.number().min(0).max(100);

export const billItemSchema = z.strictObject({
  name: z.string().trim().min(1).max(ITEM_NAME_MAX_LENGTH),
  qty: z
    .number()
    .positive()
    .max(MAX_QUANTITY)
    .refine(
      (qty) => hasAtMostDecimals(qty, QUANTITY_DECIMAL_COUNT),
      `Expected at most ${QUANTITY_DECIMAL_COUNT} decimals`,
    ),
  unitPrice: billAmountSchema,
});
export type BillItem = z.infer<typeof billItemSchema>;

export const billItemsSchema = z.array(billItemSchema).min(1).max(BILL_MAX_ITEM_COUNT);

/** A bill holds its own copy of everything that a receipt shows, and outlives either party. */
export const billSchema = z.object({
  id: idSchema,
  /** The position in the store's sequence, from 1. */
  number: z.number().int(),
  /** `null` once the store is deleted. */
  storeId: idSchema.nullable(),
  /** A digest of the store's ID that outlives it. Summaries and filters group by it. */
  storeKey: z.string(),
  storeName: z.string(),
  storeAddress: z.string(),
  storeCoverUrl: mediaUrlSchema.nullable(),
  category: categorySchema,
  /** Both are `null` once the shopper has rejected the bill or deleted their account. */
  userId: idSchema.nullable(),
  shopperFirstName: z.string().nullable(),
  items: billItemsSchema,
  tax: billAmountSchema,
  /** `null` when the tax was entered as an amount. */
  taxPercent: taxPercentSchema.nullable(),
  total: z.number(),
  currency: currencySchema,
  status: z.enum(['issued', 'void', 'rejected']),
  issuedAt: timestampSchema,
  /** The store's time zone at issue, which fixes `monthKey` and `dayKey`. */
  timeZone: z.string(),
  monthKey: monthKeySchema,
  dayKey: dayKeySchema,
  /** A digest of the request, which tells a retry from a reused idempotency key. */
  requestDigest: z.string(),
});
export type Bill = z.infer<typeof billSchema>;

export function getVoidDeadline(bill: Bill): number {
  return bill.issuedAt + VOID_WINDOW_MS;
}

export function canVoidBill(bill: Bill, now: number): boolean {
  return bill.status === 'issued' && now < getVoidDeadline(bill);
}
