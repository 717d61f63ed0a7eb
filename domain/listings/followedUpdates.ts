import { getFirstReadSize } from '@/domain/collections/firstReadSize';

import type { Listing } from './listing';
import { isOfferImminentOrActive } from './offerFeed';
import { getPublishedAt } from './publishedAt';

export const UPDATE_COUNT = 10;
const MIN_UPDATES_PER_STORE = 3;
/** Bounds the reads when the newest listings are nearly all expired offers. */
const MAX_CONTINUATION_COUNT = 10;

export interface UpdateRequest<Cursor> {
  storeIds: string[];
  cursor: Cursor | null;
  pageSize: number;
  /** An exclusive lower bound of `publishedAt`. */
  publishedAfter: number;
}

/** Reads the next listings of the request's stores, last published first. */
export type UpdateReader<Cursor> = (
  request: UpdateRequest<Cursor>,
) => Promise<{ items: Listing[]; nextCursor: Cursor | null }>;

/** The unread part of one query's results, which is no newer than `oldestReadAt`. */
interface Scan<Cursor> {
  storeIds: string[];
  cursor: Cursor | null;
  oldestReadAt: number;
}

function countStoreListings(listings: Listing[], storeId: string): number {
  return listings.filter((listing) => listing.storeId === storeId).length;
}

function selectNewest(listings: Listing[], maxPerStore: number): Listing[] {
  return [...listings]
    .sort((a, b) => getPublishedAt(b) - getPublishedAt(a))
    .filter(
      ({ storeId }, index, sorted) =>
        countStoreListings(sorted.slice(0, index), storeId) < maxPerStore,
    )
    .slice(0, UPDATE_COUNT);
}

/**
 * Returns the newest products, offers and reels of the stores in `storeIdChunks`, with a cap for
 * each store. It reads the first few listings of every chunk at once, and then
 * continues one chunk at a time, for only the listings that are newer than the result's last.
 */
export async function findFollowedUpdates<Cursor>(
  readUpdates: UpdateReader<Cursor>,
  storeIdChunks: string[][],
  now: number,
): Promise<Listing[]> {
  const storeCount = storeIdChunks.flat().length;
  const maxPerStore = Math.max(MIN_UPDATES_PER_STORE, Math.ceil(UPDATE_COUNT / storeCount));
  let updates: Listing[] = [];

  function getThresholdAt(): number {
    const lastUpdate = updates[UPDATE_COUNT - 1];
    return lastUpdate ? getPublishedAt(lastUpdate) : 0;
  }

  function listUncappedStoreIds({ storeIds }: Scan<Cursor>): string[] {
    return storeIds.filter((storeId) => countStoreListings(updates, storeId) < maxPerStore);
  }

  function canChangeUpdates(scan: Scan<Cursor>): boolean {
    const hasNewerListings = scan.cursor !== null && scan.oldestReadAt > getThresholdAt();
    return hasNewerListings && listUncappedStoreIds(scan).length > 0;
  }

  async function advanceScan(scan: Scan<Cursor>, pageSize: number): Promise<void> {
    const { items, nextCursor } = await readUpdates({
      storeIds: listUncappedStoreIds(scan),
      cursor: scan.cursor,
      pageSize,
      publishedAfter: getThresholdAt(),
    });
    const candidates = items.filter(
      (listing) => listing.type !== 'offer' || isOfferImminentOrActive(listing, now),
    );
    updates = selectNewest([...updates, ...candidates], maxPerStore);
    scan.cursor = nextCursor;
    scan.oldestReadAt = Math.min(scan.oldestReadAt, ...items.map(getPublishedAt));
  }

  const scans = storeIdChunks.map((storeIds): Scan<Cursor> => ({
    storeIds,
    cursor: null,
    oldestReadAt: Infinity,
  }));
  const firstReadSize = getFirstReadSize(UPDATE_COUNT, scans.length);
  await Promise.all(scans.map((scan) => advanceScan(scan, firstReadSize)));

  for (let count = 0; count < MAX_CONTINUATION_COUNT; count += 1) {
    const [newestScan] = scans
      .filter(canChangeUpdates)
      .sort((a, b) => b.oldestReadAt - a.oldestReadAt);
    if (!newestScan) break;
    await advanceScan(newestScan, UPDATE_COUNT);
  }
  return updates;
}
