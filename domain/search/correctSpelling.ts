import type { Circle } from '@/domain/geo/coordinates';
import { getCoveringRanges } from '@/domain/geo/geohashRanges';
import type { RangePosition } from '@/domain/geo/rangeReader';

import { isWithinOneEdit } from './editDistance';
import type { SearchableListing, ListingIndex } from './listingIndex';
import { getListingWords } from './listingTokens';
import { buildTypoTokens } from './tokenFormats';

/** Each of a word's six typo keys is scanned in every range, and a sample needs no tight cover. */
const RANGE_COUNT = 2;
const SAMPLE_SIZE = 12;
const MAX_SAMPLE_COUNT = 3;

function removePluralSuffix(word: string): string {
  return word.replace(/s$/, '');
}

/** Returns the words of `listing` that `word` could be a misspelling of. */
function findSimilarWords(word: string, listing: SearchableListing): string[] {
  return getListingWords({ ...listing, description: listing.summary }).filter(
    (listingWord) =>
      isWithinOneEdit(word, listingWord) ||
      isWithinOneEdit(removePluralSuffix(word), removePluralSuffix(listingWord)),
  );
}

function getMostFrequentWord(words: string[]): string | undefined {
  const countOccurrences = (word: string): number => words.filter((other) => other === word).length;
  return [...words].sort((a, b) => countOccurrences(b) - countOccurrences(a))[0];
}

/** Returns the commonest word of nearby listings within one edit of `word`, or else `word`. */
export async function correctSpelling(
  index: ListingIndex,
  area: Circle,
  word: string,
): Promise<string> {
  const tokens = buildTypoTokens(word);
  if (tokens.length === 0) return word;
  const readListings = index.createReader({ tokens });
  const ranges = getCoveringRanges(area, RANGE_COUNT);

  // Words that are two edits apart can share a typo key too, so a sample may hold no correction.
  let after: RangePosition | null = null;
  for (let sampleIndex = 0; sampleIndex < MAX_SAMPLE_COUNT; sampleIndex += 1) {
    const { items, lastPosition } = await readListings({ ranges, after, limit: SAMPLE_SIZE });
    const correction = getMostFrequentWord(items.flatMap((item) => findSimilarWords(word, item)));
    if (correction !== undefined) return correction;
    if (lastPosition === null) break;
    after = lastPosition;
  }
  return word;
}
