import { collection, type Query, query, where } from 'firebase/firestore';
import type * as z from 'zod';

import { fetchPage, type Page, type PageCursor } from '@/api/core/paging';
import { fetchCount } from '@/api/core/reads';
import type { Listing, ListingType } from '@/domain/listings/listing';
import type { Backend } from '@/services/backend/types';

/** Selects a store's listings of one type. */
export interface StoreListingFilter<T extends Listing> {
  storeId: string;
  type: T['type'];
  schema: z.ZodType<T>;
}

function buildStoreListingQuery(backend: Backend, storeId: string, type: ListingType): Query {
  return query(
    collection(backend.firestore, 'listings'),
    where('storeId', '==', storeId),
    where('type', '==', type),
  );
}

/** Reads one page, newest first. */
export function fetchStoreListingPage<T extends Listing>(
  backend: Backend,
  { storeId, type, schema }: StoreListingFilter<T>,
  cursor: PageCursor | null,
): Promise<Page<T>> {
  const listingQuery = buildStoreListingQuery(backend, storeId, type);
  return fetchPage(backend, listingQuery, { schema, orderField: 'createdAt', cursor });
}

export function fetchStoreListingCount(
  backend: Backend,
  storeId: string,
  type: ListingType,
): Promise<number> {
  return fetchCount(backend, buildStoreListingQuery(backend, storeId, type));
}
