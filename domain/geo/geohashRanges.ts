import { type Circle, type Coordinates, KM_PER_DEGREE } from './coordinates';
import {
  canSplitCell,
  encodeGeohash,
  type GeohashCell,
  getCellAreaKm2,
  getDistanceToCellKm,
  splitCell,
  WORLD_CELL,
} from './geohashCell';
import { findInterval, type Interval, mergeIntervals, subtractIntervals } from './intervals';
import { getKmPerLongitudeDegree } from './viewport';

/**
 * Firestore allows 100 filters in a query's disjunctive normal form. Each range has two, and
 * repeats the query's other filters.
 */
export const MAX_RANGE_COUNT = 15;

/** Absorbs the rounding difference between the distance to a cell and to a point on its edge. */
export const DISTANCE_TOLERANCE_KM = 1e-6;

const CELLS_PER_RADIUS = 8;
const MIN_DENSE_DISTANCE_KM = 0.04;
const CELLS_PER_DENSE_DISTANCE = 4;

/** Matches `start <= geohash && geohash < end`. */
export interface GeohashRange {
  start: string;
  end: string;
}

/** A run of geohashes outside the circle. `cost` ranks how many documents it is likely to hold. */
interface Gap extends Interval {
  cost: number;
}

export function convertToRange({ start, end }: Interval): GeohashRange {
  return { start: encodeGeohash(start), end: encodeGeohash(end) };
}

/** A flat-earth distance, which is much cheaper than the exact one and enough to rank cells. */
function estimateDistanceKm(point: Coordinates, cell: GeohashCell, kmPerLongitude: number): number {
  const eastKm = Math.max(0, cell.west - point.lng, point.lng - cell.east) * kmPerLongitude;
  const northKm = Math.max(0, cell.south - point.lat, point.lat - cell.north) * KM_PER_DEGREE;
  return (eastKm ** 2 + northKm ** 2) ** 0.5;
}

function findGaps({ center, radiusKm }: Circle, densePoints: Coordinates[]): Gap[] {
  const gaps: Gap[] = [];
  const kmPerLongitude = getKmPerLongitudeDegree(center.lat);

  function visitCell(cell: GeohashCell): void {
    const areaKm2 = getCellAreaKm2(cell);
    const denseDistanceKm =
      Math.min(
        radiusKm * 2,
        ...densePoints.map((point) => estimateDistanceKm(point, cell, kmPerLongitude)),
      ) + MIN_DENSE_DISTANCE_KM;

    if (getDistanceToCellKm(center, cell) > radiusKm + DISTANCE_TOLERANCE_KM) {
      const cost = areaKm2 / denseDistanceKm ** 3;
      const previous = gaps.at(-1);
      if (previous?.end === cell.start) {
        previous.end = cell.end;
        previous.cost += cost;
      } else {
        gaps.push({ start: cell.start, end: cell.end, cost });
      }
      return;
    }
    const sizeKm = Math.min(
      radiusKm / CELLS_PER_RADIUS,
      denseDistanceKm / CELLS_PER_DENSE_DISTANCE,
    );
    if (areaKm2 > sizeKm ** 2 && canSplitCell(cell)) splitCell(cell).forEach(visitCell);
  }

  visitCell(WORLD_CELL);
  return gaps;
}

/**
 * Covers `circle` with at most `maxCount` sorted intervals, by keeping only the costliest gaps.
 * The cover follows the circle most closely near `densePoints`, where an excess costs most reads.
 */
export function getCoveringIntervals(
  circle: Circle,
  maxCount: number,
  densePoints: Coordinates[] = [],
): Interval[] {
  const gaps = findGaps(circle, densePoints);
  const isOuterGap = (gap: Gap): boolean =>
    gap.start === WORLD_CELL.start || gap.end === WORLD_CELL.end;
  const innerGaps = gaps.filter((gap) => !isOuterGap(gap)).sort((a, b) => b.cost - a.cost);
  const keptGaps = [...gaps.filter(isOuterGap), ...innerGaps.slice(0, maxCount - 1)];
  return mergeIntervals(subtractIntervals([WORLD_CELL], keptGaps));
}

/** Returns at most `maxCount` sorted, disjoint ranges that hold every geohash in `circle`. */
export function getCoveringRanges(circle: Circle, maxCount = MAX_RANGE_COUNT): GeohashRange[] {
  return getCoveringIntervals(circle, maxCount).map(convertToRange);
}

/** Returns the radius of the largest circle around `center` that merged `intervals` cover. */
export function getCoveredRadiusKm(center: Coordinates, intervals: Interval[]): number {
  function measureCell(cell: GeohashCell): number {
    if ((findInterval(intervals, cell.start)?.end ?? 0) >= cell.end) return Infinity;
    const isPartlyCovered = intervals.some(
      ({ start, end }) => start < cell.end && end > cell.start,
    );
    return isPartlyCovered
      ? Math.min(...splitCell(cell).map(measureCell))
      : getDistanceToCellKm(center, cell);
  }
  return measureCell(WORLD_CELL);
}
