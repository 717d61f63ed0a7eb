import { foldLetters } from '@/domain/text/foldLetters';

import { formatSearchKeys, type Locality } from './locality';

export const LOCALITY_QUERY_MAX_LENGTH = 100;
const MAX_RESULT_COUNT = 12;
const MAX_NAME_WORD_COUNT = 5;

/** Reduces a name to what people type: lower case, without Latin accents or punctuation. */
export function foldLocalityName(text: string): string {
  return foldLetters(text)
    .replace(/[\u0300-\u036f'‘’ʻʼ`]/g, '')
    .replace(/[\s\-–.,/()|]+/g, ' ')
    .replace(/\bsaint\b/g, 'st')
    .trim();
}

/** Returns whole-name matches, then prefix matches, then matches of a later word. */
function findByName(localities: Locality[], name: string): Locality[] {
  const wholeKey = formatSearchKeys([name]);
  const keyPrefix = wholeKey.slice(0, -1);
  const candidates = localities.filter(({ searchKeys }) => searchKeys.includes(name));
  return [
    ...new Set([
      ...candidates.filter(({ searchKeys }) => searchKeys.includes(wholeKey)),
      ...candidates.filter(({ searchKeys }) => searchKeys.includes(keyPrefix)),
      ...candidates.filter(({ searchKeys }) => searchKeys.includes(` ${name}`)),
    ]),
  ];
}

/** Reads the trailing words as a region, as in "Paris, Texas", and lists that region first. */
function findByNameAndRegion(localities: Locality[], words: string[]): Locality[] {
  const maxWordCount = Math.min(MAX_NAME_WORD_COUNT, words.length - 1);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const wholeKey = formatSearchKeys([words.slice(0, wordCount).join(' ')]);
    const regionText = words.slice(wordCount).join(' ');
    const matches = localities.filter(({ searchKeys }) => searchKeys.includes(wholeKey));
    const regionMatches = matches.filter(({ region }) =>
      ` ${foldLocalityName(region)}`.includes(` ${regionText}`),
    );
    if (matches.length > 0) return [...new Set([...regionMatches, ...matches])];
  }
  return [];
}

/** Matches of equal rank keep the order of `localities`, which is by descending population. */
export function searchLocalities(localities: Locality[], text: string): Locality[] {
  const name = foldLocalityName(text);
  if (name === '') return [];
  const nameMatches = findByName(localities, name);
  const matches =
    nameMatches.length > 0 ? nameMatches : findByNameAndRegion(localities, name.split(' '));
  return matches.slice(0, MAX_RESULT_COUNT);
}
