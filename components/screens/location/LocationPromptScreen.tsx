import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useLocateDevice } from '@/hooks/location/useDevicePosition';
import { useSaveLocation } from '@/hooks/location/useSaveLocation';
import { useProfile } from '@/hooks/users/useProfile';

import { ManualLocationScreen } from './ManualLocationScreen';
import { RadarIllustration } from './RadarIllustration';
import { RadiusSelector } from './RadiusSelector';

export function LocationPromptScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const profile = useProfile();
  const [radiusKm, setRadiusKm] = useState(profile.radiusKm);
  const [hasChosenManual, setHasChosenManual] = useState(false);
  const locateDevice = useLocateDevice();
  const { saveLocation, isPending: isSaving } = useSaveLocation();

  function selectDeviceMode(): void {
    locateDevice.mutate(undefined, {
      onSuccess: (point) => saveLocation({ mode: 'device', point, label: null, radiusKm }),
    });
  }

  /** Resetting also keeps a fix that is still pending from overriding the choice. */
  function switchStep(isManual: boolean): void {
    locateDevice.reset();
    setHasChosenManual(isManual);
  }

  if (hasChosenManual || locateDevice.isError) {
    return (
      <ManualLocationScreen
        radiusKm={radiusKm}
        error={locateDevice.error}
        onBack={() => switchStep(false)}
      />
    );
  }
  return (
    <Screen>
      <ScrollBody>
        <RadarIllustration />
        <Heading variant="hero">{t('location.promptTitle')}</Heading>
        <Text tone="muted">{t('location.promptMessage')}</Text>
        <View className="py-3">
          <RadiusSelector value={radiusKm} onChange={setRadiusKm} />
        </View>
        <Button
          label={t('location.useDevice')}
          icon={LocateFixed}
          onPress={selectDeviceMode}
          isLoading={locateDevice.isPending || isSaving}
          isDisabled={!isOnline}
        />
        <Button
          label={t('location.chooseManually')}
          variant="secondary"
          onPress={() => switchStep(true)}
        />
      </ScrollBody>
    </Screen>
  );
}
