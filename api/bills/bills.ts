import {
  collection,
  documentId,
  limit,
  orderBy,
  type Query,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import * as z from 'zod';

import { fetchPage, type Page, type PageCursor } from '@/api/core/paging';
import { PERSISTED_QUERY_OPTIONS } from '@/api/core/queryPersistence';
import { type LiveQueryOptions, type Subscribe, watchDocuments } from '@/api/core/subscriptions';
import { watchPrivateDocument } from '@/api/core/watchPrivateDocument';
import { type Bill, billSchema } from '@/domain/bills/bill';
import { parseDocuments } from '@/domain/documents/conversion';
import type { Backend } from '@/services/backend/types';

import { billKeys, type BillScope } from './billKeys';

export const BILL_PAGE_SIZE = 30;
const EXPORT_PAGE_SIZE = 500;

/** Admits a malformed bill too, which still counts towards a full page. */
const listedBillSchema = z.looseObject(billSchema.pick({ id: true, issuedAt: true }).shape);

function createScopeQuery(backend: Backend, { party, partyId, filter }: BillScope): Query {
  return query(
    collection(backend.firestore, 'bills'),
    where(party, '==', partyId),
    ...(filter ? [where(filter.field, '==', filter.value)] : []),
  );
}

function convertToPage(
  listedBills: z.infer<typeof listedBillSchema>[],
  maxCount: number,
): Page<Bill> {
  const snapshots = listedBills.map((bill) => ({ id: bill.id, data: () => bill }));
  const items = parseDocuments(snapshots, billSchema);
  const lastBill = listedBills[maxCount - 1];
  if (!lastBill) return { items, nextCursor: null };
  const { seconds, nanoseconds } = Timestamp.fromMillis(lastBill.issuedAt);
  return { items, nextCursor: { seconds, nanoseconds, id: lastBill.id } };
}

function watchBills(backend: Backend, scope: BillScope, maxCount: number): Subscribe<Page<Bill>> {
  const billsQuery = query(
    createScopeQuery(backend, scope),
    orderBy('issuedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(maxCount),
  );
  const subscribe = watchDocuments(backend, billsQuery, listedBillSchema);
  return (onData, onError) => subscribe((bills) => onData(convertToPage(bills, maxCount)), onError);
}

/** The first page. It is the only page that is persisted, which bounds the cache. */
export function getNewestBillsQuery(
  backend: Backend,
  scope: BillScope,
): LiveQueryOptions<Page<Bill>> {
  return {
    ...(scope.filter === null && PERSISTED_QUERY_OPTIONS),
    queryKey: billKeys.newest(scope),
    subscribe: watchBills(backend, scope, BILL_PAGE_SIZE),
  };
}

/** The first page and the older bills after it, `maxCount` in all. */
export function getOlderBillsQuery(
  backend: Backend,
  scope: BillScope,
  maxCount: number,
): LiveQueryOptions<Page<Bill>> {
  return {
    queryKey: billKeys.older(scope, maxCount),
    subscribe: watchBills(backend, scope, maxCount),
  };
}

export async function fetchAllBills(backend: Backend, scope: BillScope): Promise<Bill[]> {
  const scopeQuery = createScopeQuery(backend, scope);
  const bills: Bill[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: Page<Bill> = await fetchPage(backend, scopeQuery, {
      schema: billSchema,
      orderField: 'issuedAt',
      pageSize: EXPORT_PAGE_SIZE,
      cursor,
    });
    bills.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return bills;
}

/** The data is `null` for a bill that is missing, rejected by this user, or someone else's. */
export function getBillQuery(backend: Backend, billId: string): LiveQueryOptions<Bill | null> {
  return {
    queryKey: billKeys.detail(billId),
    subscribe: watchPrivateDocument(backend, 'bills', billId, billSchema),
  };
}
