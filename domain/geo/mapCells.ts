import { wrapLongitude } from 'geofire-common';

import { type Circle, type Coordinates, KM_PER_DEGREE } from './coordinates';
import {
  canSplitCell,
  type GeohashCell,
  getCellAreaKm2,
  getDistanceToCellKm,
  splitCell,
  WORLD_CELL,
} from './geohashCell';
import { DISTANCE_TOLERANCE_KM } from './geohashRanges';
import { type Interval, mergeIntervals } from './intervals';
import { getKmPerLongitudeDegree, type Viewport } from './viewport';

const MAX_CELL_COUNT = 30;
/** A cell is clipped to the area in 16 parts, which merge into at most 8 intervals. */
const CLIP_BIT_COUNT = 4;
/** The mean distance from the centre of a square to its points, relative to its side. */
const MEAN_DISTANCE_PER_SIDE = 0.4;

/** The part of a geohash cell that is in the search area. Its coordinates are its centroid. */
export interface MapCell extends Coordinates {
  intervals: Interval[];
  /** The expected distance from the centroid to a document in the cell. */
  spreadKm: number;
}

function intersectsCircle(cell: GeohashCell, { center, radiusKm }: Circle): boolean {
  return getDistanceToCellKm(center, cell) <= radiusKm + DISTANCE_TOLERANCE_KM;
}

function intersectsViewport(
  { south, north, west, east }: GeohashCell,
  { center, widthKm, heightKm }: Viewport,
): boolean {
  const latitudeGap = Math.max(south - center.lat, center.lat - north);
  const longitudeGap = Math.abs(wrapLongitude((west + east) / 2 - center.lng)) - (east - west) / 2;
  return (
    latitudeGap * KM_PER_DEGREE <= heightKm / 2 &&
    longitudeGap * getKmPerLongitudeDegree(center.lat) <= widthKm / 2
  );
}

function clipCell(cell: GeohashCell, area: Circle): MapCell {
  let parts = [cell];
  for (let bitIndex = 0; bitIndex < CLIP_BIT_COUNT && parts.every(canSplitCell); bitIndex += 1) {
    parts = parts.flatMap(splitCell).filter((part) => intersectsCircle(part, area));
  }
  const getMean = (getValue: (part: GeohashCell) => number): number =>
    parts.reduce((sum, part) => sum + getValue(part), 0) / parts.length;
  return {
    lat: getMean(({ south, north }) => (south + north) / 2),
    lng: getMean(({ west, east }) => (west + east) / 2),
    intervals: mergeIntervals(parts),
    spreadKm: Math.sqrt(getCellAreaKm2(cell)) * MEAN_DISTANCE_PER_SIDE,
  };
}

/** Returns the finest grid of at most `MAX_CELL_COUNT` cells over the part of `area` in view. */
export function getMapCells(area: Circle, viewport: Viewport): MapCell[] {
  let cells = [WORLD_CELL];
  while (cells.length > 0 && cells.every(canSplitCell)) {
    const halves = cells
      .flatMap(splitCell)
      .filter((cell) => intersectsCircle(cell, area) && intersectsViewport(cell, viewport));
    if (halves.length > MAX_CELL_COUNT) break;
    cells = halves;
  }
  return cells.map((cell) => clipCell(cell, area));
}
