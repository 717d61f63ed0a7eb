import { type Coordinates, getDistanceKm } from '@/domain/geo/coordinates';
import { RADIUS_OPTIONS_KM, type RadiusKm, radiusKmSchema } from '@/domain/geo/searchArea';

/** The smallest radius option that covers a distance, or `null` beyond the largest. */
export const distanceBandSchema = radiusKmSchema.nullable();

export function getDistanceBandKm(from: Coordinates, to: Coordinates): RadiusKm | null {
  const distanceKm = getDistanceKm(from, to);
  return RADIUS_OPTIONS_KM.find((option) => distanceKm <= option) ?? null;
}
