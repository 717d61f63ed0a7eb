import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type Page, type PageCursor, PAGING_OPTIONS } from '@/api/core/paging';
import { listingKeys } from '@/api/listings/listingKeys';
import { fetchActiveOfferCount, fetchStoreOfferPage } from '@/api/listings/offers';
import {
  fetchStoreListingCount,
  fetchStoreListingPage,
  type StoreListingFilter,
} from '@/api/listings/storeListings';
import type { Listing, ListingType, OfferListing } from '@/domain/listings/listing';
import { useBackend } from '@/hooks/useServices';

import type { VisibleListings } from './useVisibleListings';
import { useVisiblePages } from './useVisiblePages';

export interface StoreListings<T> extends VisibleListings<T> {
  query: UseInfiniteQueryResult;
  /** Includes the pages that have not loaded. */
  count: number | undefined;
}

interface StoreListSource<T> {
  storeId: string;
  type: ListingType;
  fetchPage: (cursor: PageCursor | null) => Promise<Page<T>>;
  fetchCount: () => Promise<number>;
}

/** A complete list is its own count, so the server counts only a list of several pages. */
function useStoreList<T extends Listing>(source: StoreListSource<T>): StoreListings<T> {
  const { storeId, type, fetchPage, fetchCount } = source;
  const query = useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: listingKeys.storeList(storeId, type),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
  });
  const { data: totalCount } = useQuery({
    queryKey: listingKeys.storeCount(storeId, type),
    queryFn: fetchCount,
    enabled: query.hasNextPage,
  });
  const { listings, now } = useVisiblePages(query);
  return { query, listings, now, count: query.hasNextPage ? totalCount : listings?.length };
}

/** A store's products or reels, newest first. */
export function useStoreListings<T extends Listing>(
  filter: StoreListingFilter<T>,
): StoreListings<T> {
  const backend = useBackend();
  const { storeId, type } = filter;
  return useStoreList({
    storeId,
    type,
    fetchPage: (cursor) => fetchStoreListingPage(backend, filter, cursor),
    fetchCount: () => fetchStoreListingCount(backend, storeId, type),
  });
}

/** A store's active offers, first to end first. */
export function useStoreOffers(storeId: string): StoreListings<OfferListing> {
  const backend = useBackend();
  return useStoreList({
    storeId,
    type: 'offer',
    fetchPage: (cursor) => fetchStoreOfferPage(backend, [storeId], cursor, Date.now()),
    fetchCount: () => fetchActiveOfferCount(backend, storeId, Date.now()),
  });
}

/** Returns the function that reloads every list and count of a store. */
export function useRefreshStoreListings(storeId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: listingKeys.store(storeId) });
}
