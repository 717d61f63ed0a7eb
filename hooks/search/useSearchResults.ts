import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchSearchResult, searchKeys } from '@/api/search/search';
import { getOfferPhase } from '@/domain/offers/offer';
import { groupHits, type ResultGroup, type SortOrder } from '@/domain/search/resultGroups';
import type { SearchFilters } from '@/domain/search/searchFilters';
import type { SearchResult } from '@/domain/search/searchListings';
import type { SearchQuery } from '@/domain/search/searchQuery';
import { useNow } from '@/hooks/core/useNow';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useContentFilter } from '@/hooks/moderation/useContentFilter';
import { useProfile } from '@/hooks/users/useProfile';
import { useBackend } from '@/hooks/useServices';

export interface ResultOptions {
  filters: Omit<SearchFilters, 'priceMax'>;
  sortOrder: SortOrder;
  pageCount: number;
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
  { filters, sortOrder, pageCount }: ResultOptions,
  isEnabled: boolean,
): SearchResults {
  const backend = useBackend();
  const isVisible = useContentFilter();
  const request = {
    keywords: query.keywords,
    area: useSearchArea(),
    filters: { ...filters, priceMax: query.priceMax },
    blockedStoreIds: useProfile().blockedStoreIds,
    pageCount,
  };
  const resultQuery = useQuery({
    queryKey: searchKeys.result(request),
    queryFn: () => fetchSearchResult(backend, request),
    enabled: isEnabled,
    placeholderData: pageCount > 1 ? keepPreviousData : undefined,
    refetchOnWindowFocus: false,
  });

  const hits = resultQuery.data?.hits;
  const now = useNow(hits?.flatMap((hit) => (hit.type === 'offer' ? [hit.endsAt] : [])));
  const visibleHits = hits?.filter(
    (hit) =>
      isVisible(hit.storeId, hit.id) &&
      (hit.type !== 'offer' || getOfferPhase(hit, now) !== 'expired'),
  );
  return { resultQuery, groups: visibleHits && groupHits(visibleHits, sortOrder, query), now };
}
