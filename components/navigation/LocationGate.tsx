import type { ReactNode } from 'react';

import { LocationPromptScreen } from '@/components/screens/location/LocationPromptScreen';
import { useDevicePositionRefresh } from '@/hooks/location/useDevicePosition';
import { useUserCenter } from '@/hooks/location/useSearchArea';

/** Shows the location prompt in place of `children` until the user has a usable location. */
export function LocationGate({ children }: { children: ReactNode }): ReactNode {
  useDevicePositionRefresh();
  return useUserCenter() ? children : <LocationPromptScreen />;
}
