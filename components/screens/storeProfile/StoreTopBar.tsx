import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useThemeColors } from '@/components/ui/ThemeScope';
import { useGoBack } from '@/hooks/core/useGoBack';

/** Floats over the cover. `children` are `IconButton`s of the `surface` variant. */
export function StoreTopBar({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  const { background } = useThemeColors();

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0">
      {/* Keeps the status bar legible over any photo. */}
      <LinearGradient colors={[`${background}E6`, `${background}00`]} style={{ height: top + 8 }} />
      <OfflineBanner />
      <View pointerEvents="box-none" className="flex-row justify-between px-4">
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          variant="surface"
          onPress={goBack}
        />
        <View className="flex-row gap-2">{children}</View>
      </View>
    </View>
  );
}
