import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileButton } from '@/components/navigation/ProfileButton';
import { ActivityButton } from '@/components/notifications/ActivityButton';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDevicePositionRefresh } from '@/hooks/location/useDevicePosition';
import { useLocationLabel } from '@/hooks/location/useLocationLabel';
import { useProfile } from '@/hooks/users/useProfile';
import { formatDistance } from '@/locales/format';

export function DiscoverHeader(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { radiusKm, locationMode } = useProfile();
  const label = useLocationLabel();
  const isPositionStale = useDevicePositionRefresh().isError && locationMode === 'device';
  const radiusText = t('discover.within', { radius: formatDistance(radiusKm) });
  const openLocation = (): void => router.push('/location');

  return (
    <View className="gap-2 px-4 pb-1 pt-2">
      <View className="flex-row items-center gap-2">
        <Touchable
          label={`${radiusText} ${label}`}
          accessibilityHint={t('location.changeLocation')}
          onPress={openLocation}
          className="min-h-touch flex-1 justify-center"
        >
          <Text variant="label" tone="muted">
            {radiusText}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text variant="heading" numberOfLines={1} className="shrink">
              {label}
            </Text>
            <Icon icon={ChevronDown} size={18} />
          </View>
        </Touchable>
        <ActivityButton />
        <ProfileButton />
      </View>
      {isPositionStale && (
        <Notice
          icon={LocateOff}
          message={t('location.lastKnown')}
          action={{ label: t('location.change'), onPress: openLocation }}
        />
      )}
    </View>
  );
}
