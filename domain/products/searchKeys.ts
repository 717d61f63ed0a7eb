import { normalizeText, splitWords, stemWord } from '@/domain/search/tokenizeText';

const MAX_WORD_LENGTH = 16;
const MAX_QUERY_KEY_COUNT = 10;
export const MAX_SEARCH_KEY_COUNT = 120;

/** Text without a searchable word, such as "The" or an emoji, is split at spaces instead. */
function splitSearchWords(text: string): string[] {
  const words = splitWords(text);
  return words.length > 0 ? words : (normalizeText(text).match(/[^\s_]+/g) ?? []);
}

function buildWordKey(word: string, maxLength = MAX_WORD_LENGTH): string {
  return stemWord(Array.from(word).slice(0, maxLength).join(''));
}

/** Returns the keys that a product must all have to match `text`. */
export function buildQueryKeys(text: string): string[] {
  const keys = splitSearchWords(text).map((word) => buildWordKey(word));
  return [...new Set(keys)].slice(0, MAX_QUERY_KEY_COUNT);
}

/** Returns the key that only products with the same words as `text` have. */
export function buildExactKey(text: string): string {
  return `=${buildQueryKeys(text).sort().join(' ')}`;
}

/**
 * Returns a product's `searchKeys` field: the stem of every prefix of every word in `title`. It is
 * a map because Firestore can require several map entries in a query, but only one array element.
 */
export function buildSearchKeys(title: string): Record<string, true> {
  const prefixKeys = splitSearchWords(title).flatMap((word) =>
    Array.from(word)
      .slice(0, MAX_WORD_LENGTH)
      .map((_letter, index) => buildWordKey(word, index + 1)),
  );
  const keys = [...new Set([buildExactKey(title), ...buildQueryKeys(title), ...prefixKeys])];
  return Object.fromEntries(keys.slice(0, MAX_SEARCH_KEY_COUNT).map((key) => [key, true]));
}
