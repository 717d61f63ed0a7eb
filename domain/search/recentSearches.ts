const MAX_RECENT_SEARCH_COUNT = 8;

/** Puts `text` first, and drops an earlier search that differs from it only in case. */
export function addRecentSearch(recentSearches: string[], text: string): string[] {
  const otherSearches = recentSearches.filter(
    (other) => other.toLowerCase() !== text.toLowerCase(),
  );
  return [text, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
