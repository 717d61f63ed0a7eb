import { callEndpoint } from '@/api/core/callEndpoint';
import type { SearchRequest } from '@/domain/search/searchFilters';
import { searchListings, type SearchResult } from '@/domain/search/searchListings';
import {
  aiSearchEndpoint,
  INTERPRETATION_TIMEOUT_MS,
  type SearchQuery,
} from '@/domain/search/searchQuery';
import type { Backend } from '@/services/backend/types';

import { createListingIndex } from './listingIndex';

export const searchKeys = {
  result: (request: SearchRequest) => ['search', 'result', request] as const,
  interpretation: (text: string) => ['search', 'interpretation', text] as const,
};

export function fetchSearchResult(backend: Backend, request: SearchRequest): Promise<SearchResult> {
  return searchListings(createListingIndex(backend), request, Date.now());
}

export function fetchInterpretation(backend: Backend, text: string): Promise<SearchQuery> {
  return callEndpoint(backend, aiSearchEndpoint, { text }, INTERPRETATION_TIMEOUT_MS);
}
