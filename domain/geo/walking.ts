const WALKING_KM_PER_MINUTE = 0.08;
/** Streets make a route longer than the straight line. */
const DETOUR_FACTOR = 1.25;
const MAX_WALK_MINUTES = 30;

/** Returns an estimate for a straight-line distance, or `null` when it is too far to walk. */
export function getWalkMinutes(distanceKm: number): number | null {
  const minuteCount = Math.max(1, Math.round((distanceKm * DETOUR_FACTOR) / WALKING_KM_PER_MINUTE));
  return minuteCount <= MAX_WALK_MINUTES ? minuteCount : null;
}
