import { type Circle, getDistanceKm } from '@/domain/geo/coordinates';
import type { OfferListing, ProductListing, StoreListing } from '@/domain/listings/listing';
import type { Availability } from '@/domain/products/availability';

import type { SearchableListing } from './listingIndex';
import type { SearchTerm } from './searchTerms';
import { getTermCount, type TokenCounts } from './tokenCounts';
import { tokenizeText } from './tokenizeText';

/** The corpus size in the inverse document frequency. A large one keeps common terms relevant. */
const NOMINAL_LISTING_COUNT = 1_000_000;
const MODIFIER_WEIGHT = 4;
const HEAD_BONUS = 3;
const FIELD_WEIGHTS = { title: 1, summary: 0.9, both: 1.5, namePrefix: 0.8 };
/** How much a title gains by consisting only of the query's terms. */
const TITLE_SHARE_BONUS = 0.5;
/** How much a listing at the edge of the area loses against one at its centre. */
const DISTANCE_PENALTY = 0.15;
const AVAILABILITY_FACTORS: Record<Availability, number> = {
  in_stock: 1,
  limited: 0.98,
  out: 0.75,
};
/** A listing that covers less of the query than this share of the best coverage is dropped. */
const MIN_RELATIVE_COVERAGE = 0.3;

export interface Relevance {
  distanceKm: number;
  score: number;
  /** Whether it lacks a term that the best match has. */
  isPartialMatch: boolean;
}

export type SearchHit<Listing = StoreListing | ProductListing | OfferListing> = Listing & Relevance;

interface WeightedTerm extends SearchTerm {
  weight: number;
}

function weighTerm(term: SearchTerm, counts: TokenCounts): WeightedTerm {
  if (term.role === 'modifier') return { ...term, weight: MODIFIER_WEIGHT };
  const inverseFrequency = Math.log(NOMINAL_LISTING_COUNT / (1 + getTermCount(counts, term)));
  return { ...term, weight: inverseFrequency + (term.role === 'head' ? HEAD_BONUS : 0) };
}

function matchesTerm({ tokens }: SearchableListing, term: SearchTerm): boolean {
  return (
    tokens.includes(term.stem) || (term.role !== 'modifier' && tokens.includes(term.prefixToken))
  );
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the summed weight of the terms that `listing` matches, without the modifiers. */
function measureCoverage(listing: SearchableListing, terms: WeightedTerm[]): number {
  const subjects = terms.filter((term) => term.role !== 'modifier' && matchesTerm(listing, term));
  return sumValues(subjects.map((term) => term.weight));
}

function scoreText(listing: SearchableListing, terms: WeightedTerm[]): number {
  const titleStems = tokenizeText(listing.title);
  const summaryStems = tokenizeText(listing.summary);

  function getFieldWeight({ stem }: SearchTerm): number {
    if (!listing.tokens.includes(stem)) return FIELD_WEIGHTS.namePrefix;
    if (!titleStems.includes(stem)) return FIELD_WEIGHTS.summary;
    return summaryStems.includes(stem) ? FIELD_WEIGHTS.both : FIELD_WEIGHTS.title;
  }

  const matchedTerms = terms.filter((term) => matchesTerm(listing, term));
  const titleMatchCount = matchedTerms.filter(({ stem }) => titleStems.includes(stem)).length;
  const titleShare = titleMatchCount / Math.max(1, titleStems.length);
  const termScore = sumValues(matchedTerms.map((term) => term.weight * getFieldWeight(term)));
  return termScore * (1 + TITLE_SHARE_BONUS * titleShare);
}

/** Orders listings by their text's relevance, adjusted for availability and distance. */
export function rankListings(
  listings: SearchableListing[],
  terms: SearchTerm[],
  counts: TokenCounts,
  area: Circle,
): SearchHit[] {
  const weightedTerms = terms.map((term) => weighTerm(term, counts));
  const bestCoverage = Math.max(...listings.map((item) => measureCoverage(item, weightedTerms)));

  const hits = listings.flatMap((listing): SearchHit[] => {
    const coverage = measureCoverage(listing, weightedTerms);
    if (coverage < bestCoverage * MIN_RELATIVE_COVERAGE) return [];
    const distanceKm = getDistanceKm(area.center, listing);
    const score =
      scoreText(listing, weightedTerms) *
      (listing.type === 'product' ? AVAILABILITY_FACTORS[listing.availability] : 1) *
      (1 - (DISTANCE_PENALTY * distanceKm) / area.radiusKm);
    return [{ ...listing, distanceKm, score, isPartialMatch: coverage < bestCoverage }];
  });
  return hits.sort((a, b) => b.score - a.score);
}
