import type { Coordinates } from '@/domain/geo/coordinates';
import type { ReelListing } from '@/domain/listings/listing';
import type { BoundingBox } from '@/domain/reels/boundingBox';
import type { ReelFilter, ReelReader } from '@/domain/reels/feed';

export function isInBox({ lat, lng }: Coordinates, box: BoundingBox): boolean {
  return box.south <= lat && lat <= box.north && box.west <= lng && lng <= box.east;
}

function selectMatches(reels: ReelListing[], filter: ReelFilter): ReelListing[] {
  if ('storeIds' in filter) {
    const storeIds = new Set(filter.storeIds);
    return reels.filter((reel) => storeIds.has(reel.storeId) && isInBox(reel, filter.box));
  }
  const pattern = new RegExp(`^(${filter.geohashPrefixes.join('|')})`);
  return reels.filter(({ geohash }) => pattern.test(geohash));
}

/** Reads `reels`, which are newest first. `readCounts` has what Firestore bills for each query. */
export function createMemoryReelReader(reels: ReelListing[]): {
  readReels: ReelReader<number>;
  readCounts: number[];
} {
  const readCounts: number[] = [];
  return {
    readCounts,
    async readReels(filter, cursor, pageSize) {
      const items = selectMatches(reels, filter)
        .filter((reel) => reel.createdAt < (cursor ?? Infinity))
        .slice(0, pageSize);
      readCounts.push(Math.max(1, items.length));
      return { items, nextCursor: items[pageSize - 1]?.createdAt ?? null };
    },
  };
}
