import { BASE32, BITS_PER_CHAR, degreesToRadians, GEOHASH_PRECISION } from 'geofire-common';

import { type Coordinates, getDistanceKm, KM_PER_DEGREE } from './coordinates';
import type { Interval } from './intervals';

const MAX_BIT_COUNT = GEOHASH_PRECISION * BITS_PER_CHAR;
const GEOHASH_COUNT = 2 ** MAX_BIT_COUNT;
const MAX_SPLIT_LATITUDE = 86;
const AFTER_LAST_GEOHASH = '~';

/** The rectangle of all geohashes that share `bitCount` leading bits, and their interval. */
export interface GeohashCell extends Interval {
  bitCount: number;
  south: number;
  north: number;
  west: number;
  east: number;
}

export const WORLD_CELL: GeohashCell = {
  start: 0,
  end: GEOHASH_COUNT,
  bitCount: 0,
  south: -90,
  north: 90,
  west: -180,
  east: 180,
};

/** Converts a full-length geohash to its 50-bit integer, which sorts in the same order. */
export function decodeGeohash(geohash: string): number {
  return [...geohash].reduce((value, digit) => value * BASE32.length + BASE32.indexOf(digit), 0);
}

export function encodeGeohash(value: number): string {
  if (value === GEOHASH_COUNT) return AFTER_LAST_GEOHASH;
  return [...value.toString(BASE32.length).padStart(GEOHASH_PRECISION, '0')]
    .map((digit) => BASE32.charAt(parseInt(digit, BASE32.length)))
    .join('');
}

/** Near a pole, cells are slivers, and following a circle closely would take millions of them. */
export function canSplitCell({ bitCount, south, north }: GeohashCell): boolean {
  return bitCount < MAX_BIT_COUNT && Math.abs(south + north) / 2 < MAX_SPLIT_LATITUDE;
}

/** Returns the two halves of `cell` in geohash order. Bits alternate, longitude first. */
export function splitCell(cell: GeohashCell): GeohashCell[] {
  const middle = (cell.start + cell.end) / 2;
  const lower = { ...cell, bitCount: cell.bitCount + 1, end: middle };
  const upper = { ...cell, bitCount: cell.bitCount + 1, start: middle };
  if (cell.bitCount % 2 === 0) {
    lower.east = upper.west = (cell.west + cell.east) / 2;
  } else {
    lower.north = upper.south = (cell.south + cell.north) / 2;
  }
  return [lower, upper];
}

export function getCellAreaKm2({ south, north, west, east }: GeohashCell): number {
  const longitudeScale = Math.cos(degreesToRadians((south + north) / 2));
  return (north - south) * (east - west) * longitudeScale * KM_PER_DEGREE ** 2;
}

function clampLatitude(lat: number, cell: GeohashCell): number {
  return Math.min(cell.north, Math.max(cell.south, lat));
}

/** Returns the great-circle distance from `point` to the nearest point of `cell`. */
export function getDistanceToCellKm(point: Coordinates, cell: GeohashCell): number {
  if (point.lng >= cell.west && point.lng <= cell.east) {
    return Math.abs(point.lat - clampLatitude(point.lat, cell)) * KM_PER_DEGREE;
  }
  const getCosine = (lng: number): number => Math.cos(degreesToRadians(lng - point.lng));
  const lng = getCosine(cell.west) > getCosine(cell.east) ? cell.west : cell.east;

  // On a sphere, the nearest point of a meridian lies poleward of `point`.
  const nearestLat =
    (Math.atan2(Math.tan(degreesToRadians(point.lat)), getCosine(lng)) * 180) / Math.PI;
  const latitudes =
    getCosine(lng) > 0 ? [clampLatitude(nearestLat, cell)] : [cell.south, cell.north];
  return Math.min(...latitudes.map((lat) => getDistanceKm(point, { lat, lng })));
}
