import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Coordinates } from '@/domain/geo/coordinates';
import { hasMoved } from '@/domain/geo/userLocation';
import { useProfile } from '@/hooks/users/useProfile';
import { useServices } from '@/hooks/useServices';
import { devicePosition } from '@/state/devicePosition';

export const DEVICE_POSITION_KEY = ['devicePosition'];

/** Asks for permission if needed, and resolves to the device's position. */
export function useLocateDevice(): UseMutationResult<Coordinates, Error, void> {
  const { deviceLocation } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn() {
      await deviceLocation.requestPermission();
      return deviceLocation.getPosition();
    },
    onSuccess: (position) => queryClient.setQueryData(DEVICE_POSITION_KEY, position),
  });
}

/** In device mode, refreshes the stored position at start and on each return to the app. */
export function useDevicePositionRefresh(): UseQueryResult<Coordinates> {
  const { deviceLocation } = useServices();
  const isDeviceMode = useProfile().locationMode === 'device';
  return useQuery({
    queryKey: DEVICE_POSITION_KEY,
    async queryFn({ signal }) {
      const position = await deviceLocation.getPosition();
      // Signing out aborts the query; a late fix must not reach the next account's storage.
      if (!signal.aborted && hasMoved(devicePosition.getValue(), position)) {
        devicePosition.setValue(position);
      }
      return position;
    },
    enabled: isDeviceMode,
    networkMode: 'always',
    retry: false,
    retryOnMount: false,
  });
}
