import type { GeohashRange } from '@/domain/geo/geohashRanges';

import type { ListingIndex } from './listingIndex';
import { type SearchTerm, takeMainTerms } from './searchTerms';
import { buildPairTokens, getPairStems } from './tokenFormats';

/** Firestore bills a count as one read for each 1,000 index entries. */
const MAX_TOKEN_COUNT = 2000;
const MAX_PAIRED_TERM_COUNT = 6;

/** How many listings near the search area hold each token. */
export type TokenCounts = ReadonlyMap<string, number>;

/** Returns the tokens that can select a match, the more specific kinds first. */
function getLookupTokens(terms: SearchTerm[]): string[] {
  const subjects = terms.filter((term) => term.role !== 'modifier');
  const subjectStems = subjects.map((term) => term.stem);
  const pairTokens = buildPairTokens(
    takeMainTerms(terms, MAX_PAIRED_TERM_COUNT).map(({ stem }) => stem),
  );
  return [
    ...pairTokens.filter((token) =>
      getPairStems(token).some((stem) => subjectStems.includes(stem)),
    ),
    ...subjectStems,
    ...subjects.map((term) => term.prefixToken),
  ];
}

/** Adds to `knownCounts` the counts of the lookup tokens that it lacks, in one round trip. */
export async function countTokens(
  index: ListingIndex,
  ranges: GeohashRange[],
  terms: SearchTerm[],
  knownCounts: TokenCounts = new Map(),
): Promise<TokenCounts> {
  const entries = await Promise.all(
    getLookupTokens(terms).map(async (token) => {
      const count =
        knownCounts.get(token) ??
        (await index.countListings({ tokens: [token] }, ranges, MAX_TOKEN_COUNT));
      return [token, count] as const;
    }),
  );
  return new Map(entries);
}

/** Returns how many listings match `term` by its stem or, failing that, by a store's name. */
export function getTermCount(counts: TokenCounts, term: SearchTerm): number {
  return Math.max(counts.get(term.stem) ?? 0, counts.get(term.prefixToken) ?? 0);
}
