import { type Circle, KM_PER_DEGREE } from '@/domain/geo/coordinates';
import { getKmPerLongitudeDegree } from '@/domain/geo/viewport';

/** In degrees. Each edge is inclusive. */
export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Returns a box that holds the circle. At a pole or the antimeridian, it spans every longitude. */
export function getBoundingBox({ center, radiusKm }: Circle): BoundingBox {
  const latDelta = radiusKm / KM_PER_DEGREE;
  // A degree of longitude is shortest at the edge that is nearer to a pole.
  const polarLat = Math.min(90, Math.abs(center.lat) + latDelta);
  const lngDelta = radiusKm / getKmPerLongitudeDegree(polarLat);
  const isWrapped = Math.abs(center.lng) + lngDelta >= 180;
  return {
    south: center.lat - latDelta,
    north: center.lat + latDelta,
    west: isWrapped ? -180 : center.lng - lngDelta,
    east: isWrapped ? 180 : center.lng + lngDelta,
  };
}
