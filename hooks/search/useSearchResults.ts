import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchSearchResult, searchKeys } from '@/api/search/search';
import { groupHits, type ResultGroup, type SortOrder } from '@/domain/search/resultGroups';
import type { SearchFilters } from '@/domain/search/searchFilters';
import type { SearchResult } from '@/domain/search/searchListings';
import type { SearchQuery } from '@/domain/search/searchQuery';
import { useVisibleListings } from '@/hooks/listings/useVisibleListings';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export interface ResultOptions {
  filters: Omit<SearchFilters, 'priceMax'>;
  sortOrder: SortOrder;
  pageCount: number;
  keepsSpelling: boolean;
}

export interface SearchResults {
  resultQuery: UseQueryResult<SearchResult>;
  /** `undefined` until the result has loaded. */
  groups: ResultGroup[] | undefined;
  now: number;
}

/** Returns the grouped results of `query`. Queries that differ only in hints share one fetch. */
export function useSearchResults(
  query: SearchQuery,
  { filters, sortOrder, pageCount, keepsSpelling }: ResultOptions,
  isEnabled: boolean,
): SearchResults {
  const backend = useBackend();
  const request = {
    keywords: query.keywords,
    area: useSearchArea(),
    filters: { ...filters, priceMax: query.priceMax },
    blockedStoreIds: useProfile().blockedStoreIds,
    pageCount,
    keepsSpelling,
  };
  const resultQuery = useQuery({
    queryKey: searchKeys.result(request),
    queryFn: () => fetchSearchResult(backend, request),
    enabled: isEnabled,
    placeholderData: pageCount > 1 ? keepPreviousData : undefined,
    refetchOnWindowFocus: false,
  });

  const { listings: hits, now } = useVisibleListings(resultQuery.data?.hits);
  return { resultQuery, groups: hits && groupHits(hits, sortOrder, query), now };
}
