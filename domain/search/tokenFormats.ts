/**
 * A listing's `tokens` array holds four kinds of token: stems (`shoe`), pairs of stems
 * (`run|shoe`), prefixes of a store's name (`^stri`) and typo keys (`~runni`).
 */

const MIN_PREFIX_LENGTH = 2;
const MAX_PREFIX_LENGTH = 12;
const MIN_TYPO_WORD_LENGTH = 3;
/** Typo keys cover only the start of a word, which bounds their count for any word length. */
const TYPO_WINDOW_LENGTH = 6;

/** Returns one token for each unordered pair of the distinct `stems`. */
export function buildPairTokens(stems: string[]): string[] {
  return stems.flatMap((stem, index) =>
    stems.slice(index + 1).map((otherStem) => [stem, otherStem].sort().join('|')),
  );
}

/** Returns the two stems of a pair token, and any other token by itself. */
export function getPairStems(token: string): string[] {
  return token.split('|');
}

export function buildPrefixToken(word: string): string {
  return `^${Array.from(word).slice(0, MAX_PREFIX_LENGTH).join('')}`;
}

export function buildAllPrefixTokens(word: string): string[] {
  const letters = Array.from(word).slice(0, MAX_PREFIX_LENGTH);
  return letters
    .map((_, index) => buildPrefixToken(letters.slice(0, index + 1).join('')))
    .slice(MIN_PREFIX_LENGTH - 1);
}

/**
 * Returns the symmetric-delete keys of `word`. Two words that differ by one insertion, deletion,
 * substitution or transposition share a key, provided that the longer has four letters or more.
 */
export function buildTypoTokens(word: string): string[] {
  const letters = Array.from(word).slice(0, TYPO_WINDOW_LENGTH);
  if (letters.length < MIN_TYPO_WORD_LENGTH || /\d/.test(word)) return [];
  const deletions = letters.map((_, deletedIndex) =>
    letters.filter((_letter, index) => index !== deletedIndex),
  );
  const keys = [letters, ...deletions]
    .filter(({ length }) => length >= MIN_TYPO_WORD_LENGTH && length < TYPO_WINDOW_LENGTH)
    .map((key) => `~${key.join('')}`);
  return [...new Set(keys)];
}
