import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { PERSISTED_QUERY_OPTIONS } from '@/api/core/queryPersistence';
import { type LiveQueryOptions, watchDocuments } from '@/api/core/subscriptions';
import { PERIOD_MONTH_COUNTS } from '@/domain/bills/spendingReport';
import {
  type SalesSummary,
  salesSummarySchema,
  type SpendingSummary,
  spendingSummarySchema,
} from '@/domain/bills/summaries';
import type { Backend } from '@/services/backend/types';

import { billKeys } from './billKeys';

/** The longest period, and a month that has so far begun only in a store's time zone. */
const RECENT_SUMMARY_COUNT = Math.max(...PERIOD_MONTH_COUNTS) + 1;

/** The shopper's latest months. The key holds no date, so it finds the cache in any later month. */
export function getRecentSummariesQuery(
  backend: Backend,
  userId: string,
): LiveQueryOptions<SpendingSummary[]> {
  const summariesQuery = query(
    collection(backend.firestore, 'spendingSummaries'),
    where('userId', '==', userId),
    orderBy('monthKey', 'desc'),
    limit(RECENT_SUMMARY_COUNT),
  );
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: billKeys.recentSummaries(userId),
    subscribe: watchDocuments(backend, summariesQuery, spendingSummarySchema),
  };
}

// The rules deny a missing document by its ID, so these two are queries of at most one result.

export function getMonthSummaryQuery(
  backend: Backend,
  userId: string,
  monthKey: string,
): LiveQueryOptions<SpendingSummary[]> {
  const summaryQuery = query(
    collection(backend.firestore, 'spendingSummaries'),
    where('userId', '==', userId),
    where('monthKey', '==', monthKey),
  );
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: billKeys.monthSummary(userId, monthKey),
    subscribe: watchDocuments(backend, summaryQuery, spendingSummarySchema),
  };
}

export function getDaySummaryQuery(
  backend: Backend,
  storeId: string,
  dayKey: string,
): LiveQueryOptions<SalesSummary[]> {
  const summaryQuery = query(
    collection(backend.firestore, 'salesSummaries'),
    where('storeId', '==', storeId),
    where('dayKey', '==', dayKey),
  );
  return {
    queryKey: billKeys.daySummary(storeId, dayKey),
    subscribe: watchDocuments(backend, summaryQuery, salesSummarySchema),
  };
}
