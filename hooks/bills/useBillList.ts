import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { billKeys, type BillScope } from '@/api/bills/billKeys';
import { fetchBillPage, getNewestBillsQuery } from '@/api/bills/bills';
import { PAGING_OPTIONS } from '@/api/core/paging';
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

/** A live first page, followed by the older pages that the user has scrolled to. */
export function useBillList({ party, partyId, filter }: BillScope): BillList {
  const backend = useBackend();
  // Only the unfiltered list is persisted, so offline the filter applies to that.
  const scope = { party, partyId, filter: useIsOnline() ? filter : null };
  const newest = useLiveQuery(getNewestBillsQuery(backend, scope));
  const firstCursor = newest.data?.nextCursor ?? null;
  const older = useInfiniteQuery({
    ...PAGING_OPTIONS,
    initialPageParam: firstCursor,
    queryKey: billKeys.older(scope, firstCursor),
    queryFn: ({ pageParam }) => fetchBillPage(backend, scope, pageParam),
    // `fetchNextPage` makes the first request.
    enabled: (query) => query.state.data !== undefined,
  });

  const rows = useMemo(() => {
    if (!newest.data) return undefined;
    const bills = [newest.data, ...(older.data?.pages ?? [])]
      .flatMap((page) => page.items)
      .filter((bill) => matchesFilter(bill, filter));
    return groupBillsIntoRows(bills, party === 'userId' ? 'monthKey' : 'dayKey');
  }, [newest.data, older.data, filter, party]);

  return {
    rows,
    dataUpdatedAt: newest.dataUpdatedAt,
    error: newest.error ?? older.error,
    isFetching: newest.isFetching || older.isFetching,
    hasNextPage: older.data ? older.hasNextPage : firstCursor !== null,
    isFetchingNextPage: older.isFetchingNextPage,
    isFetchNextPageError: older.isFetchNextPageError,
    fetchNextPage: older.fetchNextPage,
    refetch: () => Promise.all([newest.refetch(), older.data && older.refetch()]),
  };
}
