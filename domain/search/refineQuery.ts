import { removeFilterPhrases } from './filterPhrases';
import type { SearchQuery } from './searchQuery';
import { splitWords } from './tokenizeText';

/** Adds the model's reading to the typed query. A price that the text states outranks the model's. */
export function refineQuery(typedQuery: SearchQuery, interpretation: SearchQuery): SearchQuery {
  const keywordText = removeFilterPhrases(interpretation.keywords.join(' ')).trim().toLowerCase();
  const words = splitWords(keywordText);
  const hasNewWords =
    words.length > 0 && words.join() !== splitWords(typedQuery.keywords.join(' ')).join();
  return {
    ...interpretation,
    keywords: hasNewWords ? keywordText.split(/\s+/) : typedQuery.keywords,
    priceMax: typedQuery.priceMax ?? interpretation.priceMax,
  };
}
