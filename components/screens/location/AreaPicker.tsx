import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type PickedPin, PinPicker } from '@/components/location/PinPicker';
import { Text } from '@/components/ui/Text';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { RadiusKm } from '@/domain/geo/searchArea';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useSaveLocation } from '@/hooks/location/useSaveLocation';

import { RadiusSelector } from './RadiusSelector';

interface AreaPickerProps {
  initialPoint: Coordinates;
  initialRadiusKm: RadiusKm;
  initialLabel?: string | null;
  isInitiallyAtDevice?: boolean;
  initialError?: Error | null;
  onSaved?: () => void;
}

/** Picks and saves the search area. A pin left at the device's position selects device mode. */
export function AreaPicker({
  initialRadiusKm,
  onSaved,
  ...pickerProps
}: AreaPickerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [radiusKm, setRadiusKm] = useState(initialRadiusKm);
  const { saveLocation, isPending } = useSaveLocation();

  function savePin({ point, label, isDevicePosition }: PickedPin): void {
    saveLocation({ mode: isDevicePosition ? 'device' : 'manual', point, label, radiusKm }, onSaved);
  }

  return (
    <PinPicker
      {...pickerProps}
      radiusKm={radiusKm}
      onConfirm={savePin}
      isConfirming={isPending}
      isConfirmDisabled={!isOnline}
    >
      <View className="py-2">
        <RadiusSelector value={radiusKm} onChange={setRadiusKm} />
      </View>
      {!isOnline && (
        <Text variant="caption" tone="muted" className="text-center">
          {t('refusals.offline')}
        </Text>
      )}
    </PinPicker>
  );
}
