import type { SearchHit } from './rankListings';
import { RESULT_TYPES, type ResultType, type SearchQuery } from './searchQuery';

export const SORT_ORDERS = ['relevance', 'distance', 'price'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** The gain of a hit in the category that the language model expects. */
const CATEGORY_BOOST = 1.25;

export interface ResultEntry {
  id: string;
  /** In the store group, the store's best hit, which may be one of its products. */
  hit: SearchHit;
  /** In the store group, how many of its products match as fully as `hit`; otherwise 0. */
  productCount: number;
}

export interface ResultGroup {
  type: ResultType;
  entries: ResultEntry[];
}

/** The parts of an interpretation that order results and never remove one. */
export type RankingHints = Pick<SearchQuery, 'category' | 'type'>;

/** A listing without a price sorts last. */
function getPrice(hit: SearchHit): number {
  return (hit.type === 'product' ? hit.price : null) ?? Number.MAX_SAFE_INTEGER;
}

/** Partial matches stay last in every order, so that a cheap accessory cannot lead the list. */
function sortHits(
  hits: SearchHit[],
  sortOrder: SortOrder,
  { category }: RankingHints,
): SearchHit[] {
  const getScore = (hit: SearchHit): number =>
    hit.score * (hit.category === category ? CATEGORY_BOOST : 1);
  const getSortKey = {
    relevance: (hit: SearchHit) => -getScore(hit),
    distance: (hit: SearchHit) => hit.distanceKm,
    price: getPrice,
  }[sortOrder];
  return [...hits].sort(
    (a, b) => Number(a.isPartialMatch) - Number(b.isPartialMatch) || getSortKey(a) - getSortKey(b),
  );
}

function buildStoreEntries(sortedHits: SearchHit[]): ResultEntry[] {
  const entries = new Map<string, ResultEntry>();
  for (const hit of sortedHits.filter(({ type }) => type !== 'offer')) {
    const entry = entries.get(hit.storeId) ?? { id: hit.storeId, hit, productCount: 0 };
    const isCounted = hit.type === 'product' && hit.isPartialMatch === entry.hit.isPartialMatch;
    entries.set(hit.storeId, { ...entry, productCount: entry.productCount + Number(isCounted) });
  }
  return [...entries.values()];
}

/** Returns the groups that have results: first the hinted type, or else that of the best hit. */
export function groupHits(
  hits: SearchHit[],
  sortOrder: SortOrder,
  hints: RankingHints,
): ResultGroup[] {
  const sortedHits = sortHits(hits, sortOrder, hints);
  const leadingType = hints.type ?? sortHits(hits, 'relevance', hints)[0]?.type;

  function buildEntries(type: ResultType): ResultEntry[] {
    if (type === 'store') return buildStoreEntries(sortedHits);
    return sortedHits
      .filter((hit) => hit.type === type)
      .map((hit) => ({ id: hit.id, hit, productCount: 0 }));
  }

  return RESULT_TYPES.map((type) => ({ type, entries: buildEntries(type) }))
    .filter(({ entries }) => entries.length > 0)
    .sort((a, b) => Number(b.type === leadingType) - Number(a.type === leadingType));
}

export function haveSameOrder(groups: ResultGroup[], otherGroups: ResultGroup[]): boolean {
  const joinIds = (values: ResultGroup[]): string =>
    values.flatMap(({ entries }) => entries.map(({ id }) => id)).join();
  return joinIds(groups) === joinIds(otherGroups);
}
