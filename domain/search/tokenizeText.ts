import { stemmer } from 'stemmer';

import { foldLetters } from '@/domain/text/foldLetters';

import { STOP_WORDS } from './stopWords';

/** Han ideographs. Each is a unit of meaning, so each is one word. */
const IDEOGRAPHS = '\\u3400-\\u9fff';
/** Thai, Lao, Myanmar, Khmer and kana, which are written without spaces. */
const UNSPACED_LETTERS = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3041-\\u30ff';

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const SCRIPT_BOUNDARY_PATTERN = new RegExp(`([${IDEOGRAPHS}]|[${UNSPACED_LETTERS}]+|[0-9]+)`);
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED_LETTERS}]`);

/** Folds case and width, and strips accents from Latin letters only: elsewhere marks are vowels. */
export function normalizeText(text: string): string {
  return foldLetters(text)
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .replace(/['’\u00ad\u200c\u200d]/g, '')
    .normalize('NFC');
}

/** Splits a run of an unspaced script into overlapping bigrams, since it has no word breaks. */
function splitUnspacedRun(run: string): string[] {
  if (!UNSPACED_PATTERN.test(run) || run.length <= 2) return [run];
  return Array.from({ length: run.length - 1 }, (_, index) => run.slice(index, index + 2));
}

/** Returns the normalized, unstemmed words of `text` in order, without stop words. */
export function splitWords(text: string): string[] {
  return (normalizeText(text).match(WORD_PATTERN) ?? [])
    .flatMap((word) => word.split(SCRIPT_BOUNDARY_PATTERN))
    .flatMap(splitUnspacedRun)
    .filter((word) => word !== '' && !STOP_WORDS.has(word));
}

/** Plurals whose Porter stem differs from the singular's. */
const IRREGULAR_PLURALS = new Map([
  ['children', 'child'],
  ['childrens', 'child'],
  ['feet', 'foot'],
  ['knives', 'knife'],
  ['leaves', 'leaf'],
  ['loaves', 'loaf'],
  ['mice', 'mouse'],
  ['pies', 'pie'],
  ['scarves', 'scarf'],
  ['shelves', 'shelf'],
  ['bookshelves', 'bookshelf'],
  ['lenses', 'lens'],
  ['teeth', 'tooth'],
  ['ties', 'tie'],
]);

/** Returns the Porter stem of a Latin word, and any other word unchanged. */
export function stemWord(word: string): string {
  return /^[a-z]+$/.test(word) ? stemmer(IRREGULAR_PLURALS.get(word) ?? word) : word;
}

/** Returns the stems of `text` in order. Listings and queries go through this same function. */
export function tokenizeText(text: string): string[] {
  return splitWords(text).map(stemWord);
}
