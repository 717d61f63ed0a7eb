import { callEndpoint } from '@/api/core/callEndpoint';
import type { SpendingPeriod } from '@/domain/bills/spendingReport';
import { aiInsightsEndpoint, type Insight } from '@/domain/insights/insight';
import type { Backend } from '@/services/backend/types';

export function fetchInsight(
  backend: Backend,
  { months, lastMonthKey }: SpendingPeriod,
): Promise<Insight | null> {
  return callEndpoint(backend, aiInsightsEndpoint, { months, lastMonthKey });
}
