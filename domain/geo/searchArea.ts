import * as z from 'zod';

import type { Coordinates } from './coordinates';

export const RADIUS_OPTIONS_KM = [1, 3, 5, 10, 25] as const;
export const radiusKmSchema = z.literal(RADIUS_OPTIONS_KM);
export type RadiusKm = z.infer<typeof radiusKmSchema>;
export const DEFAULT_RADIUS_KM: RadiusKm = 5;

export interface SearchArea {
  center: Coordinates;
  radiusKm: RadiusKm;
}

/** Returns the next larger option, or `null` at the largest. */
export function getWiderRadiusKm(radiusKm: RadiusKm): RadiusKm | null {
  return RADIUS_OPTIONS_KM.find((option) => option > radiusKm) ?? null;
}
