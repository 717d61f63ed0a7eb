import { distanceBetween, geohashForLocation } from 'geofire-common';
import * as z from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Returns the haversine distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

export function getGeohash({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng]);
}
