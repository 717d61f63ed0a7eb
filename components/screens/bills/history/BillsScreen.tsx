import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BillListSkeleton } from '@/components/bills/BillListSkeleton';
import { ExportBillsButton } from '@/components/bills/ExportBillsButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { BillFilter } from '@/domain/bills/summaries';
import { type BillScope, useBillList } from '@/hooks/bills/useBillList';
import { useRecentSummaries } from '@/hooks/bills/useSummaries';
import { useNow } from '@/hooks/core/useNow';
import { useProfile } from '@/hooks/users/useProfile';

import { BillFilterChip } from './BillFilterChip';
import { BillsHeader } from './BillsHeader';
import { NoBills, NoMatchingBills } from './EmptyBills';
import { MonthHeader, ShopperBillRow } from './HistoryRows';
import { SpendingOverview } from './SpendingOverview';

export function BillsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [filter, setFilter] = useState<BillFilter | null>(null);
  const scope: BillScope = { party: 'userId', partyId: useProfile().id, filter };
  const list = useBillList(scope);
  const summaries = useRecentSummaries();
  const hasHistory = filter !== null || Boolean(list.rows?.length);
  const isLoading = list.rows === undefined && !list.error && list.isFetching;

  return (
    <Screen dataUpdatedAt={list.dataUpdatedAt}>
      <BillsHeader />
      <PagedList
        query={list}
        items={list.rows}
        onRefresh={() => Promise.all([list.refetch(), summaries.refetch()])}
        getItemType={(row) => row.type}
        ItemSeparatorComponent={null}
        renderItem={(row) =>
          row.type === 'header' ? (
            <MonthHeader row={row} recentSummaries={summaries.data} filter={filter} />
          ) : (
            <ShopperBillRow row={row} now={now} />
          )
        }
        header={
          <View className="gap-3">
            {(hasHistory || isLoading) && <SpendingOverview query={summaries} />}
            {hasHistory && (
              <SectionHeader title={t('bills.filter.history')} className="-mb-2">
                <View className="shrink flex-row items-center gap-2">
                  <BillFilterChip
                    filter={filter}
                    summaries={summaries.data ?? []}
                    onChange={setFilter}
                  />
                  <ExportBillsButton scope={scope} />
                </View>
              </SectionHeader>
            )}
          </View>
        }
        skeleton={<BillListSkeleton />}
        empty={filter ? <NoMatchingBills onShowAll={() => setFilter(null)} /> : <NoBills />}
      />
    </Screen>
  );
}
