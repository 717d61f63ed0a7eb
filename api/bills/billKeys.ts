import type { SpendingPeriod } from '@/domain/bills/spendingReport';
import type { BillFilter } from '@/domain/bills/summaries';

/** A shopper's or a store's bills. */
export interface BillScope {
  party: 'userId' | 'storeId';
  partyId: string;
  filter: BillFilter | null;
}

export const billKeys = {
  allNewest: ['bills', 'newest'] as const,
  allOlder: ['bills', 'older'] as const,
  newest: (scope: BillScope) => [...billKeys.allNewest, scope] as const,
  older: (scope: BillScope, maxCount: number) => [...billKeys.allOlder, scope, maxCount] as const,
  detail: (billId: string) => ['bills', 'detail', billId] as const,
  recentSummaries: (userId: string) => ['bills', 'recentSummaries', userId] as const,
  monthSummary: (userId: string, monthKey: string) => ['bills', 'month', userId, monthKey] as const,
  daySummary: (storeId: string, dayKey: string) => ['bills', 'day', storeId, dayKey] as const,
  insight: ({ months }: SpendingPeriod, fingerprint: string) =>
    ['bills', 'insight', months, fingerprint] as const,
  shopper: (code: string) => ['bills', 'shopper', code] as const,
};
