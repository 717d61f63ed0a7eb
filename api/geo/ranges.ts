import {
  and,
  documentId,
  limit,
  or,
  orderBy,
  type Query,
  query,
  type QueryCompositeFilterConstraint,
  type QueryFilterConstraint,
  startAfter,
  type Timestamp,
  where,
} from 'firebase/firestore';
import type * as z from 'zod';

import { fetchCount, fetchSnapshots } from '@/api/core/reads';
import { parseDocuments } from '@/domain/documents/conversion';
import type { GeohashRange } from '@/domain/geo/geohashRanges';
import type { RangeCounter, RangePosition, RangeReader } from '@/domain/geo/rangeReader';
import type { Backend } from '@/services/backend/types';

/** Each range counts as one of the query's disjunctions. */
export function buildRangeFilter(ranges: GeohashRange[]): QueryCompositeFilterConstraint {
  return or(
    ...ranges.map(({ start, end }) =>
      and(where('geohash', '>=', start), where('geohash', '<', end)),
    ),
  );
}

function getSortValue(fieldValue: number | Timestamp): number {
  return typeof fieldValue === 'number' ? fieldValue : fieldValue.toMillis();
}

function getCursorValues({ geohash, sortValue, id }: RangePosition, field?: string): unknown[] {
  if (sortValue === undefined) return [geohash, id];
  return [geohash, field?.endsWith('At') ? new Date(sortValue) : sortValue, id];
}

/**
 * Returns a reader of the documents in `source`, an unfiltered collection, that match `filters`.
 * `inequalityField` names a field that `filters` bounds, which Firestore must sort by before the ID.
 */
export function createRangeReader<T>(
  backend: Backend,
  source: Query,
  filters: QueryFilterConstraint[],
  schema: z.ZodType<T>,
  inequalityField?: string,
): RangeReader<T> {
  return async (request) => {
    const rangeQuery = query(
      source,
      and(...filters, buildRangeFilter(request.ranges)),
      orderBy('geohash'),
      ...(inequalityField ? [orderBy(inequalityField)] : []),
      orderBy(documentId()),
      ...(request.after ? [startAfter(...getCursorValues(request.after, inequalityField))] : []),
      limit(request.limit),
    );
    const snapshots = await fetchSnapshots(backend, rangeQuery);
    const lastSnapshot = snapshots[request.limit - 1];
    return {
      items: parseDocuments(snapshots, schema),
      readCount: snapshots.length,
      lastPosition: lastSnapshot
        ? {
            geohash: lastSnapshot.get('geohash'),
            id: lastSnapshot.id,
            sortValue: inequalityField
              ? getSortValue(lastSnapshot.get(inequalityField))
              : undefined,
          }
        : null,
    };
  };
}

/** Returns a counter of the documents in `source`, an unfiltered collection, that match `filters`. */
export function createRangeCounter(
  backend: Backend,
  source: Query,
  filters: QueryFilterConstraint[],
): RangeCounter {
  return (ranges, maxCount) =>
    fetchCount(
      backend,
      query(source, and(...filters, buildRangeFilter(ranges)), orderBy('geohash'), limit(maxCount)),
    );
}
