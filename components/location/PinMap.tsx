import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScopeScheme, useThemeColors } from '@/components/ui/ThemeScope';
import type { Circle, Coordinates } from '@/domain/geo/coordinates';
import type { Viewport } from '@/domain/geo/viewport';
import { useServices } from '@/hooks/useServices';

const PIN_SIZE = 44;

interface PinMapProps {
  camera: Circle;
  onViewportChange: (viewport: Viewport) => void;
  onPress: (point: Coordinates) => void;
  outlinedArea?: Circle;
  children?: ReactNode;
}

/** A map that moves under a pin fixed at its centre. */
export function PinMap({ children, ...mapProps }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const scheme = useScopeScheme();
  const colors = useThemeColors();
  return (
    <View className="flex-1">
      <MapView label={t('location.mapLabel')} scheme={scheme} {...mapProps} />
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        <View style={{ marginBottom: PIN_SIZE }}>
          <MapPin size={PIN_SIZE} fill={colors.accent} color={colors.surface} strokeWidth={1.5} />
        </View>
      </View>
      {children}
    </View>
  );
}
