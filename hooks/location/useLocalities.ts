import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Coordinates } from '@/domain/geo/coordinates';
import { findNearestLocality, type Locality, parseLocalities } from '@/domain/localities/locality';
import { useServices } from '@/hooks/useServices';

/** Loads the bundled list on first use. It needs no connection. */
export function useLocalities(isEnabled = true): UseQueryResult<Locality[]> {
  const { readLocalities } = useServices();
  return useQuery({
    queryKey: ['localities'],
    queryFn: async () => parseLocalities(await readLocalities()),
    enabled: isEnabled,
    staleTime: 'static',
    networkMode: 'always',
    structuralSharing: false,
  });
}

/** Returns `null` while the list loads, and for a point far from every locality. */
export function useNearestLocality(point: Coordinates | null): Locality | null {
  const localities = useLocalities(point !== null).data;
  return useMemo(
    () => (localities && point ? findNearestLocality(localities, point) : null),
    [localities, point],
  );
}
