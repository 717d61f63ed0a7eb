import {
  documentId,
  limit,
  orderBy,
  type OrderByDirection,
  type Query,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import type * as z from 'zod';

import { parseDocuments } from '@/domain/documents/conversion';
import type { Backend } from '@/services/backend/types';

import { fetchSnapshots } from './reads';

const DEFAULT_PAGE_SIZE = 20;

/** Plain JSON, so that a persisted list can continue after a restart. */
export interface PageCursor {
  seconds: number;
  nanoseconds: number;
  id: string;
}

export interface Page<T> {
  items: T[];
  nextCursor: PageCursor | null;
}

interface PageRequest<T> {
  schema: z.ZodType<T>;
  cursor: PageCursor | null;
  /** The timestamp field to sort by. */
  orderField: `${string}At`;
  direction?: OrderByDirection;
  pageSize?: number;
}

/** The options of `infiniteQueryOptions` that every list of `Page`s shares. */
export const PAGING_OPTIONS = {
  initialPageParam: null as PageCursor | null,
  getNextPageParam: (page: { nextCursor: PageCursor | null }): PageCursor | null => page.nextCursor,
};

/** Reads one page of `filteredQuery`, newest first by default. */
export async function fetchPage<T>(
  backend: Backend,
  filteredQuery: Query,
  { schema, cursor, orderField, direction = 'desc', pageSize = DEFAULT_PAGE_SIZE }: PageRequest<T>,
): Promise<Page<T>> {
  const pageQuery = query(
    filteredQuery,
    orderBy(orderField, direction),
    orderBy(documentId(), direction),
    ...(cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : []),
    limit(pageSize),
  );
  const snapshots = await fetchSnapshots(backend, pageQuery);
  const items = parseDocuments(snapshots, schema);

  const lastSnapshot = snapshots[pageSize - 1];
  if (!lastSnapshot) return { items, nextCursor: null };
  const { seconds, nanoseconds }: Timestamp = lastSnapshot.get(orderField);
  return { items, nextCursor: { seconds, nanoseconds, id: lastSnapshot.id } };
}
