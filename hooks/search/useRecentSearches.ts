import { addRecentSearch } from '@/domain/search/recentSearches';
import { recentSearches } from '@/state/recentSearches';

interface RecentSearches {
  texts: string[];
  addSearch: (text: string) => void;
  removeSearch: (text: string) => void;
  clearSearches: () => void;
}

export function useRecentSearches(): RecentSearches {
  const texts = recentSearches.useValue();
  return {
    texts,
    addSearch: (text) => recentSearches.setValue(addRecentSearch(texts, text)),
    removeSearch: (text) => recentSearches.setValue(texts.filter((other) => other !== text)),
    clearSearches: () => recentSearches.setValue([]),
  };
}
