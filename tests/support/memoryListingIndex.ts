import type { GeohashRange } from '@/domain/geo/geohashRanges';
import type { RangePosition } from '@/domain/geo/rangeReader';
import type {
  SearchableListing,
  ListingIndex,
  ListingScope,
  ListingSelector,
} from '@/domain/search/listingIndex';

const MAX_DISJUNCTION_COUNT = 30;
/** Firestore's limit on the filters of the disjunctive normal form, plus the sort orders. */
const MAX_COMPONENT_COUNT = 100;
const SORT_ORDER_COUNT = 3;
const INDEX_ENTRIES_PER_READ = 1000;

export interface IndexUsage {
  readCount: number;
  requestCount: number;
  /** Requests that are in flight together make one round trip. */
  roundTripCount: number;
}

export interface MemoryListingIndex extends ListingIndex {
  /** Returns the usage since the previous call. */
  takeUsage(): IndexUsage;
}

function getBoundValue(listing: SearchableListing, scope?: ListingScope): number | null {
  if (scope?.bound?.field === 'price' && listing.type === 'product') return listing.price;
  return scope?.bound?.field === 'endsAt' && listing.type === 'offer' ? listing.endsAt : null;
}

function isInScope(listing: SearchableListing, scope?: ListingScope): boolean {
  if (!scope) return true;
  const { type, category, isUnpriced, bound } = scope;
  if (listing.type !== type || (category !== null && listing.category !== category)) return false;
  if (isUnpriced) return listing.type === 'product' && listing.price === null;
  if (!bound) return true;
  const value = getBoundValue(listing, scope);
  return value !== null && (bound.operator === '<=' ? value <= bound.value : value > bound.value);
}

function checkQueryLimits({ tokens, scope }: ListingSelector, ranges: GeohashRange[]): void {
  const disjunctionCount = tokens.length * ranges.length;
  if (disjunctionCount < 1 || disjunctionCount > MAX_DISJUNCTION_COUNT) {
    throw new Error(`disjunctionCount must be from 1 to 30; received ${disjunctionCount}`);
  }
  const filterCount = 3 + Object.values(scope ?? {}).filter(Boolean).length;
  const componentCount = disjunctionCount * filterCount + SORT_ORDER_COUNT;
  if (componentCount > MAX_COMPONENT_COUNT) {
    throw new Error(`componentCount must be at most 100; received ${componentCount}`);
  }
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** Returns an index with Firestore's query limits, result order and billing. */
export function createMemoryListingIndex(listings: SearchableListing[]): MemoryListingIndex {
  const listingsByToken = new Map<string, SearchableListing[]>();
  for (const listing of listings) {
    for (const token of listing.tokens) {
      if (!listingsByToken.get(token)?.push(listing)) listingsByToken.set(token, [listing]);
    }
  }

  let usage: IndexUsage = { readCount: 0, requestCount: 0, roundTripCount: 0 };
  let pendingRoundTrip: Promise<void> | null = null;

  async function sendRequest(readCount: number): Promise<void> {
    usage.readCount += Math.max(1, readCount);
    usage.requestCount += 1;
    pendingRoundTrip ??= new Promise((resolve) => {
      setImmediate(() => {
        usage.roundTripCount += 1;
        pendingRoundTrip = null;
        resolve();
      });
    });
    await pendingRoundTrip;
  }

  function selectListings(selector: ListingSelector, ranges: GeohashRange[]): SearchableListing[] {
    checkQueryLimits(selector, ranges);
    const matches = new Set(selector.tokens.flatMap((token) => listingsByToken.get(token) ?? []));
    return [...matches].filter(
      (listing) =>
        isInScope(listing, selector.scope) &&
        ranges.some(({ start, end }) => start <= listing.geohash && listing.geohash < end),
    );
  }

  return {
    async countListings(selector, ranges, maxCount) {
      const count = Math.min(maxCount, selectListings(selector, ranges).length);
      await sendRequest(Math.ceil(count / INDEX_ENTRIES_PER_READ));
      return count;
    },

    createReader:
      (selector) =>
      async ({ ranges, after, limit }) => {
        const getSortValue = (item: SearchableListing): number =>
          getBoundValue(item, selector.scope) ?? 0;
        const sorted = selectListings(selector, ranges).sort(
          (a, b) =>
            compareText(a.geohash, b.geohash) ||
            getSortValue(a) - getSortValue(b) ||
            compareText(a.id, b.id),
        );
        const startIndex = sorted.findIndex(({ id }) => id === after?.id) + 1;
        const items = sorted.slice(startIndex, startIndex + limit);
        await sendRequest(items.length);
        const last = items[limit - 1];
        const lastPosition: RangePosition | null = last
          ? { geohash: last.geohash, id: last.id }
          : null;
        return { items, readCount: items.length, lastPosition };
      },

    takeUsage() {
      const takenUsage = usage;
      usage = { readCount: 0, requestCount: 0, roundTripCount: 0 };
      return takenUsage;
    },
  };
}
