import { type Circle, type Coordinates, getDistanceKm } from './coordinates';
import {
  DISTANCE_TOLERANCE_KM,
  getCoveredRadiusKm,
  getCoveringIntervals,
  MAX_RANGE_COUNT,
} from './geohashRanges';
import type { GeoDocument, RangeReader } from './rangeReader';
import { EMPTY_SCAN_STATE, scanIntervals, type ScanState } from './rangeScan';

export const NEAREST_PAGE_SIZE = 20;
const DEFAULT_MAX_READ_COUNT = 400;
const READ_LIMIT_PER_ITEM = 4;
const MIN_READ_LIMIT = 40;
const RING_RANGE_COUNT = 6;
const FIRST_RADIUS_KM = 0.12;
const MAX_GROWTH_FACTOR = 5;
/** Aims past the page, since a ring that falls just short costs another round trip. */
const COUNT_MARGIN = 1.25;
const MIN_RING_WIDTH_KM = 0.01;
const RING_WIDTH_RECOVERY_FACTOR = 1.25;
const MAX_DENSE_POINT_COUNT = 6;

export type WithDistance<T> = T & { distanceKm: number };

/** Plain JSON. It is valid only for the request that produced it. */
export interface NearestCursor<T> {
  scan: ScanState;
  /** Matches that have been read but not returned, nearest first. */
  candidates: WithDistance<T>[];
  returnedCount: number;
  /** Where a read hit its limit. */
  densePoints: Coordinates[];
  /** Halved by each read that hits its limit; `null` until one does. */
  maxRingWidthKm: number | null;
}

export interface NearestRequest<T> {
  area: Circle;
  cursor?: NearestCursor<T> | null;
  pageSize?: number;
  /** A filter that the database cannot apply. */
  isMatch?: (item: T) => boolean;
  /** A page that reaches this many reads ends early, with fewer items and a cursor. */
  maxReadCount?: number;
}

export interface NearestPage<T> {
  items: WithDistance<T>[];
  nextCursor: NearestCursor<T> | null;
  /** Every match nearer than this is in this page or an earlier one. */
  searchedRadiusKm: number;
}

export function sortByDistance<T extends GeoDocument>(
  items: T[],
  center: Coordinates,
): WithDistance<T>[] {
  return items
    .map((item) => ({ ...item, distanceKm: getDistanceKm(center, item) }))
    .sort((a, b) => a.distanceKm - b.distanceKm || (a.id < b.id ? -1 : 1));
}

function countCertainItems<T>(cursor: NearestCursor<T>, coveredKm: number): number {
  return cursor.candidates.filter((item) => item.distanceKm < coveredKm - DISTANCE_TOLERANCE_KM)
    .length;
}

/** Estimates, from the density so far, the radius that holds the next page. */
function getNextRadiusKm<T>(cursor: NearestCursor<T>, coveredKm: number, pageSize: number): number {
  const { candidates, returnedCount, maxRingWidthKm } = cursor;
  const foundCount = returnedCount + countCertainItems(cursor, coveredKm);
  const growthFactor = Math.sqrt(((returnedCount + pageSize) * COUNT_MARGIN) / foundCount);
  return Math.min(
    Math.max(FIRST_RADIUS_KM, coveredKm * Math.min(MAX_GROWTH_FACTOR, growthFactor)),
    coveredKm + (maxRingWidthKm ?? Infinity),
    (candidates[pageSize - 1]?.distanceKm ?? Infinity) + DISTANCE_TOLERANCE_KM * 2,
  );
}

/** Narrows the rings after a truncated read, and widens them again after a complete one. */
function adjustRingWidthKm(
  maxRingWidthKm: number | null,
  ringWidthKm: number,
  isDense: boolean,
): number | null {
  if (isDense) return Math.max(MIN_RING_WIDTH_KM, ringWidthKm / 2);
  return maxRingWidthKm === null ? null : maxRingWidthKm * RING_WIDTH_RECOVERY_FACTOR;
}

/**
 * Returns the next page of documents in `area`, nearest first. It reads rings of growing radius
 * until no unread geohash can hold a document nearer than the page's last.
 */
export async function findNearest<T extends GeoDocument>(
  readRanges: RangeReader<T>,
  request: NearestRequest<T>,
): Promise<NearestPage<T>> {
  const { center, radiusKm } = request.area;
  const { pageSize = NEAREST_PAGE_SIZE, maxReadCount = DEFAULT_MAX_READ_COUNT } = request;
  const readLimit = Math.max(MIN_READ_LIMIT, pageSize * READ_LIMIT_PER_ITEM);
  const fullRadiusKm = radiusKm + DISTANCE_TOLERANCE_KM * 2;

  let cursor: NearestCursor<T> = request.cursor ?? {
    scan: EMPTY_SCAN_STATE,
    candidates: [],
    returnedCount: 0,
    densePoints: [],
    maxRingWidthKm: null,
  };
  let coveredKm = getCoveredRadiusKm(center, cursor.scan.readIntervals);
  let readCount = 0;

  while (
    coveredKm < fullRadiusKm &&
    countCertainItems(cursor, coveredKm) < pageSize &&
    readCount < maxReadCount
  ) {
    const ringKm = Math.min(fullRadiusKm, getNextRadiusKm(cursor, coveredKm, pageSize));
    const rangeCount = cursor.densePoints.length > 0 ? MAX_RANGE_COUNT : RING_RANGE_COUNT;
    const ring = getCoveringIntervals({ center, radiusKm: ringKm }, rangeCount, cursor.densePoints);
    const limit = Math.min(readLimit, maxReadCount - readCount);
    const step = await scanIntervals(readRanges, cursor.scan, ring, limit);

    const matches = step.items.filter((item) => request.isMatch?.(item) ?? true);
    // A read that the page's cap cut short says nothing about density.
    const isDense = step.isTruncated && limit === readLimit;
    const newDensePoints = isDense ? step.items.slice(-1) : [];
    cursor = {
      scan: step.state,
      candidates: sortByDistance<T>([...cursor.candidates, ...matches], center).filter(
        (item) => item.distanceKm <= radiusKm,
      ),
      returnedCount: cursor.returnedCount,
      densePoints: [
        ...cursor.densePoints,
        ...newDensePoints.map(({ lat, lng }) => ({ lat, lng })),
      ].slice(-MAX_DENSE_POINT_COUNT),
      maxRingWidthKm: adjustRingWidthKm(cursor.maxRingWidthKm, ringKm - coveredKm, isDense),
    };
    coveredKm = getCoveredRadiusKm(center, cursor.scan.readIntervals);
    readCount += step.readCount;
  }

  const items = cursor.candidates.slice(
    0,
    Math.min(pageSize, countCertainItems(cursor, coveredKm)),
  );
  const candidates = cursor.candidates.slice(items.length);
  const isExhausted = coveredKm >= fullRadiusKm && candidates.length === 0;
  return {
    items,
    nextCursor: isExhausted
      ? null
      : { ...cursor, candidates, returnedCount: cursor.returnedCount + items.length },
    searchedRadiusKm: Math.min(radiusKm, coveredKm, candidates[0]?.distanceKm ?? Infinity),
  };
}
