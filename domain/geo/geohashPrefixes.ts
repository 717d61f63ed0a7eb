import { BITS_PER_CHAR } from 'geofire-common';

import type { Circle } from './coordinates';
import {
  encodeGeohash,
  type GeohashCell,
  getDistanceToCellKm,
  splitCell,
  WORLD_CELL,
} from './geohashCell';
import { DISTANCE_TOLERANCE_KM } from './geohashRanges';

const MAX_PREFIX_LENGTH = 6;
const DEFAULT_MAX_PREFIX_COUNT = 24;

/** Returns the value of a document's `geohashPrefixes` field. */
export function getGeohashPrefixes(geohash: string): string[] {
  return Array.from({ length: MAX_PREFIX_LENGTH }, (_, index) => geohash.slice(0, index + 1));
}

/** Returns the cells that are one character longer than `cell` and intersect `circle`. */
function getChildCells(cell: GeohashCell, { center, radiusKm }: Circle): GeohashCell[] {
  let cells = [cell];
  for (let bitIndex = 0; bitIndex < BITS_PER_CHAR; bitIndex += 1) {
    cells = cells
      .flatMap(splitCell)
      .filter((child) => getDistanceToCellKm(center, child) <= radiusKm + DISTANCE_TOLERANCE_KM);
  }
  return cells;
}

/**
 * Returns prefixes of mixed lengths that cover `circle`, for an `array-contains-any` filter on
 * `geohashPrefixes`. Unlike ranges, they leave the query free to sort by another field. There are
 * at most `maxCount`, which must be 8 or more: that many one-character cells meet at a pole.
 */
export function getCoveringPrefixes(circle: Circle, maxCount = DEFAULT_MAX_PREFIX_COUNT): string[] {
  const queue = getChildCells(WORLD_CELL, circle);
  const prefixes: string[] = [];

  for (let cell = queue.shift(); cell; cell = queue.shift()) {
    const prefixLength = cell.bitCount / BITS_PER_CHAR;
    const children = prefixLength < MAX_PREFIX_LENGTH ? getChildCells(cell, circle) : null;
    if (children && prefixes.length + queue.length + children.length <= maxCount) {
      queue.push(...children);
    } else {
      prefixes.push(encodeGeohash(cell.start).slice(0, prefixLength));
    }
  }
  return prefixes;
}
