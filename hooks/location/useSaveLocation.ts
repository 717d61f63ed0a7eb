import type { Coordinates } from '@/domain/geo/coordinates';
import type { RadiusKm } from '@/domain/geo/searchArea';
import { useUpdateSettings } from '@/hooks/users/useProfile';
import { devicePosition } from '@/state/devicePosition';

export interface LocationChoice {
  /** In device mode, `point` is kept on the device only. */
  mode: 'device' | 'manual';
  point: Coordinates;
  label: string | null;
  radiusKm: RadiusKm;
}

interface SaveLocation {
  saveLocation: (choice: LocationChoice, onSaved?: () => void) => void;
  isPending: boolean;
}

export function useSaveLocation(): SaveLocation {
  const { mutate, isPending } = useUpdateSettings();

  function saveLocation(choice: LocationChoice, onSaved?: () => void): void {
    const { mode, point, label, radiusKm } = choice;
    if (mode === 'device') devicePosition.setValue(point);
    const home =
      mode === 'manual'
        ? { homeLat: point.lat, homeLng: point.lng, homeLabel: label }
        : { homeLat: null, homeLng: null, homeLabel: null };
    mutate({ locationMode: mode, radiusKm, ...home }, { onSuccess: () => onSaved?.() });
  }

  return { saveLocation, isPending };
}
