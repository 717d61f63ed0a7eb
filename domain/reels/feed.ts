import { splitIntoChunks } from '@/domain/collections/chunk';
import { getFirstReadSize } from '@/domain/collections/firstReadSize';
import { type Circle, isInCircle } from '@/domain/geo/coordinates';
import { getCoveringPrefixes } from '@/domain/geo/geohashPrefixes';
import type { ReelListing } from '@/domain/listings/listing';

import { type BoundingBox, getBoundingBox } from './boundingBox';

export const FEED_PAGE_SIZE = 10;
/** Bounds a page's reads where nearly every reel that the queries return is outside the area. */
export const MAX_ROUND_COUNT = 14;

/** Firestore allows 100 filters and sort orders in a query, and each store ID repeats 6 filters. */
const MAX_STORE_ID_COUNT = 15;

export type ReelFilter = { storeIds: string[]; box: BoundingBox } | { geohashPrefixes: string[] };

/** Reads the next reels that match `filter`, newest first. */
export type ReelReader<Cursor> = (
  filter: ReelFilter,
  cursor: Cursor | null,
  pageSize: number,
) => Promise<{ items: ReelListing[]; nextCursor: Cursor | null }>;

export interface FeedScope {
  area: Circle;
  followedStoreIds: string[];
}

/** One query's progress. `buffer` holds its reels that are read and not yet in a page. */
interface Scan<Cursor> {
  filter: ReelFilter;
  cursor: Cursor | null;
  isExhausted: boolean;
  buffer: ReelListing[];
}

/** The unfinished scans: those of the followed stores, then the one of the whole area. */
export type FeedCursor<Cursor> = Scan<Cursor>[];

export interface FeedPage<Cursor> {
  items: ReelListing[];
  nextCursor: FeedCursor<Cursor> | null;
}

/** `maxPrefixCount` is the most values that the database accepts in one filter. */
export function createFeedCursor<Cursor>(
  { area, followedStoreIds }: FeedScope,
  maxPrefixCount: number,
): FeedCursor<Cursor> {
  const box = getBoundingBox(area);
  const filters = [
    ...splitIntoChunks(followedStoreIds, MAX_STORE_ID_COUNT).map((storeIds) => ({ storeIds, box })),
    { geohashPrefixes: getCoveringPrefixes(area, maxPrefixCount) },
  ];
  return filters.map((filter) => ({ filter, cursor: null, isExhausted: false, buffer: [] }));
}

async function refillScan<Cursor>(
  readReels: ReelReader<Cursor>,
  { area, followedStoreIds }: FeedScope,
  { filter, cursor }: Scan<Cursor>,
  pageSize: number,
): Promise<Scan<Cursor>> {
  const { items, nextCursor } = await readReels(filter, cursor, pageSize);
  const inArea = items.filter((reel) => isInCircle(reel, area));
  if ('geohashPrefixes' in filter) {
    const buffer = inArea.filter(({ storeId }) => !followedStoreIds.includes(storeId));
    return { filter, cursor: nextCursor, isExhausted: nextCursor === null, buffer };
  }

  // A store's reels share its position, so one reel in a corner of the box rules out the others.
  const distantIds = items.filter((reel) => !inArea.includes(reel)).map(({ storeId }) => storeId);
  const storeIds = filter.storeIds.filter((storeId) => !distantIds.includes(storeId));
  const isExhausted = nextCursor === null || storeIds.length === 0;
  return { filter: { ...filter, storeIds }, cursor: nextCursor, isExhausted, buffer: inArea };
}

/** Returns the scans that supply the next reel: the followed stores' while any is unfinished. */
function selectCurrentScans<Cursor>(scans: Scan<Cursor>[]): Scan<Cursor>[] {
  const followedScans = scans.filter(({ filter }) => 'storeIds' in filter);
  return followedScans.length > 0 ? followedScans : scans;
}

/**
 * Returns the next reels in the area: all those of followed stores, newest first, then all others,
 * newest first. After `MAX_ROUND_COUNT` rounds of queries, the page is returned short or empty.
 */
export async function findFeedPage<Cursor>(
  readReels: ReelReader<Cursor>,
  scope: FeedScope,
  cursor: FeedCursor<Cursor>,
): Promise<FeedPage<Cursor>> {
  const items: ReelListing[] = [];
  let scans = cursor;
  let roundCount = 0;

  while (items.length < FEED_PAGE_SIZE && scans.length > 0) {
    const currentScans = selectCurrentScans(scans);
    const emptyScans = currentScans.filter(({ buffer }) => buffer.length === 0);
    if (emptyScans.length === 0) {
      const newest = currentScans
        .flatMap(({ buffer }) => buffer.slice(0, 1))
        .reduce((first, second) => (second.createdAt > first.createdAt ? second : first));
      items.push(newest);
      scans = scans.map((scan) => ({
        ...scan,
        buffer: scan.buffer.filter((reel) => reel !== newest),
      }));
    } else {
      if (roundCount === MAX_ROUND_COUNT) break;
      roundCount += 1;
      const pageSize = getFirstReadSize(FEED_PAGE_SIZE, currentScans.length);
      scans = await Promise.all(
        scans.map((scan) =>
          emptyScans.includes(scan) ? refillScan(readReels, scope, scan, pageSize) : scan,
        ),
      );
    }
    scans = scans.filter(({ isExhausted, buffer }) => !isExhausted || buffer.length > 0);
  }
  return { items, nextCursor: scans.length > 0 ? scans : null };
}
