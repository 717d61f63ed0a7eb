import type { SearchFilters } from './searchFilters';

const OPEN_NOW_PATTERN = /\b(?:open\s+(?:right\s+)?now|(?:currently|still)\s+open)\b/gi;
const IN_STOCK_PATTERN = /\bin[\s-]+stock\b/gi;

/** Returns the filters that phrases of a search text, such as "open now", turn on. */
export function parseFilterPhrases(text: string): Pick<SearchFilters, 'isOpenNow' | 'isInStock'> {
  return {
    isOpenNow: text.search(OPEN_NOW_PATTERN) >= 0,
    isInStock: text.search(IN_STOCK_PATTERN) >= 0,
  };
}

export function removeFilterPhrases(text: string): string {
  return text.replace(OPEN_NOW_PATTERN, ' ').replace(IN_STOCK_PATTERN, ' ');
}
