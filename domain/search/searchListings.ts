import { getCoveringRanges } from '@/domain/geo/geohashRanges';

import { correctSpelling } from './correctSpelling';
import { findCandidates } from './findCandidates';
import type { ListingIndex } from './listingIndex';
import { rankListings, type SearchHit } from './rankListings';
import type { SearchRequest } from './searchFilters';
import { buildSearchTerm, buildSearchTerms, removeRepeatedTerms } from './searchTerms';
import { countTokens, getTermCount } from './tokenCounts';

/** Every query of a search scans each range, so a looser cover trades a few reads for time. */
const RANGE_COUNT = 4;

export interface SearchResult {
  /** Most relevant first. */
  hits: SearchHit[];
  /** The words searched for, when one of the keywords was taken for a typo; otherwise `null`. */
  correctedText: string | null;
  /** Whether a larger `pageCount` could find more. */
  hasMore: boolean;
}

/** Counts the query's tokens, respells those that match nothing, and reads and ranks the matches. */
export async function searchListings(
  index: ListingIndex,
  request: SearchRequest,
  now: number,
): Promise<SearchResult> {
  const { area } = request;
  const ranges = getCoveringRanges(area, RANGE_COUNT);
  const typedTerms = buildSearchTerms(request.keywords);
  const typedCounts = await countTokens(index, ranges, typedTerms);

  const correctedTerms = await Promise.all(
    typedTerms.map(async (term) =>
      request.keepsSpelling || term.role === 'modifier' || getTermCount(typedCounts, term) > 0
        ? term
        : buildSearchTerm(await correctSpelling(index, area, term.word), term.role),
    ),
  );
  const terms = removeRepeatedTerms(correctedTerms);
  const counts = await countTokens(index, ranges, terms, typedCounts);

  const { listings, hasMore } = await findCandidates(
    { index, request, ranges, now },
    terms,
    counts,
  );
  const words = terms.map((term) => term.word);
  const isCorrected = typedTerms.some((term) => !words.includes(term.word));
  return {
    hits: rankListings(listings, terms, counts, area),
    correctedText: isCorrected ? words.join(' ') : null,
    hasMore,
  };
}
