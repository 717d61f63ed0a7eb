import { splitIntoChunks } from '@/domain/collections/chunk';

import { MAX_MARKER_COUNT } from './clusters';
import { type Circle, containsCircle, getDistanceKm } from './coordinates';
import { decodeGeohash } from './geohashCell';
import { convertToRange, getCoveringRanges, MAX_RANGE_COUNT } from './geohashRanges';
import { findInterval, mergeIntervals } from './intervals';
import { getMapCells, type MapCell } from './mapCells';
import type { GeoDocument, RangeCounter, RangeReader } from './rangeReader';
import { getEnclosingCircle, type Viewport } from './viewport';

/** Firestore bills a count of up to this many documents as one read. */
export const CELL_COUNT_LIMIT = 1000;
/** More documents than this in one cell would be clustered into a number, so they are not read. */
const MAX_SPARSE_CELL_COUNT = 3;
/** Zooming cannot separate the documents of one building, so a view this small is never counted. */
const BUILDING_RADIUS_KM = 0.1;
const MAX_BUILDING_DOCUMENT_COUNT = 150;

export interface MapSource<T> {
  readRanges: RangeReader<T>;
  countRanges: RangeCounter;
}

export interface CountedCell extends MapCell {
  /** At most `CELL_COUNT_LIMIT`. On the area's edge, it includes documents just outside. */
  count: number;
}

/** Each document in view is either in `items` or counted in one of `cells`, up to the limits. */
export interface MapContent<T> {
  items: T[];
  cells: CountedCell[];
  /** The circle in which `items` has every document of the area, or `null` if it lacks some. */
  completeArea: Circle | null;
}

/** Returns one viewport for all those that show the whole `area`, so that they share a query. */
export function limitViewport(viewport: Viewport, area: Circle): Viewport {
  if (!containsCircle(getEnclosingCircle(viewport), area)) return viewport;
  return { center: area.center, widthKm: area.radiusKm * 2, heightKm: area.radiusKm * 2 };
}

async function findCellContent<T>(
  { readRanges, countRanges }: MapSource<T>,
  mapCells: MapCell[],
): Promise<MapContent<T>> {
  const cells = await Promise.all(
    mapCells.map(async (cell) => ({
      ...cell,
      count: await countRanges(cell.intervals.map(convertToRange), CELL_COUNT_LIMIT),
    })),
  );
  const sparseCells = cells.filter(({ count }) => count > 0 && count <= MAX_SPARSE_CELL_COUNT);
  const sparseIntervals = mergeIntervals(sparseCells.flatMap(({ intervals }) => intervals));
  const limit = sparseCells.length * MAX_SPARSE_CELL_COUNT;
  const results = await Promise.all(
    splitIntoChunks(sparseIntervals.map(convertToRange), MAX_RANGE_COUNT).map((ranges) =>
      readRanges({ ranges, after: null, limit }),
    ),
  );
  return {
    items: results.flatMap(({ items }) => items),
    cells: cells.filter(({ count }) => count > MAX_SPARSE_CELL_COUNT),
    completeArea: null,
  };
}

/**
 * Returns what a map shows of `area` in `viewport`: every document when each can have a marker,
 * and otherwise a count for each cell of a grid. `items` can include documents outside `area`.
 */
export async function findMapContent<T>(
  source: MapSource<T>,
  area: Circle,
  viewport: Viewport,
): Promise<MapContent<T>> {
  const view = getEnclosingCircle(viewport);
  if (getDistanceKm(area.center, view.center) > area.radiusKm + view.radiusKm) {
    return { items: [], cells: [], completeArea: view };
  }

  const ranges = getCoveringRanges(containsCircle(view, area) ? area : view);
  const isBuildingView = view.radiusKm <= BUILDING_RADIUS_KM;
  const limit = isBuildingView ? MAX_BUILDING_DOCUMENT_COUNT : MAX_MARKER_COUNT;
  const isComplete = (await source.countRanges(ranges, limit + 1)) <= limit;
  if (!isComplete && !isBuildingView) return findCellContent(source, getMapCells(area, viewport));

  const { items } = await source.readRanges({ ranges, after: null, limit });
  return { items, cells: [], completeArea: isComplete ? view : null };
}

/** Returns `cells` without the counts of `documents`, which the map shows individually. */
export function subtractDocuments(cells: CountedCell[], documents: GeoDocument[]): CountedCell[] {
  const geohashValues = documents.map(({ geohash }) => decodeGeohash(geohash));
  return cells
    .map((cell) => {
      if (cell.count === CELL_COUNT_LIMIT) return cell;
      const valuesInCell = geohashValues.filter((value) => findInterval(cell.intervals, value));
      return { ...cell, count: cell.count - valuesInCell.length };
    })
    .filter(({ count }) => count > 0);
}
