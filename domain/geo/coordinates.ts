import { distanceBetween, geohashForLocation } from 'geofire-common';
import * as z from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export interface Circle {
  center: Coordinates;
  radiusKm: number;
}

const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

/** Returns the haversine distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

export function getGeohash({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng]);
}

export function isInCircle(point: Coordinates, { center, radiusKm }: Circle): boolean {
  return getDistanceKm(center, point) <= radiusKm;
}

export function containsCircle(outer: Circle, inner: Circle): boolean {
  return getDistanceKm(outer.center, inner.center) + inner.radiusKm <= outer.radiusKm;
}
