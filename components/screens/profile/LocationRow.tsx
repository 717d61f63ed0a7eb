import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useProfile } from '@/hooks/users/useProfile';
import { formatDistance, joinDetails } from '@/locales/format';

export function LocationRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { locationMode, homeLabel, radiusKm } = useProfile();
  const locationLabel = locationMode === 'device' ? t('profile.deviceLocation') : homeLabel;
  return (
    <ListRow
      label={t('profile.location')}
      icon={MapPin}
      value={joinDetails(locationLabel, formatDistance(radiusKm))}
      onPress={() => router.push('/location')}
    />
  );
}
