import { removeDuplicates } from '@/domain/collections/removeDuplicates';
import type { GeohashRange } from '@/domain/geo/geohashRanges';
import { findNearest } from '@/domain/geo/nearest';
import type { RangeReader } from '@/domain/geo/rangeReader';

import type {
  SearchableListing,
  ListingIndex,
  ListingScope,
  ListingSelector,
} from './listingIndex';
import { buildQueryPlan } from './queryPlan';
import { buildScopes, matchesRequest, type SearchRequest } from './searchFilters';
import type { ResultType } from './searchQuery';
import type { SearchTerm } from './searchTerms';
import type { TokenCounts } from './tokenCounts';

const RARE_TOKEN_READ_COUNT = 100;
const MAX_COMMON_TOKEN_COUNT = 3;
/** The nearest matches of the common tokens that a page holds. */
const NEAREST_COUNTS: Record<ResultType, number> = { product: 20, store: 10, offer: 10 };
/** Reading all of a scope's matches is cheaper than rings, up to this multiple of those needed. */
const FULL_READ_FACTOR = 3;
/** The most that one ring query returns, as a multiple of the page size. */
const RING_LIMIT_FACTOR = 1.5;
const MAX_RING_READ_COUNT = 400;

interface SearchContext {
  index: ListingIndex;
  request: SearchRequest;
  /** The geohash ranges that cover the request's area. */
  ranges: GeohashRange[];
  now: number;
}

interface Candidates {
  listings: SearchableListing[];
  /** Whether a larger `pageCount` could find more. */
  hasMore: boolean;
}

function mergeCandidates(parts: Candidates[]): Candidates {
  return {
    listings: removeDuplicates(parts.flatMap((part) => part.listings)),
    hasMore: parts.some((part) => part.hasMore),
  };
}

/** Reads the listings of a selector that is known to have fewer than `limit`. */
async function readAllMatches(
  { index, request, ranges, now }: SearchContext,
  selector: ListingSelector,
  limit: number,
): Promise<Candidates> {
  const page = await index.createReader(selector)({ ranges, after: null, limit });
  return {
    listings: page.items.filter((listing) => matchesRequest(listing, request, now)),
    hasMore: page.lastPosition !== null,
  };
}

/**
 * Returns a reader that does not resume a geohash which has supplied more than `pageSize` matches.
 * Its other listings are no nearer, so the size of a store's catalogue adds no reads.
 */
function createRingReader(
  { index, request, now }: SearchContext,
  selector: ListingSelector,
  pageSize: number,
): RangeReader<SearchableListing> {
  const readListings = index.createReader(selector);
  let matches: SearchableListing[] = [];
  return async ({ ranges, after, limit }) => {
    const resumedMatches = matches.filter(({ geohash }) => geohash === after?.geohash);
    if (resumedMatches.length > pageSize) return { items: [], readCount: 0, lastPosition: null };

    const ringLimit = Math.min(limit, Math.ceil(pageSize * RING_LIMIT_FACTOR));
    const result = await readListings({ ranges, after, limit: ringLimit });
    const newMatches = result.items.filter((listing) => matchesRequest(listing, request, now));
    matches = removeDuplicates([...matches, ...newMatches]);
    return result;
  };
}

/** Reads at least the nearest `pageSize` matches, past any listings that the filters reject. */
async function readNearestMatches(
  context: SearchContext,
  selector: ListingSelector,
  pageSize: number,
): Promise<Candidates> {
  const { index, request, ranges, now } = context;
  const fullReadLimit = pageSize * FULL_READ_FACTOR;
  const count = await index.countListings(selector, ranges, fullReadLimit);
  if (count === 0) return { listings: [], hasMore: false };
  if (count < fullReadLimit) return readAllMatches(context, selector, fullReadLimit);

  const { items, nextCursor } = await findNearest(createRingReader(context, selector, pageSize), {
    area: request.area,
    pageSize,
    isMatch: (listing) => matchesRequest(listing, request, now),
    maxReadCount: MAX_RING_READ_COUNT * request.pageCount,
  });
  return { listings: [...items, ...(nextCursor?.candidates ?? [])], hasMore: nextCursor !== null };
}

/** Relaxes through `tokens` in order, until `scope` has a page of matches. */
async function readScope(
  context: SearchContext,
  scope: ListingScope,
  tokens: string[],
): Promise<Candidates> {
  const { pageCount } = context.request;
  const pageSize = NEAREST_COUNTS[scope.type] * pageCount;
  let candidates: Candidates = { listings: [], hasMore: false };
  for (const [tokenIndex, token] of tokens.entries()) {
    const isPageFull = candidates.listings.length >= pageSize;
    if (isPageFull || tokenIndex >= MAX_COMMON_TOKEN_COUNT * pageCount) {
      return { ...candidates, hasMore: true };
    }
    const matches = await readNearestMatches(context, { tokens: [token], scope }, pageSize);
    candidates = mergeCandidates([candidates, matches]);
  }
  return candidates;
}

/** Reads every match of the rare tokens, and the nearest matches of the common ones. */
export async function findCandidates(
  context: SearchContext,
  terms: SearchTerm[],
  counts: TokenCounts,
): Promise<Candidates> {
  const { filters, pageCount } = context.request;
  const maxReadCount = RARE_TOKEN_READ_COUNT * pageCount;
  const { rareTokens, commonTokens } = buildQueryPlan(terms, counts, maxReadCount);
  const parts = await Promise.all([
    ...rareTokens.map((token) => readAllMatches(context, { tokens: [token] }, maxReadCount + 1)),
    ...buildScopes(filters, context.now).map((scope) => readScope(context, scope, commonTokens)),
  ]);
  return mergeCandidates(parts);
}
