import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { PinPicker } from '@/components/location/PinPicker';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useHardwareBack } from '@/hooks/core/useHardwareBack';
import { useSearchArea } from '@/hooks/location/useSearchArea';

interface PinStepProps {
  /** Without one, the map opens at the user's location. */
  position: Coordinates | undefined;
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

/** Covers the form, which stays mounted with its scroll position and uploads. */
export function PinStep({ position, onConfirm, onClose }: PinStepProps): ReactElement {
  const { t } = useTranslation();
  const { center } = useSearchArea();
  const [initialPoint] = useState(position ?? center);

  useHardwareBack(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View className="absolute inset-0">
      <Screen>
        <ScreenHeader title={t('stores.editor.pinTitle')} onBack={onClose} />
        <PinPicker
          initialPoint={initialPoint}
          onConfirm={({ point: { lat, lng } }) => {
            onConfirm({ lat, lng });
            onClose();
          }}
        />
      </Screen>
    </View>
  );
}
