import { useMemo } from 'react';

import type { Coordinates } from '@/domain/geo/coordinates';
import type { SearchArea } from '@/domain/geo/searchArea';
import { getUserCenter } from '@/domain/geo/userLocation';
import { useProfile } from '@/hooks/users/useProfile';
import { devicePosition } from '@/state/devicePosition';

/** Returns `null` until the location prompt is answered. */
export function useUserCenter(): Coordinates | null {
  const { locationMode, homeLat, homeLng } = useProfile();
  const position = devicePosition.useValue();
  return useMemo(
    () => getUserCenter({ locationMode, homeLat, homeLng }, position),
    [locationMode, homeLat, homeLng, position],
  );
}

/** Returns the point and radius that every nearby feature uses. */
export function useSearchArea(): SearchArea {
  const center = useUserCenter();
  const { radiusKm } = useProfile();
  return useMemo(() => {
    if (center === null) throw new Error('useSearchArea requires a LocationGate ancestor');
    return { center, radiusKm };
  }, [center, radiusKm]);
}
