import { Filter, type Query } from 'firebase-admin/firestore';

import type { Circle } from '@/domain/geo/coordinates';
import { getCoveringRanges } from '@/domain/geo/geohashRanges';

/** Narrows `query` to geohash ranges that cover `circle`; the caller checks the exact distance. */
export function restrictToCircle(query: Query, circle: Circle, maxRangeCount?: number): Query {
  const rangeFilters = getCoveringRanges(circle, maxRangeCount).map(({ start, end }) =>
    Filter.and(Filter.where('geohash', '>=', start), Filter.where('geohash', '<', end)),
  );
  return query.where(Filter.or(...rangeFilters)).orderBy('geohash');
}
