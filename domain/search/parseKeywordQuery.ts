import { amountSchema } from '@/domain/money/amount';
import { parseAmount } from '@/domain/money/parseAmount';

import { removeFilterPhrases } from './filterPhrases';
import { splitWords } from './tokenizeText';

const CURRENCY = String.raw`(?:\p{Sc}|rs\.?|inr|usd|eur|gbp|rupees?|dollars?|euros?|pounds?|bucks|quid)`;
const NUMBER = String.raw`(\p{Nd}+(?:[.,]\p{Nd}+)*)(?:\s?(k|thousand|lakhs?|lacs?)\b)?`;
const AMOUNT = String.raw`(?:${CURRENCY}\s?)?${NUMBER}(?:\s?(?:${CURRENCY}|/-)(?![a-z]))?`;
const CEILING_PREFIX = String.raw`\b(?:(?:price[ds]?|costing|for) )?(?:under|below|(?:less|cheaper|no more|not more) than|not (?:over|above)|between ${CURRENCY}?\s?[\p{Nd}.,]+k? and|up ?to|within|at most|maximum|max price|budget(?: of| is)?)|<=?`;
const CEILING_SUFFIX = String.raw`or (?:less|under|below)\b`;
const CEILING_PATTERN = new RegExp(
  String.raw`(?:${CEILING_PREFIX})\s?${AMOUNT}|${AMOUNT} ${CEILING_SUFFIX}`,
  'gu',
);

/** What follows a number that measures something other than money. */
const UNIT_PATTERN =
  /^(?:[a-z%"”']|[\s-](?:%|(?:years?|yrs?|months?|weeks?|days?|hours?|hrs?|min(?:ute)?s?|lbs?|oz|ounces?|kgs?|kilos?|g|grams?|ml|l|lit(?:re|er)s?|gallons?|mm|cm|m|km|kms|met(?:re|er)s?|miles?|inch(?:es)?|ft|feet|foot|[gmt]b|w|watts?|mah|cal(?:orie)?s?|people|persons?|seats?|pieces?|pcs|percent)\b))/;

const MULTIPLIERS: Record<string, number> = { k: 1e3, t: 1e3, l: 1e5 };

/** Conversational phrases, and those of distance, which say nothing about the item. */
const FILLER_PATTERN =
  /\b(?:where (?:can i|do i|to)|i(?:['’]m| am)?(?= (?:need|want|looking))|looking for|need|want|show me|find me|find|get me|buy|near(?:by| me| here)|around (?:me|here)|within [\d.]+ ?(?:kms?|m|miles?)|right now|cheap(?:er|est)?|affordable|please|some|any|my)\b/g;

interface KeywordQuery {
  keywords: string[];
  priceMax: number | null;
}

function readCeiling(match: RegExpMatchArray, text: string, locale: string): number | null {
  if (UNIT_PATTERN.test(text.slice((match.index ?? 0) + match[0].length))) return null;
  const isWeight = match[0].includes('pound') && !locale.endsWith('-GB');
  if (isWeight) return null;
  const result = parseAmount(match[1] ?? match[3] ?? '', locale);
  if (!('amount' in result)) return null;
  const multiplier = MULTIPLIERS[(match[2] ?? match[4] ?? '').charAt(0)] ?? 1;
  return amountSchema.safeParse(Math.round(result.amount * multiplier * 100) / 100).data ?? null;
}

/** Returns the words as typed, without punctuation or leading and trailing stop words. */
function splitKeywords(text: string): string[] {
  const words = text
    .split(/\s+/)
    .map((word) => word.replace(/^\p{P}+|\p{P}+$/gu, ''))
    .filter((word) => word !== '');
  const isSearchable = (word: string): boolean => splitWords(word).length > 0;
  // Stop words stay between keywords, where a preposition shows which noun names the item.
  return words.slice(
    Math.max(0, words.findIndex(isSearchable)),
    words.findLastIndex(isSearchable) + 1,
  );
}

/** Reads a search text without a language model. `locale` decides how its amount is read. */
export function parseKeywordQuery(text: string, locale = 'en'): KeywordQuery {
  const cleanText = removeFilterPhrases(text.normalize('NFKC').toLowerCase()).replace(/\s+/g, ' ');
  const ceiling = [...cleanText.matchAll(CEILING_PATTERN)]
    .map((match) => ({ phrase: match[0], amount: readCeiling(match, cleanText, locale) }))
    .findLast(({ amount }) => amount !== null);

  const itemText = ceiling ? cleanText.replace(ceiling.phrase, ' ') : cleanText;
  const keywords = splitKeywords(itemText.replace(FILLER_PATTERN, ' '));
  return {
    keywords: keywords.length > 0 ? keywords : splitKeywords(itemText),
    priceMax: ceiling?.amount ?? null,
  };
}
