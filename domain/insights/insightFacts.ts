import * as z from 'zod';

import { calculateSharePercent, type SpendingReport } from '@/domain/bills/spendingReport';

const MAX_STORE_COUNT = 10;

const shareFields = { total: z.number(), sharePercent: z.number() };

/** Everything that the language model receives: totals, with a number in place of each store. */
export const insightFactsSchema = z.object({
  periodMonths: z.number(),
  currencies: z.array(
    z.object({
      currency: z.string(),
      total: z.number(),
      billCount: z.number(),
      monthlyAverage: z.number(),
      byCategory: z.array(z.object({ category: z.string(), ...shareFields })),
      byStore: z.array(z.object({ store: z.number(), ...shareFields })),
      byMonth: z.array(z.object({ month: z.string(), ...shareFields })),
    }),
  ),
});
export type InsightFacts = z.infer<typeof insightFactsSchema>;

/** Returns the store names in the order of their aliases: alias 1 is at index 0. */
export function listStoreNames(report: SpendingReport): string[] {
  return [...report.storeNames.values()];
}

export function buildInsightFacts(report: SpendingReport): InsightFacts {
  const storeKeys = [...report.storeNames.keys()];
  return {
    periodMonths: report.months,
    currencies: report.currencies.map((spending) => {
      const buildShare = (total: number): { total: number; sharePercent: number } => ({
        total,
        sharePercent: calculateSharePercent(total, spending.total),
      });
      return {
        currency: spending.currency,
        total: spending.total,
        billCount: spending.billCount,
        monthlyAverage: spending.monthlyAverage,
        byCategory: spending.byCategory.map(({ key, total }) => ({
          category: key,
          ...buildShare(total),
        })),
        byStore: spending.byStore.slice(0, MAX_STORE_COUNT).map(({ key, total }) => ({
          store: storeKeys.indexOf(key) + 1,
          ...buildShare(total),
        })),
        byMonth: spending.byMonth.map(({ monthKey, total }) => ({
          month: monthKey,
          ...buildShare(total),
        })),
      };
    }),
  };
}
