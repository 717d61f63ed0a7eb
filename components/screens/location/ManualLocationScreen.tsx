import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import type { RadiusKm } from '@/domain/geo/searchArea';
import { useHardwareBack } from '@/hooks/core/useHardwareBack';
import { useDefaultPoint } from '@/hooks/location/useDefaultPoint';

import { AreaPicker } from './AreaPicker';

interface ManualLocationScreenProps {
  radiusKm: RadiusKm;
  /** Why the device's position is unavailable, when that led here. */
  error: Error | null;
  onBack: () => void;
}

export function ManualLocationScreen({
  radiusKm,
  error,
  onBack,
}: ManualLocationScreenProps): ReactElement {
  const { t } = useTranslation();
  const defaultPoint = useDefaultPoint();
  useHardwareBack(onBack);
  return (
    <Screen>
      <ScreenHeader title={t('location.manualTitle')} onBack={onBack} />
      {defaultPoint ? (
        <AreaPicker initialPoint={defaultPoint} initialRadiusKm={radiusKm} initialError={error} />
      ) : (
        <SkeletonGroup className="flex-1 gap-3 px-4 pb-8">
          <Skeleton className="h-button rounded-full" />
          <Skeleton className="flex-1" />
          <Skeleton className="h-button" />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
