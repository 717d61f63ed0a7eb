import type { ListingType } from '@/domain/listings/listing';
import type { Category } from '@/domain/stores/category';

import { getServiceSynonyms } from './serviceSynonyms';
import { buildAllPrefixTokens, buildPairTokens, buildTypoTokens } from './tokenFormats';
import { splitWords, stemWord, tokenizeText } from './tokenizeText';

const MAX_WORD_COUNT = 100;
const MAX_PAIRED_STEM_COUNT = 12;
/** Leaves room in the pairs for the first words of the description. */
const MAX_PAIRED_TITLE_STEM_COUNT = 10;
const MAX_TYPO_WORD_COUNT = 16;
const MAX_PREFIXED_WORD_COUNT = 6;

const OFFER_WORDS = ['offer', 'deal', 'discount', 'sale'];
const CATEGORY_WORDS: Record<Category, string[]> = {
  fashion: ['fashion'],
  electronics: ['electronics'],
  food: ['food'],
  home_essentials: ['home', 'essentials'],
  professional_services: ['services'],
  specific_products: [],
};

interface ListingText {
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

/** Returns the words that find a listing although its own text lacks them. */
function getImpliedWords({ type, category }: ListingText, words: string[]): string[] {
  return [
    ...(type === 'offer' ? OFFER_WORDS : []),
    ...(type === 'store' ? CATEGORY_WORDS[category] : []),
    ...(category === 'professional_services' ? words.flatMap(getServiceSynonyms) : []),
  ];
}

/** Returns the unstemmed words that find a listing, those of its title first. */
export function getListingWords(text: ListingText): string[] {
  const words = takeDistinct(splitWords(`${text.title} ${text.description}`), MAX_WORD_COUNT);
  return [...words, ...getImpliedWords(text, words)];
}

/** Returns a listing's `tokens` field. Reels are not searched, so they have none. */
export function buildListingTokens(text: ListingText): string[] {
  if (text.type === 'reel') return [];
  const words = getListingWords(text);
  const titleWords = splitWords(text.title);
  const pairedStems = [
    ...takeDistinct(titleWords.map(stemWord), MAX_PAIRED_TITLE_STEM_COUNT),
    ...tokenizeText(text.description),
  ];
  const prefixedWords =
    text.type === 'store' ? takeDistinct(titleWords, MAX_PREFIXED_WORD_COUNT) : [];

  return [
    ...new Set([
      ...words.map(stemWord),
      ...buildPairTokens(takeDistinct(pairedStems, MAX_PAIRED_STEM_COUNT)),
      ...prefixedWords.flatMap(buildAllPrefixTokens),
      ...takeDistinct(words, MAX_TYPO_WORD_COUNT).flatMap(buildTypoTokens),
    ]),
  ];
}
