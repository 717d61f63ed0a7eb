import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPageItems } from '@/api/core/pageItems';
import type { Listing } from '@/domain/listings/listing';

import { useVisibleListings, type VisibleListings } from './useVisibleListings';

const MAX_SKIPPED_PAGE_COUNT = 5;

/**
 * The visible listings of a paged query. It reads past first pages that hold only blocked or
 * scheduled ones, which would otherwise look like an empty list.
 */
export function useVisiblePages<T extends Listing>(
  query: UseInfiniteQueryResult<InfiniteData<{ items: T[] }>>,
): VisibleListings<T> {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const { listings, now } = useVisibleListings(data && getPageItems(data));
  const pageCount = data?.pages.length ?? 0;
  const isSkipping = listings?.length === 0 && hasNextPage && pageCount <= MAX_SKIPPED_PAGE_COUNT;

  useEffect(() => {
    if (isSkipping && !isFetching && !isError) void fetchNextPage();
  }, [isSkipping, pageCount, isFetching, isError, fetchNextPage]);

  return { listings: isSkipping ? undefined : listings, now };
}
