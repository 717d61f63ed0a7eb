import type { ListingType } from '@/domain/listings/listing';
import type { Category } from '@/domain/stores/category';

import { getServiceSynonyms } from './serviceSynonyms';
import { buildAllPrefixTokens, buildPairTokens, buildTypoTokens } from './tokenFormats';
import { splitWords, stemWord } from './tokenizeText';

const MAX_STEM_COUNT = 100;
const MAX_PAIRED_STEM_COUNT = 12;
/** Leaves room in the pairs for the first words of the description. */
const MAX_PAIRED_TITLE_STEM_COUNT = 10;
const MAX_TYPO_WORD_COUNT = 16;
const MAX_PREFIXED_WORD_COUNT = 6;

export interface ListingText {
  type: ListingType;
  /** The store's category. */
  category: Category;
  /** The store's name, or the product's or offer's title. */
  title: string;
  /** The whole description; for an offer, its discount text and details. */
  description: string;
}

function takeDistinct(values: string[], maxCount: number): string[] {
  return [...new Set(values)].slice(0, maxCount);
}

/** Returns a listing's `tokens` field. Reels are not searched, so they have none. */
export function buildListingTokens({ type, category, title, description }: ListingText): string[] {
  if (type === 'reel') return [];
  const titleWords = splitWords(title);
  const descriptionWords = splitWords(description);
  const words = [...titleWords, ...descriptionWords];
  const synonyms = category === 'professional_services' ? words.flatMap(getServiceSynonyms) : [];
  const pairedStems = [
    ...takeDistinct(titleWords.map(stemWord), MAX_PAIRED_TITLE_STEM_COUNT),
    ...descriptionWords.map(stemWord),
  ];
  const prefixedWords = type === 'store' ? takeDistinct(titleWords, MAX_PREFIXED_WORD_COUNT) : [];

  return [
    ...new Set([
      ...takeDistinct([...words, ...synonyms].map(stemWord), MAX_STEM_COUNT),
      ...buildPairTokens(takeDistinct(pairedStems, MAX_PAIRED_STEM_COUNT)),
      ...prefixedWords.flatMap(buildAllPrefixTokens),
      ...takeDistinct([...words, ...synonyms], MAX_TYPO_WORD_COUNT).flatMap(buildTypoTokens),
    ]),
  ];
}
