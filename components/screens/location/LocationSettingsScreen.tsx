import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGoBack } from '@/hooks/core/useGoBack';
import { useDevicePositionRefresh } from '@/hooks/location/useDevicePosition';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useProfile } from '@/hooks/users/useProfile';

import { AreaPicker } from './AreaPicker';

export function LocationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { center, radiusKm } = useSearchArea();
  const { locationMode, homeLabel } = useProfile();
  const isDeviceMode = locationMode === 'device';
  const { error } = useDevicePositionRefresh();
  return (
    <Screen>
      <ScreenHeader title={t('location.title')} />
      <AreaPicker
        initialPoint={center}
        initialRadiusKm={radiusKm}
        initialLabel={homeLabel}
        isInitiallyAtDevice={isDeviceMode}
        initialError={isDeviceMode ? error : null}
        onSaved={goBack}
      />
    </Screen>
  );
}
