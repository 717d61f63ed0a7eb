import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { RefreshFailedNotice } from '@/components/ui/QueryState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import type { PeriodMonths } from '@/domain/bills/spendingReport';
import type { SpendingSummary } from '@/domain/bills/summaries';
import { useSpendingReport } from '@/hooks/bills/useSummaries';

import { InsightsCard } from './InsightsCard';
import { SpendingCard } from './SpendingCard';

const DEFAULT_PERIOD_MONTHS = 6;

function LoadedOverview({ summaries }: { summaries: SpendingSummary[] }): ReactElement {
  const [months, setMonths] = useState<PeriodMonths>(DEFAULT_PERIOD_MONTHS);
  const report = useSpendingReport(summaries, months);
  return (
    <>
      <SpendingCard report={report} onChangePeriod={setMonths} />
      <InsightsCard report={report} />
    </>
  );
}

/** The chart and the insights, which share one period. */
export function SpendingOverview({
  query,
}: {
  query: UseQueryResult<SpendingSummary[]>;
}): ReactElement {
  if (query.data) return <LoadedOverview summaries={query.data} />;
  if (!query.isFetching) return <RefreshFailedNotice query={query} />;
  return (
    <SkeletonGroup className="gap-3">
      <Card className="gap-3">
        <Skeleton className="h-3 w-14" />
        <Skeleton className="h-7 w-36" />
        <Skeleton className="h-36" />
        <Skeleton className="h-touch rounded-full" />
      </Card>
      <Skeleton className="h-24 rounded-card" />
    </SkeletonGroup>
  );
}
