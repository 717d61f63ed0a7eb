import {
  and,
  collection,
  limit,
  orderBy,
  query,
  type QueryFilterConstraint,
  where,
} from 'firebase/firestore';

import { fetchCount } from '@/api/core/reads';
import { buildRangeFilter, createRangeReader } from '@/api/geo/ranges';
import {
  type ListingIndex,
  type ListingSelector,
  searchableListingSchema,
} from '@/domain/search/listingIndex';
import type { Backend } from '@/services/backend/types';

function buildFilters({ tokens, scope }: ListingSelector): QueryFilterConstraint[] {
  const filters = [where('tokens', 'array-contains-any', tokens)];
  if (!scope) return filters;

  const { type, category, isUnpriced, bound } = scope;
  filters.push(where('type', '==', type));
  if (category !== null) filters.push(where('category', '==', category));
  if (isUnpriced) filters.push(where('price', '==', null));
  if (bound) {
    const value = bound.field === 'endsAt' ? new Date(bound.value) : bound.value;
    filters.push(where(bound.field, bound.operator, value));
  }
  return filters;
}

export function createListingIndex(backend: Backend): ListingIndex {
  const listings = collection(backend.firestore, 'listings');
  return {
    countListings(selector, ranges, maxCount) {
      const filter = and(...buildFilters(selector), buildRangeFilter(ranges));
      // With the reader's order, a count needs no composite index of its own.
      return fetchCount(backend, query(listings, filter, orderBy('geohash'), limit(maxCount)));
    },
    createReader: (selector) =>
      createRangeReader(
        backend,
        listings,
        buildFilters(selector),
        searchableListingSchema,
        selector.scope?.bound?.field,
      ),
  };
}
