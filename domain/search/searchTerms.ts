import { buildPrefixToken } from './tokenFormats';
import { splitWords, stemWord } from './tokenizeText';

const MAX_TERM_COUNT = 8;

/** Numbers, single letters, units and words that qualify a search without naming its object. */
const MODIFIER_PATTERN =
  /^(?:\d+|[a-z]|size|inch(?:es)?|cm|mm|ft|kg|lbs?|ml|gb|pcs?|best|good|new|local|shops?|stores?|services?|offers?|deals?|discounts?|sale)$/;
/** In English, the noun that names the item precedes these words. */
const PREPOSITION_PATTERN =
  /\s(?:(?:for|with|without|by|in|to|from)\s|(?:up to|under|below|over)\s\d).*/i;

/**
 * The head is the word that names the item: `rack` in "coat rack for bedroom". A modifier ranks
 * the matches of other terms, but is not a match by itself.
 */
type TermRole = 'head' | 'subject' | 'modifier';

export interface SearchTerm {
  word: string;
  stem: string;
  /** Matches a store whose name has a word that begins with `word`. */
  prefixToken: string;
  role: TermRole;
}

const ROLE_PRIORITIES: Record<TermRole, number> = { head: 0, subject: 1, modifier: 2 };

export function buildSearchTerm(word: string, role: TermRole): SearchTerm {
  return { word, stem: stemWord(word), prefixToken: buildPrefixToken(word), role };
}

/** Returns the first `maxCount` terms by role, the head first. */
export function takeMainTerms(terms: SearchTerm[], maxCount: number): SearchTerm[] {
  return [...terms]
    .sort((a, b) => ROLE_PRIORITIES[a.role] - ROLE_PRIORITIES[b.role])
    .slice(0, maxCount);
}

export function removeRepeatedTerms(terms: SearchTerm[]): SearchTerm[] {
  return [...new Map(terms.map((term) => [term.stem, term])).values()];
}

/** Returns the distinct terms of `keywords` in their order, up to a maximum count. */
export function buildSearchTerms(keywords: string[]): SearchTerm[] {
  const text = keywords.join(' ');
  const words = splitWords(text);
  const hasSubject = words.some((word) => !MODIFIER_PATTERN.test(word));
  const isSubject = (word: string): boolean => !hasSubject || !MODIFIER_PATTERN.test(word);
  const headWord = splitWords(text.replace(PREPOSITION_PATTERN, '')).findLast(isSubject);

  function getRole(word: string): TermRole {
    if (word === headWord) return 'head';
    return isSubject(word) ? 'subject' : 'modifier';
  }

  const terms = removeRepeatedTerms(words.map((word) => buildSearchTerm(word, getRole(word))));
  const mainTerms = takeMainTerms(terms, MAX_TERM_COUNT);
  return terms.filter((term) => mainTerms.includes(term));
}
