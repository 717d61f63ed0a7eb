import { useState } from 'react';

import { parseFilterPhrases } from '@/domain/search/filterPhrases';
import { parseKeywordQuery } from '@/domain/search/parseKeywordQuery';
import {
  getRefinementStatus,
  type RefinementStatus,
  type ResultSource,
} from '@/domain/search/refinementStatus';
import { refineQuery } from '@/domain/search/refineQuery';
import type { SortOrder } from '@/domain/search/resultGroups';
import type { SearchFilters } from '@/domain/search/searchFilters';
import type { SearchQuery } from '@/domain/search/searchQuery';
import { getDeviceLocale } from '@/locales/format';

import { useInterpretation } from './useInterpretation';
import { type ResultOptions, type SearchResults, useSearchResults } from './useSearchResults';

export interface Search extends SearchResults {
  /** The query whose results are shown. */
  query: SearchQuery;
  hasModelKeywords: boolean;
  filters: SearchFilters;
  sortOrder: SortOrder;
  refinementStatus: RefinementStatus;
  /** Stops the model's answer from replacing the shown results by itself. */
  lockResults: () => void;
  applyRefinement: () => void;
  /** Replaces parts of the query, whether typed or from the model. */
  overrideQuery: (parts: Partial<SearchQuery>) => void;
  restoreTypedKeywords: () => void;
  applyFilters: (filters: SearchFilters, sortOrder?: SortOrder) => void;
  /** Searches again for the words as they are spelled. */
  rejectCorrection: () => void;
  loadMore: () => void;
}

function buildInitialOptions(text: string): ResultOptions {
  return {
    filters: { category: null, ...parseFilterPhrases(text) },
    sortOrder: 'relevance',
    pageCount: 1,
    keepsSpelling: false,
  };
}

/** The state of one search. Its component is keyed by the search, so no state outlives `text`. */
export function useSearch(text: string): Search {
  const [options, setOptions] = useState(() => buildInitialOptions(text));
  const [overrides, setOverrides] = useState<Partial<SearchQuery>>({});
  const [lockedSource, setLockedSource] = useState<ResultSource | null>(null);
  const interpretation = useInterpretation(text);

  const parsedQuery = { ...parseKeywordQuery(text, getDeviceLocale()), category: null, type: null };
  const typedQuery = { ...parsedQuery, ...overrides };
  const refinedQuery = interpretation.data
    ? { ...refineQuery(parsedQuery, interpretation.data), ...overrides }
    : typedQuery;
  const typed = useSearchResults(typedQuery, options, lockedSource !== 'refined');
  const refined = useSearchResults(refinedQuery, options, true);

  const refinementStatus = getRefinementStatus({
    interpretationStatus: interpretation.status,
    lockedSource,
    typedGroups: typed.groups,
    refinedGroups: refined.groups,
    hasRefinedReadFailed: refined.resultQuery.isError,
  });
  const isRefined = refinementStatus === 'applied';
  const query = isRefined ? refinedQuery : typedQuery;

  function lockResults(): void {
    setLockedSource(isRefined ? 'refined' : 'typed');
  }

  function overrideQuery(parts: Partial<SearchQuery>): void {
    lockResults();
    setOverrides({ ...overrides, ...parts });
  }

  return {
    ...(isRefined ? refined : typed),
    query,
    hasModelKeywords: query.keywords.join() !== parsedQuery.keywords.join(),
    filters: { ...options.filters, priceMax: query.priceMax },
    sortOrder: options.sortOrder,
    refinementStatus,
    lockResults,
    applyRefinement: () => setLockedSource('refined'),
    overrideQuery,
    restoreTypedKeywords: () => overrideQuery({ keywords: parsedQuery.keywords }),
    applyFilters({ priceMax, ...filters }, sortOrder = options.sortOrder) {
      overrideQuery({ priceMax });
      setOptions({ ...options, filters, sortOrder, pageCount: 1 });
    },
    rejectCorrection() {
      lockResults();
      setOptions({ ...options, keepsSpelling: true, pageCount: 1 });
    },
    loadMore() {
      lockResults();
      setOptions({ ...options, pageCount: options.pageCount + 1 });
    },
  };
}
