import type { ReactElement } from 'react';

import { BillRow } from '@/components/bills/BillRow';
import { PeriodHeader } from '@/components/bills/PeriodHeader';
import { Photo } from '@/components/ui/Photo';
import type { BillEntryRow, BillHeaderRow } from '@/domain/bills/billRows';
import { type BillFilter, matchesFilter, type SpendingSummary } from '@/domain/bills/summaries';
import { useMonthEntries } from '@/hooks/bills/useSummaries';
import { formatDayKey, formatEntryTotals, formatMonthKey } from '@/locales/formatBills';

interface MonthHeaderProps {
  row: BillHeaderRow;
  recentSummaries: SpendingSummary[] | undefined;
  filter: BillFilter | null;
}

export function MonthHeader({ row, recentSummaries, filter }: MonthHeaderProps): ReactElement {
  const entries = useMonthEntries(row.periodKey, recentSummaries)?.filter((entry) =>
    matchesFilter(entry, filter),
  );
  return (
    <PeriodHeader
      title={formatMonthKey(row.periodKey)}
      totalText={entries && formatEntryTotals(entries, row.currency)}
    />
  );
}

export function ShopperBillRow({ row, now }: { row: BillEntryRow; now: number }): ReactElement {
  const { storeName, storeCoverUrl, category, dayKey, timeZone } = row.bill;
  return (
    <BillRow
      row={row}
      title={storeName}
      timeText={formatDayKey(dayKey, timeZone, now)}
      leading={
        <Photo url={storeCoverUrl} category={category} iconSize={18} className="h-10 w-10" />
      }
    />
  );
}
