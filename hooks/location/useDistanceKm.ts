import { type Coordinates, getDistanceKm } from '@/domain/geo/coordinates';

import { useSearchArea } from './useSearchArea';

/** Returns the distance from the user's location to `point`. */
export function useDistanceKm(point: Coordinates): number {
  return getDistanceKm(useSearchArea().center, point);
}
