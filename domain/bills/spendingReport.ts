import * as z from 'zod';

import { roundAmount } from '@/domain/money/arithmetic';
import type { Category } from '@/domain/stores/category';

import { listMonthKeys } from './calendarKeys';
import {
  countBills,
  getStoreNames,
  type GroupTotal,
  type SpendingSummary,
  sumEntriesBy,
  type SummaryEntry,
} from './summaries';

export const PERIOD_MONTH_COUNTS = [3, 6, 12] as const;
export const periodMonthsSchema = z.literal(PERIOD_MONTH_COUNTS);
export type PeriodMonths = z.infer<typeof periodMonthsSchema>;

export interface SpendingPeriod {
  months: PeriodMonths;
  lastMonthKey: string;
}

export interface Spending {
  total: number;
  billCount: number;
  byCategory: GroupTotal<Category>[];
  byStore: GroupTotal[];
}

export interface MonthSpending extends Spending {
  monthKey: string;
}

export interface CurrencySpending extends Spending {
  currency: string;
  monthlyAverage: number;
  /** Every month of the period, oldest first. */
  byMonth: MonthSpending[];
}

export interface SpendingReport extends SpendingPeriod {
  billCount: number;
  /** The currency with the most bills comes first. Currencies are never added together. */
  currencies: CurrencySpending[];
  storeNames: Map<string, string>;
  /** Changes exactly when the period's issued bills change. */
  fingerprint: string;
}

/** A store in a time zone ahead of the shopper's can bill in a month that has not begun for them. */
export function getLastMonthKey(summaries: SpendingSummary[], currentMonthKey: string): string {
  return summaries
    .filter((summary) => summary.entries.length > 0)
    .reduce((latest, { monthKey }) => (monthKey > latest ? monthKey : latest), currentMonthKey);
}

/** Returns the whole-number percentage that `part` is of `total`. */
export function calculateSharePercent(part: number, total: number): number {
  return total === 0 ? 0 : Math.round((part / total) * 100);
}

function summarizeSpending(entries: SummaryEntry[]): Spending {
  return {
    total: sumEntriesBy(entries, 'currency')[0]?.total ?? 0,
    billCount: countBills(entries),
    byCategory: sumEntriesBy(entries, 'category'),
    byStore: sumEntriesBy(entries, 'storeKey'),
  };
}

function summarizeCurrency(
  summaries: SpendingSummary[],
  monthKeys: string[],
  currency: string,
): CurrencySpending {
  const getEntries = (monthKey: string): SummaryEntry[] =>
    summaries
      .filter((summary) => summary.monthKey === monthKey)
      .flatMap((summary) => summary.entries)
      .filter((entry) => entry.currency === currency);

  const spending = summarizeSpending(monthKeys.flatMap(getEntries));
  return {
    ...spending,
    currency,
    monthlyAverage: roundAmount(spending.total / monthKeys.length),
    byMonth: monthKeys.map((monthKey) => ({
      monthKey,
      ...summarizeSpending(getEntries(monthKey)),
    })),
  };
}

export function buildSpendingReport(
  allSummaries: SpendingSummary[],
  { months, lastMonthKey }: SpendingPeriod,
): SpendingReport {
  const monthKeys = listMonthKeys(lastMonthKey, months);
  const summaries = allSummaries.filter(
    ({ monthKey, entries }) => monthKeys.includes(monthKey) && entries.length > 0,
  );
  const entries = summaries.flatMap((summary) => summary.entries);
  return {
    months,
    lastMonthKey,
    billCount: countBills(entries),
    currencies: sumEntriesBy(entries, 'currency')
      .map(({ key }) => summarizeCurrency(summaries, monthKeys, key))
      .sort((first, second) => second.billCount - first.billCount),
    storeNames: getStoreNames(summaries),
    fingerprint: summaries
      .map(({ monthKey, revision }) => `${monthKey}:${revision}`)
      .sort()
      .join(),
  };
}
