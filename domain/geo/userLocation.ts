import type { UserSettings } from '@/domain/users/user';

import { type Coordinates, getDistanceKm } from './coordinates';

/** A smaller change is GPS noise, and following it would reload every nearby list. */
const MIN_MOVE_KM = 0.1;

export function hasMoved(previous: Coordinates | null, current: Coordinates): boolean {
  return previous === null || getDistanceKm(previous, current) >= MIN_MOVE_KM;
}

/** Returns `null` until the user has a usable location, as on a new phone in device mode. */
export function getUserCenter(
  { locationMode, homeLat, homeLng }: Pick<UserSettings, 'locationMode' | 'homeLat' | 'homeLng'>,
  devicePosition: Coordinates | null,
): Coordinates | null {
  if (locationMode === 'device') return devicePosition;
  if (locationMode === null || homeLat === null || homeLng === null) return null;
  return { lat: homeLat, lng: homeLng };
}
