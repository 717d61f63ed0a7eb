import { useMemo } from 'react';

import type { SearchArea } from '@/domain/geo/searchArea';
import { useProfile } from '@/hooks/users/useProfile';

/** Returns the point and radius that every nearby feature uses. */
export function useSearchArea(): SearchArea {
  const { homeLat, homeLng, radiusKm } = useProfile();
  return useMemo(() => {
    if (homeLat === null || homeLng === null) throw new Error('useSearchArea requires a location');
    return { center: { lat: homeLat, lng: homeLng }, radiusKm };
  }, [homeLat, homeLng, radiusKm]);
}
