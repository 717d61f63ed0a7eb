import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  getDaySummaryQuery,
  getMonthSummaryQuery,
  getRecentSummariesQuery,
} from '@/api/bills/summaries';
import { getMonthKey } from '@/domain/bills/calendarKeys';
import {
  buildSpendingReport,
  getLastMonthKey,
  type PeriodMonths,
  type SpendingReport,
} from '@/domain/bills/spendingReport';
import type { SpendingSummary, SummaryEntry } from '@/domain/bills/summaries';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { useNow } from '@/hooks/core/useNow';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export function useRecentSummaries(): UseQueryResult<SpendingSummary[]> {
  return useLiveQuery(getRecentSummariesQuery(useBackend(), useProfile().id));
}

/** Returns a month's entries from `recentSummaries`, and reads only a month that is not there. */
export function useMonthEntries(
  monthKey: string,
  recentSummaries: SpendingSummary[] | undefined,
): SummaryEntry[] | undefined {
  const recentSummary = recentSummaries?.find((summary) => summary.monthKey === monthKey);
  const { data } = useLiveQuery({
    ...getMonthSummaryQuery(useBackend(), useProfile().id, monthKey),
    enabled: recentSummaries !== undefined && recentSummary === undefined,
  });
  return (recentSummary ?? data?.[0])?.entries;
}

export function useDayEntries(storeId: string, dayKey: string): SummaryEntry[] | undefined {
  const { data } = useLiveQuery(getDaySummaryQuery(useBackend(), storeId, dayKey));
  return data?.flatMap((summary) => summary.entries);
}

export function useSpendingReport(
  summaries: SpendingSummary[],
  months: PeriodMonths,
): SpendingReport {
  const lastMonthKey = getLastMonthKey(summaries, getMonthKey(new Date(useNow())));
  return useMemo(
    () => buildSpendingReport(summaries, { months, lastMonthKey }),
    [summaries, months, lastMonthKey],
  );
}
