import { getFirstReadSize } from '@/domain/collections/firstReadSize';
import { getPublishedAt } from './publishedAt';
import type { Listing } from './listing';
import { isOfferImminentOrActive } from './offerFeed';

export const UPDATE_COUNT = 10;
const MIN_UPDATES_PER_STORE = 3;
/** Bounds the reads when the newest listings are nearly all expired offers. */
const MAX_ROUND_COUNT = 7;

/** Reads the next listings of `storeIds`, last published first. */
export type UpdateReader<Cursor> = (
  storeIds: string[],
  cursor: Cursor | null,
  pageSize: number,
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
 * Returns the newest products, offers and reels of the stores in `storeIdChunks`, one query for
 * each chunk. A store's share is capped, so that one import cannot crowd out the others. A chunk
 * is read further only while its unread listings could still be among the newest.
 */
export async function findFollowedUpdates<Cursor>(
  readUpdates: UpdateReader<Cursor>,
  storeIdChunks: string[][],
  now: number,
): Promise<Listing[]> {
  const storeCount = storeIdChunks.flat().length;
  const maxPerStore = Math.max(MIN_UPDATES_PER_STORE, Math.ceil(UPDATE_COUNT / storeCount));
  let updates: Listing[] = [];
  let scans = storeIdChunks.map((storeIds): Scan<Cursor> => ({
    storeIds,
    cursor: null,
    oldestReadAt: Infinity,
  }));

  for (let round = 0; round < MAX_ROUND_COUNT && scans.length > 0; round += 1) {
    const pageSize = round === 0 ? getFirstReadSize(UPDATE_COUNT, scans.length) : UPDATE_COUNT;
    const pages = await Promise.all(
      scans.map(async (scan) => ({
        scan,
        ...(await readUpdates(scan.storeIds, scan.cursor, pageSize)),
      })),
    );
    const candidates = pages
      .flatMap(({ items }) => items)
      .filter((listing) => listing.type !== 'offer' || isOfferImminentOrActive(listing, now));
    updates = selectNewest([...updates, ...candidates], maxPerStore);

    const lastUpdate = updates[UPDATE_COUNT - 1];
    const thresholdAt = lastUpdate ? getPublishedAt(lastUpdate) : -Infinity;
    scans = pages
      .map(({ scan, items, nextCursor }) => ({
        storeIds: scan.storeIds.filter((id) => countStoreListings(updates, id) < maxPerStore),
        cursor: nextCursor,
        oldestReadAt: Math.min(scan.oldestReadAt, ...items.map(getPublishedAt)),
      }))
      .filter(
        (scan) =>
          scan.cursor !== null && scan.storeIds.length > 0 && scan.oldestReadAt > thresholdAt,
      );
  }
  return updates;
}
