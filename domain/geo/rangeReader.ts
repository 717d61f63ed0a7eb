import type { Coordinates } from './coordinates';
import type { GeohashRange } from './geohashRanges';

/** A position in the order of a range read: by geohash, then by ID. */
export interface RangePosition {
  geohash: string;
  /** Sorts between the two, in a read that has an inequality filter on a number or a timestamp. */
  sortValue?: number;
  id: string;
}

export type GeoDocument = RangePosition & Coordinates;

export interface RangeRequest {
  ranges: GeohashRange[];
  after: RangePosition | null;
  limit: number;
}

export interface RangeResult<T> {
  items: T[];
  /** Includes malformed documents, which `items` leaves out. */
  readCount: number;
  /** The last document read when `limit` was reached, otherwise `null`. */
  lastPosition: RangePosition | null;
}

/** Reads the documents in any of the request's ranges, in one round trip. */
export type RangeReader<T> = (request: RangeRequest) => Promise<RangeResult<T>>;

/** Counts the documents in any of `ranges`, up to `limit`, in one round trip. */
export type RangeCounter = (ranges: GeohashRange[], limit: number) => Promise<number>;
