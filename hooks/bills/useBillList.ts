import { type UseInfiniteQueryResult, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { billKeys, type BillScope } from '@/api/bills/billKeys';
import { BILL_PAGE_SIZE, getNewestBillsQuery, getOlderBillsQuery } from '@/api/bills/bills';
import type { Page } from '@/api/core/paging';
import type { Bill } from '@/domain/bills/bill';
import { type BillListRow, groupBillsIntoRows } from '@/domain/bills/billRows';
import { matchesFilter } from '@/domain/bills/summaries';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { useBackend } from '@/hooks/useServices';

export type { BillScope };

type PagingStatus = Pick<
  UseInfiniteQueryResult,
  | 'error'
  | 'dataUpdatedAt'
  | 'isFetching'
  | 'hasNextPage'
  | 'isFetchingNextPage'
  | 'isFetchNextPageError'
>;

interface BillList extends PagingStatus {
  /** By month for a shopper, and by day for a store. */
  rows: BillListRow[] | undefined;
  refetch: () => Promise<unknown>;
  fetchNextPage: () => Promise<unknown>;
}

/**
 * A live list. Each further page doubles the limit of a second listener, so a new bill keeps the
 * loaded ones in the list, while the first listener keeps the persisted page current.
 */
export function useBillList({ party, partyId, filter }: BillScope): BillList {
  const backend = useBackend();
  const queryClient = useQueryClient();
  // Only the unfiltered list is persisted, so offline the filter applies to that.
  const scope = { party, partyId, filter: useIsOnline() ? filter : null };
  const [paging, setPaging] = useState({ filter: scope.filter, maxCount: BILL_PAGE_SIZE });
  const maxCount = paging.filter === scope.filter ? paging.maxCount : BILL_PAGE_SIZE;
  const hasOlderPages = maxCount > BILL_PAGE_SIZE;

  const newest = useLiveQuery(getNewestBillsQuery(backend, scope));
  const older = useLiveQuery({
    ...getOlderBillsQuery(backend, scope, maxCount),
    enabled: hasOlderPages,
  });
  const query = hasOlderPages ? older : newest;
  const isNextPagePending = hasOlderPages && !older.data;
  const page =
    query.data ??
    queryClient.getQueryData<Page<Bill>>(billKeys.older(scope, maxCount / 2)) ??
    newest.data;

  const rows = useMemo(() => {
    const bills = page?.items.filter((bill) => matchesFilter(bill, filter));
    return bills && groupBillsIntoRows(bills, party === 'userId' ? 'monthKey' : 'dayKey');
  }, [page, filter, party]);

  async function fetchNextPage(): Promise<void> {
    if (isNextPagePending) await older.refetch();
    else setPaging({ filter: scope.filter, maxCount: maxCount * 2 });
  }

  return {
    rows,
    dataUpdatedAt: newest.dataUpdatedAt,
    error: query.error,
    isFetching: query.isFetching,
    hasNextPage: Boolean(query.data?.nextCursor),
    isFetchingNextPage: isNextPagePending && older.isFetching,
    isFetchNextPageError: isNextPagePending && older.isError,
    fetchNextPage,
    refetch: query.refetch,
  };
}
