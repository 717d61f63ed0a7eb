import type { SearchableListing } from '@/domain/search/listingIndex';
import { parseKeywordQuery } from '@/domain/search/parseKeywordQuery';
import { NO_FILTERS, type SearchFilters, type SearchRequest } from '@/domain/search/searchFilters';
import { searchListings, type SearchResult } from '@/domain/search/searchListings';

import { SEARCH_AREA } from './builders/searchableListing';
import { createMemoryListingIndex } from './memoryListingIndex';

export type SearchOptions = Partial<SearchFilters> &
  Partial<Pick<SearchRequest, 'blockedStoreIds' | 'pageCount' | 'keepsSpelling'>>;

export function buildSearchRequest(text: string, options: SearchOptions = {}): SearchRequest {
  const { blockedStoreIds = [], pageCount = 1, keepsSpelling, ...filters } = options;
  const { keywords, priceMax } = parseKeywordQuery(text);
  const allFilters = { ...NO_FILTERS, priceMax, ...filters };
  return {
    keywords,
    area: SEARCH_AREA,
    filters: allFilters,
    blockedStoreIds,
    pageCount,
    keepsSpelling,
  };
}

export function runSearch(
  listings: SearchableListing[],
  text: string,
  options?: SearchOptions,
): Promise<SearchResult> {
  return searchListings(
    createMemoryListingIndex(listings),
    buildSearchRequest(text, options),
    Date.now(),
  );
}

export async function findTitles(
  listings: SearchableListing[],
  text: string,
  options?: SearchOptions,
): Promise<string[]> {
  return (await runSearch(listings, text, options)).hits.map((hit) => hit.title);
}
