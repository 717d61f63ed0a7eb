import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchInterpretation, searchKeys } from '@/api/search/search';
import type { SearchQuery } from '@/domain/search/searchQuery';
import { useBackend } from '@/hooks/useServices';

/** Asks the language model once for each search; after a failure, keyword results stay. */
export function useInterpretation(text: string): UseQueryResult<SearchQuery> {
  const backend = useBackend();
  return useQuery({
    queryKey: searchKeys.interpretation(text),
    queryFn: () => fetchInterpretation(backend, text),
    staleTime: 'static',
    retry: false,
    refetchInterval: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}
