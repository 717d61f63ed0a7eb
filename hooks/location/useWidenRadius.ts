import { getWiderRadiusKm, type RadiusKm } from '@/domain/geo/searchArea';
import { useProfile, useUpdateSettings } from '@/hooks/users/useProfile';

interface WidenRadius {
  /** `null` when the radius is already the largest. */
  widerRadiusKm: RadiusKm | null;
  widenRadius: () => void;
  isPending: boolean;
}

export function useWidenRadius(): WidenRadius {
  const widerRadiusKm = getWiderRadiusKm(useProfile().radiusKm);
  const { mutate, isPending } = useUpdateSettings();
  return {
    widerRadiusKm,
    widenRadius() {
      if (widerRadiusKm !== null) mutate({ radiusKm: widerRadiusKm });
    },
    isPending,
  };
}
