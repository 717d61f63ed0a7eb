import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useWidenRadius } from '@/hooks/location/useWidenRadius';
import { formatDistance } from '@/locales/format';

/** The buttons of an `EmptyState` that found nothing within the radius. */
export function WidenAreaActions(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { widerRadiusKm, widenRadius, isPending } = useWidenRadius();
  return (
    <>
      {widerRadiusKm !== null && (
        <Button
          label={t('location.widenRadius', { radius: formatDistance(widerRadiusKm) })}
          onPress={widenRadius}
          isLoading={isPending}
          isDisabled={!isOnline}
        />
      )}
      <Button
        label={t('location.changeLocation')}
        variant={widerRadiusKm === null ? 'primary' : 'secondary'}
        onPress={() => router.push('/location')}
      />
    </>
  );
}
