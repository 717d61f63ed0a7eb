import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { rejectBill, voidBill } from '@/api/bills/billActions';
import { billKeys } from '@/api/bills/billKeys';
import { getBillQuery } from '@/api/bills/bills';
import type { Page } from '@/api/core/paging';
import type { Bill } from '@/domain/bills/bill';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { useBackend } from '@/hooks/useServices';

type BillQuery = Pick<UseQueryResult<Bill | null>, 'data' | 'error' | 'isFetching' | 'refetch'>;

function findListedBill(queryClient: QueryClient, billId: string): Bill | undefined {
  return [billKeys.allNewest, billKeys.allOlder]
    .flatMap((queryKey) => queryClient.getQueriesData<Page<Bill>>({ queryKey }))
    .flatMap(([, page]) => page?.items ?? [])
    .find((bill) => bill.id === billId);
}

/** The live bill. Until the server answers, and so also offline, it comes from a cached list. */
export function useBill(billId: string): BillQuery {
  const queryClient = useQueryClient();
  const { data, error, isFetching, refetch } = useLiveQuery(getBillQuery(useBackend(), billId));
  const bill = data === undefined ? findListedBill(queryClient, billId) : data;
  return { data: bill, error, isFetching, refetch };
}

export function useVoidBill(billId: string): UseMutationResult<Bill, Error, void> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => voidBill(backend, billId),
    onSuccess: (bill) => queryClient.setQueryData(billKeys.detail(billId), bill),
  });
}

/** `onRejected` runs even if the bill's listener has already replaced the screen's content. */
export function useRejectBill(
  billId: string,
  onRejected: () => void,
): UseMutationResult<null, Error, void> {
  const backend = useBackend();
  return useMutation({ mutationFn: () => rejectBill(backend, billId), onSuccess: onRejected });
}
