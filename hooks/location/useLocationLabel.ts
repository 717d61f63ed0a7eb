import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/users/useProfile';

import { useNearestLocality } from './useLocalities';
import { useSearchArea } from './useSearchArea';

/** Returns the name of the user's location, such as "Indiranagar". */
export function useLocationLabel(): string {
  const { t } = useTranslation();
  const { locationMode, homeLabel } = useProfile();
  const { center } = useSearchArea();
  const isDeviceMode = locationMode === 'device';
  const locality = useNearestLocality(isDeviceMode ? center : null);
  return isDeviceMode
    ? (locality?.name ?? t('location.currentLocation'))
    : (homeLabel ?? t('location.pinnedLocation'));
}
