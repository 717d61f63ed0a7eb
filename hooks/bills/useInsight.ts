import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { billKeys } from '@/api/bills/billKeys';
import { fetchInsight } from '@/api/bills/insights';
import type { SpendingReport } from '@/domain/bills/spendingReport';
import { type Insight, INSIGHT_MIN_BILL_COUNT } from '@/domain/insights/insight';
import { useBackend } from '@/hooks/useServices';

/** The model's text for `report`. It is requested again only when the period's bills change. */
export function useInsight(report: SpendingReport): UseQueryResult<Insight | null> {
  const backend = useBackend();
  return useQuery({
    queryKey: billKeys.insight(report, report.fingerprint),
    queryFn: () => fetchInsight(backend, report),
    enabled: report.billCount >= INSIGHT_MIN_BILL_COUNT,
    staleTime: Infinity,
  });
}
