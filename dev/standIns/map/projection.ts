import { wrapLongitude } from 'geofire-common';

import { type Coordinates, KM_PER_DEGREE } from '@/domain/geo/coordinates';
import { getKmPerLongitudeDegree, offsetCoordinates } from '@/domain/geo/viewport';

export interface Projection {
  center: Coordinates;
  pixelsPerKm: number;
  width: number;
  /** Excludes the bottom padding. */
  height: number;
}

export function projectPoint(
  { center, pixelsPerKm, width, height }: Projection,
  point: Coordinates,
): { x: number; y: number } {
  const eastKm = wrapLongitude(point.lng - center.lng) * getKmPerLongitudeDegree(center.lat);
  const northKm = (point.lat - center.lat) * KM_PER_DEGREE;
  return { x: width / 2 + eastKm * pixelsPerKm, y: height / 2 - northKm * pixelsPerKm };
}

export function unprojectPoint(
  { center, pixelsPerKm, width, height }: Projection,
  x: number,
  y: number,
): Coordinates {
  return offsetCoordinates(center, (x - width / 2) / pixelsPerKm, (height / 2 - y) / pixelsPerKm);
}
