import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { THEME_COLORS } from '@/constants/theme';
import { useGoBack } from '@/hooks/core/useGoBack';

interface StoreTopBarProps {
  /** `null` while the bar floats over the cover. With a title, the bar is opaque. */
  title: string | null;
  /** `IconButton`s of the `surface` variant. */
  children: ReactNode;
}

export function StoreTopBar({ title, children }: StoreTopBarProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { background } = THEME_COLORS.light;
  const isOverCover = title === null;

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 pb-2">
      {!isOverCover && <View className="absolute inset-0 border-b border-border bg-background" />}
      {/* Keeps the status bar legible over any photo. */}
      <LinearGradient
        colors={[`${background}B3`, `${background}00`]}
        style={{ height: top + 8, opacity: isOverCover ? 1 : 0 }}
      />
      {isOverCover && isFocused && <StatusBar style="dark" />}
      <OfflineBanner />
      <View pointerEvents="box-none" className="flex-row items-center gap-2 px-4">
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          variant="surface"
          onPress={goBack}
        />
        <View pointerEvents="none" className="flex-1">
          <Text variant="title" numberOfLines={1} className="text-center">
            {title}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
