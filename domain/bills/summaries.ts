import * as z from 'zod';

import { currencySchema, idSchema } from '@/domain/documents/fields';
import { sumAmounts } from '@/domain/money/arithmetic';
import { type Category, categorySchema } from '@/domain/stores/category';

import type { Bill } from './bill';
import { dayKeySchema, monthKeySchema } from './calendarKeys';

/** The issued bills of one store, category and currency. */
const summaryEntrySchema = z.object({
  storeKey: z.string(),
  storeName: z.string(),
  category: categorySchema,
  currency: currencySchema,
  total: z.number(),
  billCount: z.number().int(),
});
export type SummaryEntry = z.infer<typeof summaryEntrySchema>;

export const summarySchema = z.object({
  id: idSchema,
  entries: z.array(summaryEntrySchema),
  /** Increases with every change to `entries`. */
  revision: z.number().int(),
});

/** One shopper's month. */
export const spendingSummarySchema = summarySchema.extend({
  userId: idSchema,
  monthKey: monthKeySchema,
});
export type SpendingSummary = z.infer<typeof spendingSummarySchema>;

/** One store's day. */
export const salesSummarySchema = summarySchema.extend({ storeId: idSchema, dayKey: dayKeySchema });
export type SalesSummary = z.infer<typeof salesSummarySchema>;

export function getSummaryId(ownerId: string, periodKey: string): string {
  return `${ownerId}_${periodKey}`;
}

function adjustEntries(entries: SummaryEntry[], bill: Bill, sign: 1 | -1): SummaryEntry[] {
  const { storeKey, storeName, category, currency } = bill;
  const current = entries.find(
    (entry) =>
      entry.storeKey === storeKey && entry.category === category && entry.currency === currency,
  );
  const otherEntries = entries.filter((entry) => entry !== current);
  const billCount = (current?.billCount ?? 0) + sign;
  if (billCount <= 0) return otherEntries;
  const total = sumAmounts([current?.total ?? 0, sign * bill.total]);
  // The newest bill names the store, so removing an older bill must not restore an old name.
  const latestName = current && sign < 0 ? current.storeName : storeName;
  return [
    ...otherEntries,
    { storeKey, storeName: latestName, category, currency, total, billCount },
  ];
}

export function addBillToEntries(entries: SummaryEntry[], bill: Bill): SummaryEntry[] {
  return adjustEntries(entries, bill, 1);
}

export function removeBillFromEntries(entries: SummaryEntry[], bill: Bill): SummaryEntry[] {
  return adjustEntries(entries, bill, -1);
}

export function summarizeBills(bills: Bill[]): SummaryEntry[] {
  return bills.filter((bill) => bill.status === 'issued').reduce(addBillToEntries, []);
}

export function countBills(entries: SummaryEntry[]): number {
  return entries.reduce((count, entry) => count + entry.billCount, 0);
}

export interface GroupTotal<Key extends string = string> {
  key: Key;
  total: number;
}

/** Totals `entries` by one field, largest first. Entries must share a currency unless it is the field. */
export function sumEntriesBy<Field extends 'currency' | 'category' | 'storeKey'>(
  entries: SummaryEntry[],
  field: Field,
): GroupTotal<SummaryEntry[Field]>[] {
  const totals = new Map<SummaryEntry[Field], number>();
  for (const entry of entries) {
    totals.set(entry[field], sumAmounts([totals.get(entry[field]) ?? 0, entry.total]));
  }
  return [...totals]
    .map(([key, total]) => ({ key, total }))
    .sort((first, second) => second.total - first.total || first.key.localeCompare(second.key));
}

export type BillFilter =
  { field: 'category'; value: Category } | { field: 'storeKey'; value: string };

export function matchesFilter(record: Bill | SummaryEntry, filter: BillFilter | null): boolean {
  return filter === null || record[filter.field] === filter.value;
}

/** Returns each store's most recent name by its key. */
export function getStoreNames(summaries: SpendingSummary[]): Map<string, string> {
  return new Map(
    [...summaries]
      .sort((first, second) => first.monthKey.localeCompare(second.monthKey))
      .flatMap((summary) => summary.entries.map((entry) => [entry.storeKey, entry.storeName])),
  );
}
